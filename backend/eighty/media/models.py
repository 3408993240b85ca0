from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from eighty.database import Base


class StoredClip(Base):
    """An exercise's demo clip. A replacement has a new id, so a clip's URL can be cached."""

    __tablename__ = "clips"

    exercise_id: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
