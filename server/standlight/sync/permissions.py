"""What each role can write in a library that it can read."""

from collections.abc import Collection

from standlight.libraries.access import LibraryAccess
from standlight.sync.models import Entity, Setlist, SetlistEntry, Song
from standlight.sync.results import ChangeRefusedError


def check_write_permission(
    access: LibraryAccess, row: Entity, column_names: Collection[str]
) -> None:
    role = access.role_by_library_id[row.library_id]
    if role in ("owner", "leader"):
        return
    if isinstance(row, Setlist | SetlistEntry):
        raise ChangeRefusedError("forbidden", "only the leader can write a band's setlists")
    if isinstance(row, Song) and "deleted_at" in column_names and row.created_by != access.user_id:
        raise ChangeRefusedError(
            "forbidden", "only the leader or its creator can delete or restore a band's song"
        )
