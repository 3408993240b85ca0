"""Routes that exist only in development: the mail outbox and test logins."""

from apiflask import APIBlueprint
from flask import Response, jsonify, request

from dev.logins import LOGINS
from dev.outbox import Outbox
from dev.players import PlayerOptions, create_player
from eighty.accounts.service import get_or_create_user
from eighty.auth.schemas import PasscodeRequest, SignIn
from eighty.auth.service import sign_in_user


def create_dev_blueprint(outbox: Outbox) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.get("/outbox")
    def list_messages() -> Response:
        to = request.args.get("to")
        return jsonify(outbox.find_messages(to) if to else outbox.messages)

    @blueprint.get("/logins")
    def list_logins() -> Response:
        return jsonify(LOGINS)

    @blueprint.post("/players")
    @blueprint.input(PlayerOptions)
    @blueprint.output(SignIn)
    def add_player(json_data: PlayerOptions) -> SignIn:
        return sign_in_user(create_player(json_data))

    @blueprint.post("/sign-in")
    @blueprint.input(PasscodeRequest)
    @blueprint.output(SignIn)
    def sign_in_without_passcode(json_data: PasscodeRequest) -> SignIn:
        return sign_in_user(get_or_create_user(json_data.email))

    return blueprint
