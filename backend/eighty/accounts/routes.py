from apiflask import APIBlueprint, EmptySchema

from eighty.accounts.schemas import Account, AccountUpdate
from eighty.accounts.service import build_account, delete_account, update_account
from eighty.auth.guard import get_current_user, token_auth

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(Account)
def get_account() -> Account:
    """Read the caller's account."""
    return build_account(get_current_user())


@blueprint.put("/account")
@blueprint.auth_required(token_auth)
@blueprint.input(AccountUpdate)
@blueprint.output(Account)
@blueprint.doc(responses={403: "`under_minimum_age`: the account has been deleted"})
def put_account(json_data: AccountUpdate) -> Account:
    """Set the first name, country and, once, the date of birth."""
    user = get_current_user()
    update_account(user, json_data)
    return build_account(user)


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def remove_account() -> str:
    """Delete the account and every personal record."""
    delete_account(get_current_user())
    return ""
