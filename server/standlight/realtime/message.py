from pydantic import ConfigDict

from standlight.schemas import Schema


class Message(Schema):
    """The base of all WebSocket messages."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)
