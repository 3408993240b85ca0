from apiflask import APIBlueprint, EmptySchema

from eighty.auth.guard import get_current_token, token_auth
from eighty.auth.passcodes import send_passcode
from eighty.auth.schemas import PasscodeRequest, PasscodeSubmission, SignIn
from eighty.auth.service import sign_in_with_passcode
from eighty.auth.tokens import revoke_token
from eighty.hashing import hash_text
from eighty.limiter import limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")

# A whole squad may sign up at once from one clubhouse network.
IP_ADDRESS_LIMIT = "120 per hour"
EMAIL_LIMIT = "5 per 15 minutes; 20 per day"


@blueprint.post("/code")
@limiter.limit(IP_ADDRESS_LIMIT)
@blueprint.input(PasscodeRequest)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[429])
def request_passcode(json_data: PasscodeRequest) -> str:
    """Email a passcode. The response does not depend on whether the account exists."""
    with limiter.limit(EMAIL_LIMIT, key_func=lambda: hash_text(json_data.email)):
        send_passcode(json_data.email)
    return ""


@blueprint.post("/verify")
@limiter.limit(IP_ADDRESS_LIMIT)
@blueprint.input(PasscodeSubmission)
@blueprint.output(SignIn)
@blueprint.doc(responses=[429])
def verify_passcode(json_data: PasscodeSubmission) -> SignIn:
    """Exchange a passcode for a token, creating the account if the address is new."""
    return sign_in_with_passcode(json_data.email, json_data.code)


@blueprint.post("/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke the caller's token."""
    revoke_token(get_current_token())
    return ""
