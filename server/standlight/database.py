"""The declarative base, the engine and the request's database session."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_OPTIONS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # With the kernel's defaults, a query to a host that has vanished waits for many minutes.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 15_000,
}

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {datetime: DateTime(timezone=True), str: Text}


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` or `postgres://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **options: str | int) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_pre_ping=True,
        # Bound parameters contain charts and token hashes, which must stay out of logs.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
        **options,
    )


def create_socket_engine(database_url: str) -> AsyncEngine:
    """Create the pool for the WebSockets' reads, which must not wait for a long sync request."""
    return create_database_engine(
        database_url,
        # Each read is one statement, so BEGIN and ROLLBACK would double its round trips.
        isolation_level="AUTOCOMMIT",
        # An overflow connection is opened for one query, which takes longer than waiting.
        max_overflow=0,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def open_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that rolls back whatever its service did not commit."""
    async with connection.app.state.session_factory() as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
