from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from eighty.auth.guard import get_current_user, token_auth
from eighty.auth.routes import IP_ADDRESS_LIMIT
from eighty.auth.schemas import SignIn
from eighty.auth.service import sign_in_user
from eighty.limiter import get_user_key, limiter
from eighty.passkeys.schemas import CodeExchange, Passkey, PasskeyList, RegistrationTicket
from eighty.passkeys.service import (
    delete_passkey,
    issue_ticket,
    list_passkeys,
    redeem_authorization_code,
)

blueprint = APIBlueprint("passkeys", __name__)


@blueprint.post("/auth/passkey")
@limiter.limit(IP_ADDRESS_LIMIT)
@blueprint.input(CodeExchange)
@blueprint.output(SignIn)
@blueprint.doc(responses=[429])
def exchange_code(json_data: CodeExchange) -> SignIn:
    """Exchange the code from the page at /passkeys/sign-in, and its PKCE verifier, for a token."""
    return sign_in_user(redeem_authorization_code(json_data.code, json_data.code_verifier))


@blueprint.post("/passkeys/tickets")
@blueprint.auth_required(token_auth)
@limiter.limit("20 per hour", key_func=get_user_key)
@blueprint.output(RegistrationTicket, status_code=201)
@blueprint.doc(responses=[409, 429])
def create_ticket() -> RegistrationTicket:
    """Create the single-use ticket that the page at /passkeys/register needs."""
    return RegistrationTicket(ticket=issue_ticket(get_current_user()))


@blueprint.get("/passkeys")
@blueprint.auth_required(token_auth)
@blueprint.output(PasskeyList)
def get_passkeys() -> PasskeyList:
    """List the caller's passkeys, oldest first."""
    passkeys = list_passkeys(get_current_user())
    return PasskeyList(passkeys=[Passkey.model_validate(passkey) for passkey in passkeys])


@blueprint.delete("/passkeys/<uuid:passkey_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def remove_passkey(passkey_id: UUID) -> str:
    """Remove one of the caller's passkeys."""
    delete_passkey(get_current_user(), passkey_id)
    return ""
