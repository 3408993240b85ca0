import hashlib


def hash_text(text: str) -> str:
    """Return a SHA-256 digest. It protects a random secret, but is too fast for a passcode."""
    return hashlib.sha256(text.encode()).hexdigest()
