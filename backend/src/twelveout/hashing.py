import hashlib


def hash_secret(secret: str) -> str:
    """Return the SHA-256 hex digest of a random secret, such as a nonce or an OAuth state."""
    return hashlib.sha256(secret.encode()).hexdigest()
