"""Assembles the API from its domains."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from standlight.account.router import router as account_router
from standlight.app_links.router import router as app_links_router
from standlight.auth.router import router as auth_router
from standlight.bands.router import router as bands_router
from standlight.body_limit import BodyTooLargeError, add_body_limit
from standlight.config import Settings
from standlight.database import create_database_engine, create_session_factory, create_socket_engine
from standlight.errors import (
    InvalidRequestError,
    UnavailableError,
    add_error_handlers,
    declare_errors,
)
from standlight.files.router import router as files_router
from standlight.hashed_files import HashedFilesMiddleware
from standlight.health.router import router as health_router
from standlight.logs import RequestLogMiddleware
from standlight.ocr.router import router as ocr_router
from standlight.rate_limit import create_rate_limit_strategy
from standlight.realtime.hub import open_connection_hub
from standlight.realtime.router import router as realtime_router
from standlight.redis import create_redis
from standlight.security_headers import SecurityHeadersMiddleware
from standlight.share.page import add_share_page
from standlight.share.router import router as share_router
from standlight.sync.router import router as sync_router

# Higher levels take several times as long and save little.
GZIP_LEVEL = 4
COMPRESSED_MEDIA_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf")

ROUTERS: list[APIRouter] = [
    auth_router,
    account_router,
    sync_router,
    bands_router,
    realtime_router,
    files_router,
    ocr_router,
    health_router,
    app_links_router,
    share_router,
]


@asynccontextmanager
async def open_connections(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    socket_engine = create_socket_engine(settings.database_url)
    redis = create_redis(settings)
    app.state.session_factory = create_session_factory(engine)
    app.state.socket_session_factory = create_session_factory(socket_engine)
    app.state.redis = redis
    app.state.rate_limit_strategy = create_rate_limit_strategy(settings, redis)
    async with open_connection_hub(redis, settings) as connection_hub:
        app.state.connection_hub = connection_hub
        yield
    await redis.aclose(close_connection_pool=True)
    await socket_engine.dispose()
    await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which need no settings and define the OpenAPI document."""
    app = FastAPI(
        title="Standlight",
        version="1.0.0",
        lifespan=open_connections,
        responses=declare_errors(BodyTooLargeError, InvalidRequestError, UnavailableError),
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
    add_body_limit(app)
    if settings.web_directory:
        # Inside GZipMiddleware, which then leaves a precompressed response alone.
        app.add_middleware(HashedFilesMiddleware, web_directory=settings.web_directory)
    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=COMPRESSED_MEDIA_TYPES
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(SecurityHeadersMiddleware, public_url=settings.public_url)
    app.add_middleware(RequestLogMiddleware)
    add_share_page(app, settings.web_directory)
    if settings.web_directory:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")
    return app
