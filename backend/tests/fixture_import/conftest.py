from tests.teams.conftest import member, organiser, outsider, team

__all__ = ["member", "organiser", "outsider", "team"]
