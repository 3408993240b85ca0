"""The test logins that the seed creates."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    email: str
    description: str


NEW_PLAYER = Login("new@example.com", "New player, before onboarding")
PROP = Login("prop@example.com", "Mid-season prop with history")
CENTRE = Login("centre@example.com", "35+ centre who trains at home")
MINOR = Login("minor@example.com", "14-year-old awaiting a parent's approval")
EXPIRED = Login("expired@example.com", "Expired subscriber")
INJURED = Login("injured@example.com", "Player in a head-injury case")

LOGINS = (NEW_PLAYER, PROP, CENTRE, MINOR, EXPIRED, INJURED)
