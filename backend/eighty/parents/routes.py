from apiflask import APIBlueprint

from eighty.accounts.schemas import Account
from eighty.accounts.service import build_account
from eighty.auth.guard import get_current_user, token_auth
from eighty.limiter import get_user_key, limiter
from eighty.parents.schemas import ApprovalRequest
from eighty.parents.service import request_approval

blueprint = APIBlueprint("parents", __name__)


@blueprint.post("/parent/request")
@blueprint.auth_required(token_auth)
@limiter.limit(
    "5 per hour; 10 per day",
    key_func=get_user_key,
    # Only a mail that was sent counts, so a mistyped address costs nothing.
    deduct_when=lambda response: response.status_code == 200,
)
@blueprint.input(ApprovalRequest)
@blueprint.output(Account)
@blueprint.doc(responses=[409, 429])
def request_parent_approval(json_data: ApprovalRequest) -> Account:
    """Email an approval link to a parent. Call it again to resend or to change the address."""
    user = get_current_user()
    request_approval(user, json_data.parent_email)
    return build_account(user)
