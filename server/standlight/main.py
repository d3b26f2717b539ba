"""Assembles the API from its domains."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from standlight.auth.router import router as auth_router
from standlight.config import Settings
from standlight.database import create_database_engine, create_session_factory
from standlight.errors import (
    InvalidRequestError,
    UnavailableError,
    add_error_handlers,
    declare_errors,
)
from standlight.rate_limit import create_rate_limit_strategy
from standlight.redis import create_redis

ROUTERS: list[APIRouter] = [
    auth_router,
]


@asynccontextmanager
async def open_connections(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    redis = create_redis(settings)
    app.state.session_factory = create_session_factory(engine)
    app.state.redis = redis
    app.state.rate_limit_strategy = create_rate_limit_strategy(settings, redis)
    yield
    await redis.aclose(close_connection_pool=True)
    await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which need no settings and define the OpenAPI document."""
    app = FastAPI(
        title="Standlight",
        version="1.0.0",
        lifespan=open_connections,
        responses=declare_errors(InvalidRequestError, UnavailableError),
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    if settings.web_directory:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")
    return app
