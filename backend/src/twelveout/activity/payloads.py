"""What the activity service sends. Unknown fields are ignored."""

from datetime import datetime
from typing import Annotated, Any

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field

ProviderId = Annotated[int, Field(ge=0, lt=2**63)]


class Payload(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)


class Athlete(Payload):
    id: ProviderId


class Tokens(Payload):
    access_token: str
    refresh_token: str
    expires_at: AwareDatetime


class Grant(Tokens):
    athlete: Athlete


class Activity(Payload):
    id: ProviderId
    athlete: Athlete
    sport_type: str
    workout_type: int | None = None
    distance: float | None = None
    elapsed_time: int
    start_date: AwareDatetime
    # Local time, although it ends in "Z".
    start_date_local: datetime


class FaultDetail(Payload):
    resource: str | None = None


class Fault(Payload):
    errors: list[FaultDetail]


class WebhookEvent(Payload):
    """Unsigned, so it only says what to read from the API."""

    subscription_id: ProviderId
    owner_id: ProviderId
    object_type: str
    object_id: ProviderId
    updates: dict[str, Any] | None = None

    @property
    def is_deauthorization(self) -> bool:
        return self.object_type == "athlete" and (self.updates or {}).get("authorized") == "false"
