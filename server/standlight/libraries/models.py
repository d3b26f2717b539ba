from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from standlight.database import Base

BandRole = Literal["leader", "member"]
Role = Literal["owner", BandRole]


class Library(Base):
    """The unit of ownership and of sync. Each user and each band has one."""

    __tablename__ = "libraries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_type: Mapped[Literal["user", "band"]] = mapped_column(Text)
    owner_id: Mapped[UUID] = mapped_column(unique=True)
    # Incremented under a row lock by each transaction that writes to the library.
    version: Mapped[int] = mapped_column(BigInteger, default=0)


class Membership(Base):
    """A user's role in a band's library."""

    __tablename__ = "memberships"

    library_id: Mapped[UUID] = mapped_column(
        ForeignKey(Library.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[BandRole] = mapped_column(Text)
    joined_at: Mapped[datetime] = mapped_column(server_default=func.now())
