import unicodedata


def create_natural_key(name: str) -> str:
    """Return a key that is equal for names that differ only in case, accents or punctuation."""
    characters = unicodedata.normalize("NFD", name.casefold())
    return "".join(character for character in characters if character.isalnum()) or name
