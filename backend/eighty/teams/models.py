from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eighty.accounts.models import Country
from eighty.database import Base
from eighty.sync.records.fixtures import FixtureImportance, FixtureStatus


class Club(Base):
    __tablename__ = "clubs"
    __table_args__ = (UniqueConstraint("country", "natural_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    town: Mapped[str | None]
    country: Mapped[Country] = mapped_column(String)
    # The name and town without case, accents or punctuation.
    natural_key: Mapped[str]
    # Set on partner clubs only.
    partner_code: Mapped[str | None] = mapped_column(unique=True)


class Team(Base):
    __tablename__ = "teams"
    __table_args__ = (UniqueConstraint("club_id", "natural_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    name: Mapped[str]
    # The name without case, accents or punctuation.
    natural_key: Mapped[str]
    time_zone: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    organiser_code: Mapped[str | None] = mapped_column(unique=True)
    organiser_code_expires_at: Mapped[datetime | None]
    # Incremented under this row's lock by every change, so versions commit in order.
    version: Mapped[int] = mapped_column(BigInteger, default=0)

    club: Mapped[Club] = relationship()


class Membership(Base):
    __tablename__ = "team_memberships"

    team_id: Mapped[UUID] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_organiser: Mapped[bool] = mapped_column(default=False)


class TeamFixture(Base):
    __tablename__ = "team_fixtures"
    __table_args__ = (Index(None, "team_id", "version"),)

    team_id: Mapped[UUID] = mapped_column(
        ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[date]
    # `HH:MM` in the team's time zone.
    kickoff_time: Mapped[str | None]
    opponent: Mapped[str]
    home: Mapped[bool]
    importance: Mapped[FixtureImportance] = mapped_column(String)
    status: Mapped[FixtureStatus] = mapped_column(String)
    # A deleted fixture stays as a tombstone, so that phones learn of the deletion.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # The team's version at this row's last change; unique within the team.
    version: Mapped[int] = mapped_column(BigInteger)
