import datetime as dt
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from standlight.auth.models import User
from standlight.database import Base

TargetType = Literal["song", "setlist"]


class ShareLink(Base):
    """A user has at most one active link to a target."""

    __tablename__ = "share_links"
    __table_args__ = (
        Index(
            "uq_share_links_active_target",
            "creator_id",
            "target_type",
            "target_id",
            unique=True,
            postgresql_where=text("NOT revoked"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    target_type: Mapped[TargetType] = mapped_column(Text)
    # No foreign key: each request checks that the target exists and that the creator can read it.
    target_id: Mapped[UUID]
    # Not hashed, so that the creator can send the link again.
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    revoked: Mapped[bool] = mapped_column(default=False)
