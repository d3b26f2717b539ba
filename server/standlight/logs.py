"""Requests are logged to stdout, and warnings and errors to stderr."""

import logging
import sys
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

request_logger = logging.getLogger("standlight.requests")


def configure_logging() -> None:
    # At INFO, arq logs the arguments of each job, which include email addresses.
    logging.basicConfig(level=logging.WARNING, format=LOG_FORMAT)
    # uvicorn logs whole URLs, which include share tokens and invite codes.
    logging.getLogger("uvicorn.access").disabled = True
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(logging.Formatter(LOG_FORMAT))
    request_logger.addHandler(handler)
    request_logger.setLevel(logging.INFO)
    request_logger.propagate = False


class RequestLogMiddleware:
    """Logs the template of the matched route, and no part of the URL, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500  # An unhandled exception is answered outside this middleware.

        async def send_message(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_message)
        finally:
            request_logger.info(
                "method=%s route=%s status=%d duration_ms=%.1f",
                scope["method"],
                getattr(scope.get("route"), "path", "-"),
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )
