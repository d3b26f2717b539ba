"""Caching and precompression for the web export's files whose names contain a content hash."""

import re
from pathlib import Path

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

HASHED_PATH_PATTERN = re.compile(r"/(_expo|assets)/.*[.-][0-9a-f]{32}(@\dx)?\.\w+$")
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"


class HashedFilesMiddleware:
    """Marks these files as immutable, and answers with a file's `.br` copy where it has one."""

    def __init__(self, app: ASGIApp, web_directory: Path) -> None:
        self._app = app
        self._brotli_paths = {
            f"/{path.relative_to(web_directory).as_posix()}" for path in web_directory.rglob("*.br")
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not HASHED_PATH_PATTERN.search(scope["path"]):
            await self._app(scope, receive, send)
            return

        brotli_path = f"{scope['path']}.br"
        uses_brotli = brotli_path in self._brotli_paths and _accepts_brotli(scope)

        async def send_message(message: Message) -> None:
            if message.get("status") in (200, 206, 304):
                headers = MutableHeaders(scope=message)
                # A navigation to a missing file is answered with index.html.
                if not headers.get("Content-Type", "").startswith("text/html"):
                    _add_file_headers(headers, uses_brotli=uses_brotli)
            await send(message)

        file_scope = {**scope, "path": brotli_path} if uses_brotli else scope
        await self._app(file_scope, receive, send_message)


def _accepts_brotli(scope: Scope) -> bool:
    encodings = Headers(scope=scope).get("Accept-Encoding", "").split(",")
    return "br" in map(str.strip, encodings)


def _add_file_headers(headers: MutableHeaders, *, uses_brotli: bool) -> None:
    headers["Cache-Control"] = IMMUTABLE_CACHE_CONTROL
    if uses_brotli:
        headers["Content-Encoding"] = "br"
        headers.add_vary_header("Accept-Encoding")
