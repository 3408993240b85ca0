"""The application factory."""

from apiflask import APIFlask
from flask_compress import Compress
from flask_jwt_extended import JWTManager

from eighty.accounts import routes as account_routes
from eighty.auth import routes as auth_routes
from eighty.database import db
from eighty.entitlements import commands as entitlement_commands
from eighty.entitlements import routes as entitlement_routes
from eighty.entitlements.receipts import ReceiptVerifier
from eighty.errors import MEGABYTE, register_error_handlers
from eighty.json_provider import JsonProvider
from eighty.limiter import limiter
from eighty.mail.message import MailSender
from eighty.openapi import configure_openapi
from eighty.realtime import configure_realtime
from eighty.services import EXTENSION_NAME, Clock, Services
from eighty.settings import Settings
from eighty.sync import routes as sync_routes
from eighty.task_queue import configure_task_queue
from eighty.teams import routes as team_routes
from eighty.teams.commands import club_commands, team_commands

BLUEPRINTS = (
    account_routes.blueprint,
    auth_routes.blueprint,
    entitlement_routes.blueprint,
    sync_routes.blueprint,
    *team_routes.BLUEPRINTS,
)
COMMAND_GROUPS = (entitlement_commands.commands, club_commands, team_commands)


def create_app(
    settings: Settings, *, clock: Clock, mail_sender: MailSender, receipt_verifier: ReceiptVerifier
) -> APIFlask:
    app = APIFlask("eighty", title="Eighty", version="1.0.0", spec_path=None, docs_path=None)
    app.json = JsonProvider(app)
    app.extensions[EXTENSION_NAME] = Services(settings, clock, mail_sender, receipt_verifier)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        MAX_CONTENT_LENGTH=MEGABYTE,
        RATELIMIT_ENABLED=settings.rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=4,
    )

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
