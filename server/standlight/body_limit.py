"""Limits every request body. A route sets another limit with `max_body_size`."""

from fastapi import FastAPI, Request, Response
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from standlight.errors import ApiError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class BodyLimitMiddleware:
    """Starlette's limit, with its plain-text refusal replaced by an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_refusal(message):
                is_replaced = True
                await _create_refusal(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message)


def add_body_limit(app: FastAPI) -> None:
    app.add_middleware(BodyLimitMiddleware)

    # For a body without Content-Length, Starlette raises while the route reads it.
    @app.exception_handler(BodyTooLargeError.status_code)
    async def handle_oversized_stream(request: Request, _error: Exception) -> Response:
        return _create_refusal(request.scope)


def _create_refusal(scope: Scope) -> Response:
    message = f"the body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
    return BodyTooLargeError(message).create_response()


def _is_plain_text_refusal(message: Message) -> bool:
    json_header = (b"content-type", b"application/json")
    return message.get("status") == 413 and json_header not in message["headers"]
