from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from standlight.database import Base


class Library(Base):
    """The unit of ownership and of sync. Each user and each band has one."""

    __tablename__ = "libraries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_type: Mapped[Literal["user", "band"]] = mapped_column(Text)
    owner_id: Mapped[UUID] = mapped_column(unique=True)
    # Incremented under a row lock by each transaction that writes to the library.
    version: Mapped[int] = mapped_column(BigInteger, default=0)
