from pydantic import BaseModel, Field, HttpUrl, SecretStr


class ActivitySettings(BaseModel):
    """The ACTIVITY_* variables. docs/activity-service.md describes each one."""

    display_name: str
    oauth_url: HttpUrl
    api_url: HttpUrl
    client_id: str
    client_secret: SecretStr
    verify_token: SecretStr
    # Known only after the handshake, which needs the other settings.
    subscription_id: int | None = None
    reconcile_hours: int = Field(default=6, ge=1)
    max_athlete_events_per_hour: int = Field(default=60, ge=1)
