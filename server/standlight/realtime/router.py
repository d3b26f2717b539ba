from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from standlight.errors import UnauthorizedError
from standlight.realtime.service import SocketService

router = APIRouter()

# Tells the client to refresh its access token before it reconnects.
UNAUTHORIZED_CLOSE_CODE = 4401


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await SocketService(websocket).serve_socket()
    except WebSocketDisconnect:
        return
    except UnauthorizedError as error:
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, error.code) from error
    except (OperationalError, PoolTimeoutError, RedisError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "unavailable") from error
