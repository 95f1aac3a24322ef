"""Generated development secrets, shared by the processes of a checkout through an ignored file."""

import os
import secrets
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile

from cryptography.fernet import Fernet
from joserfc.jwk import ECKey, RSAKey
from pydantic import BaseModel

KEYS_PATH = Path(__file__).with_name(".keys.json")


class DevKeys(BaseModel):
    session_secret: str
    token_encryption_key: str
    identity_private_key: str
    apple_private_key: str


def generate_keys() -> DevKeys:
    return DevKeys(
        session_secret=secrets.token_urlsafe(32),
        token_encryption_key=Fernet.generate_key().decode(),
        identity_private_key=RSAKey.generate_key(2048).as_pem(private=True).decode(),
        apple_private_key=ECKey.generate_key("P-256").as_pem(private=True).decode(),
    )


def load_keys() -> DevKeys:
    if not KEYS_PATH.exists():
        # A link is atomic and never overwrites, so processes that start together share one file.
        with NamedTemporaryFile("w", dir=KEYS_PATH.parent) as file, suppress(FileExistsError):
            file.write(generate_keys().model_dump_json())
            file.flush()
            os.link(file.name, KEYS_PATH)
    return DevKeys.model_validate_json(KEYS_PATH.read_text())
