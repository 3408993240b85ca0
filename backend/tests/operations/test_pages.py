import pytest
from flask.testing import FlaskClient

from tests.passkeys.flows import build_sign_in_url
from tests.support import Player, read_json

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


@pytest.mark.parametrize("path", ["/parent/unknown", build_sign_in_url(), "/missing"])
def test_a_page_sends_security_headers(client: FlaskClient, path: str) -> None:
    headers = dict(client.get(path, headers=BROWSER_HEADERS).headers)

    assert headers["Content-Security-Policy"].startswith("default-src 'self'")
    assert (
        headers.items()
        >= {
            "Cache-Control": "no-store",
            "Referrer-Policy": "no-referrer",
            "Strict-Transport-Security": "max-age=31536000",
            "X-Content-Type-Options": "nosniff",
            "X-Frame-Options": "DENY",
        }.items()
    )


def test_personal_data_is_not_cached(player: Player) -> None:
    assert player.client.get("/account").headers["Cache-Control"] == "no-store"


def test_a_browser_gets_a_page_for_an_unknown_path(client: FlaskClient) -> None:
    assert "Page not found" in client.get("/missing", headers=BROWSER_HEADERS).text


def test_the_app_gets_the_error_shape_for_an_unknown_path(client: FlaskClient) -> None:
    response = client.get("/missing", headers={"Accept": "application/json, text/plain, */*"})

    assert read_json(response) == {"code": "not_found", "message": "Not Found", "fields": {}}
