from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.keys import DevKeys
from tests.fakes.activity_provider import CLIENT_ID, CLIENT_SECRET, SUBSCRIPTION_ID
from twelveout.activity.settings import ActivitySettings
from twelveout.database import parse_database_url
from twelveout.settings import Settings

LOOPBACK = "127.0.0.1"
ACTIVITY_PROVIDER_PATH = "/dev/activity-provider"


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    # No host: the local Unix socket, where a default installation needs no password.
    database_url: str = "postgresql:///twelveout_dev"
    redis_url: str = "redis://localhost:6379/0"
    # Keeps the fake store and activity service running while redis_url is down.
    stand_in_redis_url: str | None = None
    # This computer's address as the app sees it. Any other value opens the API to the network.
    dev_host: str = LOOPBACK
    api_port: int = 8000
    s3_port: int = 9000
    smtp_port: int = 1025
    log_level: str = "WARNING"

    @property
    def bind_host(self) -> str:
        return LOOPBACK if self.dev_host in (LOOPBACK, "localhost") else "0.0.0.0"


def create_settings(dev_settings: DevSettings, keys: DevKeys) -> Settings:
    public_url = f"http://{dev_settings.dev_host}:{dev_settings.api_port}"
    return Settings(
        database_url=SecretStr(dev_settings.database_url),
        redis_url=SecretStr(dev_settings.redis_url),
        # Stacks with different databases share no queue, rate limit or channel.
        redis_namespace=str(parse_database_url(dev_settings.database_url).database),
        public_url=public_url,
        session_secret=SecretStr(keys.session_secret),
        token_encryption_key=SecretStr(keys.token_encryption_key),
        apple_client_id="dev-apple-client",
        apple_team_id="dev-team",
        apple_key_id="dev-key",
        apple_private_key=SecretStr(keys.apple_private_key),
        google_client_ids=["dev-google-client"],
        s3_bucket="twelveout-exports",
        s3_region="us-east-1",
        s3_endpoint_url=f"http://{dev_settings.dev_host}:{dev_settings.s3_port}",
        s3_access_key_id="dev",
        s3_secret_access_key=SecretStr("dev"),
        smtp_host=LOOPBACK,
        smtp_port=dev_settings.smtp_port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_sender="Twelve Out <no-reply@twelveout.example>",
        activity=ActivitySettings(
            display_name="Test Tracker",
            oauth_url=HttpUrl(f"{public_url}{ACTIVITY_PROVIDER_PATH}/oauth"),
            api_url=HttpUrl(f"{public_url}{ACTIVITY_PROVIDER_PATH}/api/v3"),
            client_id=CLIENT_ID,
            client_secret=SecretStr(CLIENT_SECRET),
            verify_token=SecretStr("dev-verify-token"),
            subscription_id=SUBSCRIPTION_ID,
            max_athlete_events_per_hour=100_000,
        ),
        sign_in_rate_limit="100000/minute",
    )
