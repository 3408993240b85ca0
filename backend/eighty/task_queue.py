"""Celery, bound to the Flask application context."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from eighty.cleanup import delete_expired_rows, forget_former_parents
from eighty.settings import Settings


def configure_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url or "memory://localhost",
        task_always_eager=settings.redis_url is None,
        task_ignore_result=True,
        # A task whose worker dies is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_hijack_root_logger=False,
    )
    celery.set_default()
    celery.conf.beat_schedule = {
        "delete-expired-rows": {
            "task": delete_expired_rows.name,
            "schedule": crontab(minute="*/15"),
        },
        "forget-former-parents": {
            "task": forget_former_parents.name,
            "schedule": crontab(minute="5", hour="0"),
        },
    }
    app.extensions["celery"] = celery
