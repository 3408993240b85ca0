"""A software WebAuthn authenticator, which signs with a real P-256 key."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    def __init__(self) -> None:
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = "https://eighty.example.com"
        self.flags = USER_PRESENT | USER_VERIFIED

    def create_credential(self, challenge: str) -> str:
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            build_authenticator_data(self.flags | HAS_CREDENTIAL_DATA)
            + bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.serialize_response(
            clientDataJSON=self.build_client_data("webauthn.create", challenge),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, challenge: str) -> str:
        client_data = self.build_client_data("webauthn.get", challenge)
        authenticator_data = build_authenticator_data(self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self.serialize_response(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def build_client_data(self, ceremony: str, challenge: str) -> bytes:
        return json.dumps(
            {"type": ceremony, "challenge": challenge, "origin": self.origin}
        ).encode()

    def serialize_response(self, **fields: bytes) -> str:
        encoded_id = bytes_to_base64url(self.credential_id)
        response = {name: bytes_to_base64url(value) for name, value in fields.items()}
        return json.dumps(
            {"id": encoded_id, "rawId": encoded_id, "type": "public-key", "response": response}
        )


def build_authenticator_data(flags: int) -> bytes:
    """The signature counter stays at 0, as it does for a passkey synced between devices."""
    return sha256(b"eighty.example.com").digest() + bytes([flags]) + bytes(4)
