from fastapi import APIRouter, Response

from standlight.database import DatabaseSession
from standlight.health.schemas import Health
from standlight.health.service import check_health
from standlight.redis import RedisClient

router = APIRouter(tags=["health"])


@router.get("/health", responses={503: {"model": Health, "description": "PostgreSQL is down"}})
async def get_health(session: DatabaseSession, redis: RedisClient, response: Response) -> Health:
    """Sync needs only PostgreSQL, so the status code is 200 without Redis or the worker."""
    health = await check_health(session, redis)
    if health.status == "unavailable":
        response.status_code = 503
    return health
