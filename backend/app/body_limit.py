"""Limits the size of request bodies.

Starlette's RequestBodyLimitMiddleware responds in plain text, but clients expect {code, message}.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTE_COUNT = 4 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        # A chunked request declares no length.
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_body_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(received_byte_count)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTE_COUNT:
        # While it reads a body, FastAPI converts every other exception type to status 400.
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
