from eighty.teams.routes import clubs, fixtures, pages, teams

BLUEPRINTS = (clubs.blueprint, fixtures.blueprint, pages.blueprint, teams.blueprint)
