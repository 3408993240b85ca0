"""WebAuthn registration and authentication, with user verification required."""

from typing import Any
from urllib.parse import urlsplit

import webauthn
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from webauthn.helpers import (
    base64url_to_bytes,
    options_to_json_dict,
    parse_authentication_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from eighty.accounts.models import User
from eighty.database import db
from eighty.passkeys.models import StoredPasskey
from eighty.passkeys.nonces import consume_nonce, issue_nonce
from eighty.passkeys.schemas import CredentialForm
from eighty.passkeys.service import list_passkeys
from eighty.services import get_now, get_settings

# py_webauthn lets the built-in errors through when a field's encoding is malformed.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, LookupError, TypeError, RecursionError)


class CeremonyError(Exception):
    """The challenge was not live, or the credential did not verify."""


def get_relying_party_id() -> str:
    return str(urlsplit(get_settings().public_url).hostname)


def begin_registration(user: User) -> dict[str, Any]:
    """Return the options for `navigator.credentials.create`."""
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name="Eighty",
        user_id=user.id.bytes,
        user_name=user.email,
        challenge=base64url_to_bytes(issue_nonce("registration", user_id=user.id)),
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(passkey.credential_id) for passkey in list_passkeys(user)
        ],
    )
    return options_to_json_dict(options)


def finish_registration(form: CredentialForm, passkey_name: str) -> None:
    claims = consume_nonce("registration", form.challenge)
    if claims is None or claims.user is None:
        raise CeremonyError("registration challenge is unknown or expired")
    try:
        verified = webauthn.verify_registration_response(
            credential=form.credential,
            expected_challenge=base64url_to_bytes(form.challenge),
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_settings().public_url,
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise CeremonyError("attestation did not verify") from error

    db.session.add(
        StoredPasskey(
            user_id=claims.user.id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            name=passkey_name,
            created_at=get_now(),
        )
    )
    try:
        db.session.commit()
    except IntegrityError as error:
        raise CeremonyError("credential id is already registered") from error


def begin_authentication(code_challenge: str) -> dict[str, Any]:
    """Return the options for `navigator.credentials.get`."""
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=base64url_to_bytes(issue_nonce("authentication", code_challenge=code_challenge)),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


def finish_authentication(form: CredentialForm) -> str:
    """Verify the assertion, and return an authorisation code bound to the PKCE challenge."""
    claims = consume_nonce("authentication", form.challenge)
    if claims is None:
        raise CeremonyError("authentication challenge is unknown or expired")
    try:
        credential = parse_authentication_credential_json(form.credential)
        passkey = load_passkey(credential.raw_id)
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=base64url_to_bytes(form.challenge),
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_settings().public_url,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise CeremonyError("assertion did not verify") from error

    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_now()
    return issue_nonce(
        "authorizationCode", user_id=passkey.user_id, code_challenge=claims.code_challenge
    )


def load_passkey(credential_id: bytes) -> StoredPasskey:
    passkey = db.session.scalar(
        select(StoredPasskey).filter_by(credential_id=credential_id).with_for_update()
    )
    if passkey is None:
        raise CeremonyError("credential id is not registered")
    return passkey
