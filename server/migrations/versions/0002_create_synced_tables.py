"""Create synced tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("remote_path", sa.Text(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_attachments_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_library_id_version"),
        "attachments",
        ["library_id", "version"],
        unique=False,
    )
    op.create_index(op.f("ix_attachments_song_id"), "attachments", ["song_id"], unique=False)
    op.create_table(
        "entry_preferences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("capo", sa.Integer(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_entry_preferences_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "library_id", name=op.f("pk_entry_preferences")),
    )
    op.create_index(
        op.f("ix_entry_preferences_library_id_version"),
        "entry_preferences",
        ["library_id", "version"],
        unique=False,
    )
    op.create_table(
        "folders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"], ["libraries.id"], name=op.f("fk_folders_library_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_folders")),
    )
    op.create_index(
        op.f("ix_folders_library_id_version"), "folders", ["library_id", "version"], unique=False
    )
    op.create_table(
        "removals",
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("entity_type", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_removals_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("library_id", "version", name=op.f("pk_removals")),
    )
    op.create_index(op.f("ix_removals_entity_id"), "removals", ["entity_id"], unique=False)
    op.create_table(
        "setlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("setlist_id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("key_override", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_setlist_entries_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_setlist_entries")),
    )
    op.create_index(
        op.f("ix_setlist_entries_library_id_version"),
        "setlist_entries",
        ["library_id", "version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_setlist_entries_setlist_id"), "setlist_entries", ["setlist_id"], unique=False
    )
    op.create_index(
        op.f("ix_setlist_entries_song_id"), "setlist_entries", ["song_id"], unique=False
    )
    op.create_table(
        "setlists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_setlists_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_setlists")),
    )
    op.create_index(
        op.f("ix_setlists_library_id_version"), "setlists", ["library_id", "version"], unique=False
    )
    op.create_table(
        "song_preferences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transpose", sa.Integer(), nullable=True),
        sa.Column("transpose_base_key", sa.Text(), nullable=True),
        sa.Column("capo", sa.Integer(), nullable=True),
        sa.Column("instrument", sa.Text(), nullable=True),
        sa.Column("lyrics_only", sa.Boolean(), nullable=True),
        sa.Column("nashville", sa.Boolean(), nullable=True),
        sa.Column("scroll_seconds_per_screen", sa.Integer(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_song_preferences_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "library_id", name=op.f("pk_song_preferences")),
    )
    op.create_index(
        op.f("ix_song_preferences_library_id_version"),
        "song_preferences",
        ["library_id", "version"],
        unique=False,
    )
    op.create_table(
        "user_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=True),
        sa.Column("font_scale", sa.Double(), nullable=True),
        sa.Column("default_instrument", sa.Text(), nullable=True),
        sa.Column("left_handed", sa.Boolean(), nullable=True),
        sa.Column("lyrics_only", sa.Boolean(), nullable=True),
        sa.Column("scroll_seconds_per_screen", sa.Integer(), nullable=True),
        sa.Column("metronome_mode", sa.Text(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_user_settings_library_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "library_id", name=op.f("pk_user_settings")),
    )
    op.create_index(
        op.f("ix_user_settings_library_id_version"),
        "user_settings",
        ["library_id", "version"],
        unique=False,
    )
    op.create_table(
        "change_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_change_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "change_id", name=op.f("pk_change_receipts")),
    )
    op.create_table(
        "memberships",
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column(
            "joined_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_memberships_library_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("library_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "songs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("original_key", sa.Text(), nullable=True),
        sa.Column("notation", sa.Text(), nullable=False),
        sa.Column("tempo", sa.Integer(), nullable=True),
        sa.Column("time_sig", sa.Text(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("scroll_seconds_per_screen", sa.Integer(), nullable=True),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("body_updated_at", sa.BigInteger(), nullable=False),
        sa.Column("body_author_id", sa.Uuid(), nullable=True),
        sa.Column("body_change_id", sa.Uuid(), nullable=True),
        sa.Column("overwritten_change_id", sa.Uuid(), nullable=True),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("received_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["body_author_id"],
            ["users.id"],
            name=op.f("fk_songs_body_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_songs_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["library_id"], ["libraries.id"], name=op.f("fk_songs_library_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_songs")),
    )
    op.create_index(op.f("ix_songs_body_author_id"), "songs", ["body_author_id"], unique=False)
    op.create_index(op.f("ix_songs_created_by"), "songs", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_songs_library_id_version"), "songs", ["library_id", "version"], unique=False
    )
    op.create_table(
        "song_revisions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("library_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("original_key", sa.Text(), nullable=True),
        sa.Column("notation", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("edited_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_song_revisions_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["library_id"],
            ["libraries.id"],
            name=op.f("fk_song_revisions_library_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["song_id"],
            ["songs.id"],
            name=op.f("fk_song_revisions_song_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_song_revisions")),
    )
    op.create_index(
        op.f("ix_song_revisions_author_id"), "song_revisions", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_song_revisions_library_id"), "song_revisions", ["library_id"], unique=False
    )
    op.create_index(op.f("ix_song_revisions_song_id"), "song_revisions", ["song_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_song_revisions_song_id"), table_name="song_revisions")
    op.drop_index(op.f("ix_song_revisions_library_id"), table_name="song_revisions")
    op.drop_index(op.f("ix_song_revisions_author_id"), table_name="song_revisions")
    op.drop_table("song_revisions")
    op.drop_index(op.f("ix_songs_library_id_version"), table_name="songs")
    op.drop_index(op.f("ix_songs_created_by"), table_name="songs")
    op.drop_index(op.f("ix_songs_body_author_id"), table_name="songs")
    op.drop_table("songs")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("change_receipts")
    op.drop_index(op.f("ix_user_settings_library_id_version"), table_name="user_settings")
    op.drop_table("user_settings")
    op.drop_index(op.f("ix_song_preferences_library_id_version"), table_name="song_preferences")
    op.drop_table("song_preferences")
    op.drop_index(op.f("ix_setlists_library_id_version"), table_name="setlists")
    op.drop_table("setlists")
    op.drop_index(op.f("ix_setlist_entries_song_id"), table_name="setlist_entries")
    op.drop_index(op.f("ix_setlist_entries_setlist_id"), table_name="setlist_entries")
    op.drop_index(op.f("ix_setlist_entries_library_id_version"), table_name="setlist_entries")
    op.drop_table("setlist_entries")
    op.drop_index(op.f("ix_removals_entity_id"), table_name="removals")
    op.drop_table("removals")
    op.drop_index(op.f("ix_folders_library_id_version"), table_name="folders")
    op.drop_table("folders")
    op.drop_index(op.f("ix_entry_preferences_library_id_version"), table_name="entry_preferences")
    op.drop_table("entry_preferences")
    op.drop_index(op.f("ix_attachments_song_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_library_id_version"), table_name="attachments")
    op.drop_table("attachments")
