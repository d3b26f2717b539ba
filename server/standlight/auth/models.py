from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from standlight.database import Base
from standlight.libraries.models import Library

ChallengePurpose = Literal["sign_in", "set_password"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    library_id: Mapped[UUID] = mapped_column(ForeignKey(Library.id), unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeviceSession(Base):
    """One signed-in device, identified by its rotating refresh token."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    # Valid until its successor is used, so that a lost response does not end the session.
    previous_token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class Challenge(Base):
    """The link token and the code of one mail. Either proves control of `email`."""

    __tablename__ = "challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[ChallengePurpose] = mapped_column(Text)
    token_hash: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
