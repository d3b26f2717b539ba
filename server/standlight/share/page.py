"""Serves the visitor's page, and keeps the token in its URL out of logs, Referer and indexes."""

import logging
import re
from pathlib import Path

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PAGE_PATH = "/s"
# The page is a web export of its own, inside the app's.
PAGE_DIRECTORY_NAME = "s"
PAGE_HEADERS = {"Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex, nofollow"}
TOKEN_IN_PATH = re.compile(rf"(?<={PAGE_PATH}/)[0-9a-f]{{8,}}")


class PageHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(PAGE_HEADERS)
            await send(message)

        is_page = scope["type"] == "http" and scope["path"].startswith(f"{PAGE_PATH}/")
        await self._app(scope, receive, send_with_headers if is_page else send)


def redact_token(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_IN_PATH.sub("[redacted]", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def add_share_page(app: FastAPI, web_directory: Path | None) -> None:
    logging.getLogger("uvicorn.access").addFilter(redact_token)
    app.add_middleware(PageHeadersMiddleware)
    if web_directory and (web_directory / PAGE_DIRECTORY_NAME).is_dir():
        app.frontend(
            PAGE_PATH, directory=web_directory / PAGE_DIRECTORY_NAME, fallback="index.html"
        )
