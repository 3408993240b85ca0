"""The entry point of `celery --app eighty.worker worker` and `... beat`."""

from eighty.production import create_app

app = create_app().extensions["celery"]
