"""Create bands"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.create_table(
        "bands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["libraries.id"], name=op.f("fk_bands_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bands")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_bands_invite_code")),
    )
    op.add_column("songs", sa.Column("source_song_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("songs", "source_song_id")
    op.drop_table("bands")
