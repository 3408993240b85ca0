"""The application factory."""

from typing import Any

from apiflask import APIFlask
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from eighty import health
from eighty.accounts import routes as account_routes
from eighty.auth import routes as auth_routes
from eighty.database import db
from eighty.entitlements import commands as entitlement_commands
from eighty.entitlements import routes as entitlement_routes
from eighty.entitlements.receipts import ReceiptVerifier
from eighty.errors import MEGABYTE, register_error_handlers
from eighty.export import routes as export_routes
from eighty.fixture_import import commands as fixture_import_commands
from eighty.fixture_import import routes as fixture_import_routes
from eighty.json_provider import JsonProvider
from eighty.limiter import limiter
from eighty.logs import get_route_pattern, register_request_logging
from eighty.mail.message import MailSender
from eighty.media import routes as media_routes
from eighty.openapi import configure_openapi
from eighty.parents import pages as parent_pages
from eighty.parents import routes as parent_routes
from eighty.passkeys import pages as passkey_pages
from eighty.passkeys import routes as passkey_routes
from eighty.realtime import configure_realtime
from eighty.security_headers import add_security_headers
from eighty.services import EXTENSION_NAME, Clock, Services
from eighty.settings import Settings
from eighty.sync import commands as sync_commands
from eighty.sync import routes as sync_routes
from eighty.task_queue import configure_task_queue
from eighty.teams import routes as team_routes
from eighty.teams.commands import club_commands, team_commands

BLUEPRINTS = (
    account_routes.blueprint,
    auth_routes.blueprint,
    entitlement_routes.blueprint,
    export_routes.blueprint,
    fixture_import_routes.blueprint,
    health.blueprint,
    media_routes.blueprint,
    parent_pages.blueprint,
    parent_routes.blueprint,
    passkey_pages.blueprint,
    passkey_routes.blueprint,
    sync_routes.blueprint,
    *team_routes.BLUEPRINTS,
)
COMMAND_GROUPS = (
    entitlement_commands.commands,
    fixture_import_commands.commands,
    sync_commands.commands,
    club_commands,
    team_commands,
)


class Application(APIFlask):
    json_provider_class = JsonProvider

    def log_exception(self, exc_info: Any) -> None:
        """Log the route's pattern, where Flask would log a path that can hold a token."""
        self.logger.error("Unhandled exception on %s", get_route_pattern(), exc_info=exc_info)


def create_app(
    settings: Settings, *, clock: Clock, mail_sender: MailSender, receipt_verifier: ReceiptVerifier
) -> APIFlask:
    app = Application("eighty", title="Eighty", version="1.0.0", spec_path=None, docs_path=None)
    app.extensions[EXTENSION_NAME] = Services(settings, clock, mail_sender, receipt_verifier)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        MAX_CONTENT_LENGTH=MEGABYTE,
        RATELIMIT_ENABLED=settings.rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_ALGORITHM_STREAMING="gzip",
        COMPRESS_MIMETYPES=["application/json", "text/csv"],
        COMPRESS_LEVEL=4,
    )

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    register_request_logging(app)
    app.after_request(add_security_headers)

    db.init_app(app)
    limiter.init_app(app)
    JWTManager(app)
    Compress(app)
    register_error_handlers(app)
    configure_openapi(app)
    configure_realtime(app, settings)
    configure_task_queue(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app
