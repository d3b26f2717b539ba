from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from standlight.database import Base
from standlight.libraries.models import Library


class Band(Base):
    """A band has the id of its library. Its leader and members are that library's memberships."""

    __tablename__ = "bands"

    id: Mapped[UUID] = mapped_column(ForeignKey(Library.id, ondelete="CASCADE"), primary_key=True)
    name: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
