from eighty.teams.routes import clubs, fixtures, teams

BLUEPRINTS = (clubs.blueprint, fixtures.blueprint, teams.blueprint)
