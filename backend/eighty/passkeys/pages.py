"""The pages that the app opens in the system's authentication browser to run WebAuthn."""

from apiflask import APIBlueprint
from flask import render_template, request
from flask.typing import ResponseReturnValue

from eighty.limiter import limiter
from eighty.passkeys.ceremonies import (
    CeremonyError,
    begin_authentication,
    begin_registration,
    finish_authentication,
    finish_registration,
)
from eighty.passkeys.nonces import consume_nonce
from eighty.passkeys.schemas import (
    AuthorizationQuery,
    CredentialForm,
    RegistrationQuery,
    SignInQuery,
)
from eighty.passkeys.service import get_device_name

blueprint = APIBlueprint("passkey_pages", __name__, url_prefix="/passkeys", enable_openapi=False)
limiter.limit("60 per minute")(blueprint)

SIGN_IN_FAILED = "That passkey didn’t sign you in. It may have been removed from your account."


def render_page(name: str, query: AuthorizationQuery, **context: object) -> str:
    cancel_url = query.build_return_url(error="access_denied")
    return render_template(f"pages/passkeys/{name}.html", cancel_url=cancel_url, **context)


@blueprint.get("/sign-in")
@blueprint.input(SignInQuery, location="query")
def show_sign_in(query_data: SignInQuery) -> ResponseReturnValue:
    options = begin_authentication(query_data.code_challenge)
    return render_page("sign_in", query_data, options=options)


@blueprint.post("/sign-in")
@blueprint.input(SignInQuery, location="query")
@blueprint.input(CredentialForm, location="form")
def submit_sign_in(query_data: SignInQuery, form_data: CredentialForm) -> ResponseReturnValue:
    try:
        code = finish_authentication(form_data)
    except CeremonyError:
        options = begin_authentication(query_data.code_challenge)
        return render_page("sign_in", query_data, options=options, error=SIGN_IN_FAILED), 422
    return_url = query_data.build_return_url(code=code)
    return render_page("done", query_data, heading="That’s you", return_url=return_url)


@blueprint.get("/register")
@blueprint.input(RegistrationQuery, location="query")
def show_registration(query_data: RegistrationQuery) -> ResponseReturnValue:
    claims = consume_nonce("ticket", query_data.ticket)
    if claims is None or claims.user is None:
        return render_page("failed", query_data), 410
    return render_page("register", query_data, options=begin_registration(claims.user))


@blueprint.post("/register")
@blueprint.input(AuthorizationQuery, location="query")
@blueprint.input(CredentialForm, location="form")
def submit_registration(
    query_data: AuthorizationQuery, form_data: CredentialForm
) -> ResponseReturnValue:
    try:
        finish_registration(form_data, get_device_name(request.user_agent.string))
    except CeremonyError:
        return render_page("failed", query_data), 422
    return_url = query_data.build_return_url(result="registered")
    return render_page("done", query_data, heading="Passkey saved", return_url=return_url)
