"""The opaque cursor of a pull: the last version that the device has of each library."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import NonNegativeInt, TypeAdapter

from standlight.sync.errors import InvalidCursorError

VersionByLibraryId = dict[UUID, NonNegativeInt]

_adapter = TypeAdapter(VersionByLibraryId)


def encode_cursor(versions: VersionByLibraryId) -> str:
    return urlsafe_b64encode(_adapter.dump_json(dict(sorted(versions.items())))).decode()


def decode_cursor(cursor: str | None) -> VersionByLibraryId:
    if not cursor:
        return {}
    try:
        return _adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError("since is not a cursor that GET /sync returned") from error
