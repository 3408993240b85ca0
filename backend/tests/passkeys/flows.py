"""The requests that the app and its authentication browser make."""

import re
from urllib.parse import urlencode

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.passkeys.authenticator import Authenticator
from tests.support import Player, read_json

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"

AUTHORIZATION_QUERY = {"redirect_uri": "eighty://passkey", "state": "state-1"}


def build_sign_in_url(**overrides: str) -> str:
    pkce = {"code_challenge": CODE_CHALLENGE, "code_challenge_method": "S256"}
    return f"/passkeys/sign-in?{urlencode(AUTHORIZATION_QUERY | pkce | overrides)}"


def create_registration_url(player: Player) -> str:
    ticket = read_json(player.client.post("/passkeys/tickets"))["ticket"]
    return f"/passkeys/register?{urlencode(AUTHORIZATION_QUERY | {'ticket': ticket})}"


def load_challenge(browser: FlaskClient, url: str) -> str:
    return str(re.findall(r'name="challenge" value="(.+?)"', browser.get(url).text)[0])


def register_passkey(player: Player, authenticator: Authenticator) -> TestResponse:
    browser = player.client.application.test_client()
    url = create_registration_url(player)
    challenge = load_challenge(browser, url)
    return browser.post(
        url,
        data={"challenge": challenge, "credential": authenticator.create_credential(challenge)},
        headers={"User-Agent": "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)"},
    )


def prepare_assertion(browser: FlaskClient, authenticator: Authenticator) -> dict[str, str]:
    challenge = load_challenge(browser, build_sign_in_url())
    return {"challenge": challenge, "credential": authenticator.get_assertion(challenge)}


def submit_assertion(browser: FlaskClient, authenticator: Authenticator) -> TestResponse:
    return browser.post(build_sign_in_url(), data=prepare_assertion(browser, authenticator))


def get_authorization_code(browser: FlaskClient, authenticator: Authenticator) -> str:
    page = submit_assertion(browser, authenticator).text
    return str(re.findall(r"eighty://passkey\?code=(.+?)&amp;state=state-1", page)[0])


def exchange_code(client: FlaskClient, code: str, verifier: str = CODE_VERIFIER) -> TestResponse:
    return client.post("/auth/passkey", json={"code": code, "codeVerifier": verifier})
