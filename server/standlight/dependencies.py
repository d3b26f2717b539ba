"""Request dependencies that belong to no domain."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from standlight.config import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
