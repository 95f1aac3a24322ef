"""Configuration, read from environment variables. docs/deployment.md describes each one."""

from typing import Annotated, Literal

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.asymmetric.ec import SECP256R1, EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from limits import parse
from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from twelveout.activity.settings import ActivitySettings


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr


class Settings(DatabaseSettings):
    # ACTIVITY_CLIENT_ID sets activity.client_id.
    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    redis_url: SecretStr
    redis_namespace: str = "twelveout"
    public_url: str

    session_secret: SecretStr = Field(min_length=32)
    token_encryption_key: SecretStr

    apple_client_id: str
    apple_team_id: str
    apple_key_id: str
    apple_private_key: SecretStr
    google_client_ids: Annotated[list[str], NoDecode]

    s3_bucket: str
    s3_region: str
    s3_endpoint_url: str | None = None
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    activity: ActivitySettings | None = None

    sign_in_rate_limit: str = "60/minute"
    export_rate_limit: str = "10/hour"
    max_records_per_account: int = 200_000

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str | list[str]) -> list[str]:
        return [item.strip() for item in value.split(",")] if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        """Return an HTTP or HTTPS URL to which a path can be appended."""
        return str(HttpUrl(value)).rstrip("/")

    @field_validator("apple_private_key")
    @classmethod
    def validate_apple_private_key(cls, value: SecretStr) -> SecretStr:
        key = load_pem_private_key(value.get_secret_value().encode(), password=None)
        if not (isinstance(key, EllipticCurvePrivateKey) and isinstance(key.curve, SECP256R1)):
            raise ValueError("the key must be a P-256 private key")
        return value

    @field_validator("token_encryption_key")
    @classmethod
    def validate_fernet_key(cls, value: SecretStr) -> SecretStr:
        Fernet(value.get_secret_value())
        return value

    @field_validator("sign_in_rate_limit", "export_rate_limit")
    @classmethod
    def validate_rate_limit(cls, value: str) -> str:
        parse(value)
        return value
