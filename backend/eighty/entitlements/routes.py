from apiflask import APIBlueprint

from eighty.accounts.schemas import Account
from eighty.accounts.service import build_account
from eighty.auth.guard import get_current_user, token_auth
from eighty.entitlements.schemas import ReceiptSubmission
from eighty.entitlements.service import redeem_receipt
from eighty.limiter import get_user_key, limiter

blueprint = APIBlueprint("entitlements", __name__)


@blueprint.post("/entitlements")
@blueprint.auth_required(token_auth)
@limiter.limit("30 per hour", key_func=get_user_key)
@blueprint.input(ReceiptSubmission)
@blueprint.output(Account)
@blueprint.doc(responses=[409, 429, 501])
def submit_receipt(json_data: ReceiptSubmission) -> Account:
    """Record the subscription behind a store receipt."""
    user = get_current_user()
    redeem_receipt(user, json_data.receipt)
    return build_account(user)
