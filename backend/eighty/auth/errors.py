from eighty.errors import ApiError


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthenticated", "Sign in to carry on.")


class AccountDeletedError(ApiError):
    """The app answers this code by removing the account's data from the phone."""

    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "This account has been deleted.")
