"""Serves the visitor's page and keeps it out of search indexes."""

from pathlib import Path

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PAGE_PATH = "/s"
# The page is a web export of its own, inside the app's.
PAGE_DIRECTORY_NAME = "s"


class PageHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Robots-Tag"] = "noindex, nofollow"
            await send(message)

        is_page = scope["type"] == "http" and scope["path"].startswith(f"{PAGE_PATH}/")
        await self._app(scope, receive, send_with_headers if is_page else send)


def add_share_page(app: FastAPI, web_directory: Path | None) -> None:
    app.add_middleware(PageHeadersMiddleware)
    if web_directory and (web_directory / PAGE_DIRECTORY_NAME).is_dir():
        app.frontend(
            PAGE_PATH, directory=web_directory / PAGE_DIRECTORY_NAME, fallback="index.html"
        )
