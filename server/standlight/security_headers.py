"""The headers of every response. A route's own header takes precedence."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def build_security_headers(public_url: str) -> dict[str, str]:
    socket_origin = "ws" + public_url.removeprefix("http")
    directives = [
        "default-src 'self'",
        # SQLite, CanvasKit and the image decoders of pdf.js are WebAssembly.
        "script-src 'self' 'wasm-unsafe-eval'",
        # react-native-web and the print frame insert style elements.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "font-src 'self' data:",
        # Picked files are read from blob: and data: URLs.
        f"connect-src 'self' {socket_origin} blob: data:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'self'",
    ]
    headers = {
        "Content-Security-Policy": "; ".join(directives),
        "Permissions-Policy": "geolocation=(), microphone=()",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }
    if public_url.startswith("https://"):
        headers["Cross-Origin-Opener-Policy"] = "same-origin"
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp, public_url: str) -> None:
        self._app = app
        self._headers = build_security_headers(public_url)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in self._headers.items():
                    headers.setdefault(name, value)
                # A static file is revalidated, and an API response is never stored.
                headers.setdefault("Cache-Control", "no-cache" if "ETag" in headers else "no-store")
            await send(message)

        await self._app(scope, receive, send_message)
