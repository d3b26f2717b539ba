"""The WebSocket's messages. A new one joins ClientMessage or ServerMessage."""

from typing import Annotated, Any, Literal

from pydantic import Field, RootModel
from pydantic.json_schema import models_json_schema

from standlight.follow.schemas import FollowClientMessage, FollowServerMessage
from standlight.realtime.message import Message


class AuthenticateMessage(Message):
    """The first message. It carries the token, because proxies log URLs."""

    type: Literal["authenticate"]
    access_token: str


class PingMessage(Message):
    type: Literal["ping"]


class PongMessage(Message):
    type: Literal["pong"] = "pong"


class ReadyMessage(Message):
    """Delivery has started or resumed. Earlier messages may be lost, so the client catches up."""

    type: Literal["ready"] = "ready"


class LibraryChangedMessage(Message):
    """A hint to pull."""

    type: Literal["library.changed"] = "library.changed"


class ClientMessage(RootModel[Message]):
    root: Annotated[
        AuthenticateMessage | PingMessage | FollowClientMessage, Field(discriminator="type")
    ]


class ServerMessage(RootModel[Message]):
    root: Annotated[
        ReadyMessage | PongMessage | LibraryChangedMessage | FollowServerMessage,
        Field(discriminator="type"),
    ]


def build_message_schemas() -> dict[str, Any]:
    """Return the messages as OpenAPI components; FastAPI documents no WebSocket route."""
    _, document = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas: dict[str, Any] = document["$defs"]
    return schemas
