from apiflask import APIFlask
from flask_cors import CORS

import eighty.app
from dev.clock import create_clock
from dev.outbox import Outbox
from dev.receipts import FakeReceiptVerifier
from dev.routes import create_dev_blueprint
from dev.settings import DevSettings


def create_app() -> APIFlask:
    settings = DevSettings()
    outbox = Outbox()
    app = eighty.app.create_app(
        settings,
        clock=create_clock(settings.dev_now),
        mail_sender=outbox,
        receipt_verifier=FakeReceiptVerifier(),
    )
    app.register_blueprint(create_dev_blueprint(outbox))
    # The browser preview is served from another origin.
    CORS(app, expose_headers=["Content-Disposition", "Retry-After"], max_age=3600)
    return app
