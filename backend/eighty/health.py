"""Probes for a process supervisor and a load balancer."""

from apiflask import APIBlueprint
from redis import Redis
from sqlalchemy import text

from eighty.database import db
from eighty.services import get_settings

REDIS_TIMEOUT_SECONDS = 2

blueprint = APIBlueprint("health", __name__, enable_openapi=False)


@blueprint.get("/health")
def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/ready")
def check_readiness() -> dict[str, str]:
    """Reach PostgreSQL and Redis. The error handlers turn either failure into a 503."""
    db.session.execute(text("SELECT 1"))
    redis_url = get_settings().redis_url
    if redis_url is not None:
        with Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ) as redis:
            redis.ping()
    return {"status": "ok"}
