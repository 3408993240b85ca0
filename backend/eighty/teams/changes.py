"""Team versions, and the notifications that follow a change."""

from uuid import UUID

from sqlalchemy import select

from eighty.database import db
from eighty.realtime import notify_users
from eighty.teams.models import Membership, Team


def increment_version(team: Team) -> int:
    """Return the next version of `team`, whose row the caller must have locked."""
    team.version += 1
    return team.version


def commit_team_change(team: Team) -> None:
    """Commit a change to the locked `team`, then tell its members' apps to sync."""
    increment_version(team)
    member_ids = db.session.scalars(
        select(Membership.user_id).where(Membership.team_id == team.id)
    ).all()
    db.session.commit()
    notify_users(member_ids)


def get_team_versions(user_id: UUID) -> dict[UUID, int]:
    """Return the version of each team that `user_id` belongs to."""
    rows = db.session.execute(
        select(Team.id, Team.version).join(Membership).where(Membership.user_id == user_id)
    )
    return {row.id: row.version for row in rows}
