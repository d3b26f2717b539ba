"""Last write wins per field. Of two writes with one timestamp, the later arrival wins."""

from uuid import UUID

from standlight.sync.models import Entity, Song, SongRevision
from standlight.sync.results import ResultCode
from standlight.sync.schemas import Change
from standlight.sync.transaction import LibraryTransaction
from standlight.sync.validation import ColumnValues

# These columns describe one chart, so they win or lose together.
CHART_COLUMNS = ("body", "original_key", "notation")


def merge_change(
    transaction: LibraryTransaction,
    row: Entity,
    values: ColumnValues,
    change: Change,
    author_id: UUID,
) -> ResultCode:
    timestamp = _clamp_timestamp(change, transaction.server_time)
    field_values = {name: value for name, value in values.items() if name not in CHART_COLUMNS}
    winning_values = {
        name: value
        for name, value in field_values.items()
        if timestamp >= row.field_timestamps.get(name, 0)
    }
    if winning_values:
        transaction.write_fields(row, winning_values, timestamp)

    if isinstance(row, Song) and any(name in values for name in CHART_COLUMNS):
        chart = {name: values.get(name, getattr(row, name)) for name in CHART_COLUMNS}
        if not _merge_chart(transaction, row, chart, change, author_id):
            return "chart_superseded"
    return "applied" if len(winning_values) == len(field_values) else "superseded"


def _clamp_timestamp(change: Change, server_time: int) -> int:
    return max(0, min(change.updated_at, server_time))


def _merge_chart(
    transaction: LibraryTransaction,
    song: Song,
    chart: ColumnValues,
    change: Change,
    author_id: UUID,
) -> bool:
    """Return whether `chart` won. The losing or replaced chart becomes a revision."""
    timestamp = _clamp_timestamp(change, transaction.server_time)
    stored_timestamp = song.field_timestamps.get("body", 0)
    stored_chart = {name: getattr(song, name) for name in CHART_COLUMNS}
    is_conflict = change.base_body_updated_at != song.body_updated_at

    def add_revision(losing_chart: ColumnValues, editor_id: UUID | None, edited_at: int) -> None:
        revision = SongRevision(
            song_id=song.id,
            library_id=song.library_id,
            reason="conflict" if is_conflict else "replaced",
            author_id=editor_id,
            edited_at=edited_at,
            **losing_chart,
        )
        transaction.session.add(revision)

    if is_conflict and timestamp < stored_timestamp:
        if chart != stored_chart:
            add_revision(chart, author_id, timestamp)
        return False

    if chart != stored_chart and song.body:
        add_revision(stored_chart, song.body_author_id, stored_timestamp)
        if is_conflict:
            song.overwritten_change_id = song.body_change_id
    song.body_updated_at = change.updated_at
    song.body_author_id = author_id
    song.body_change_id = change.change_id
    transaction.write_fields(song, chart, max(timestamp, stored_timestamp))
    return True
