"""Rate limits. A limit without `key_func` counts by client IP address."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from eighty.auth.guard import get_current_user

limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)


def get_user_key() -> str:
    """Count by account. The limit's decorator must be below `auth_required`."""
    return str(get_current_user().id)
