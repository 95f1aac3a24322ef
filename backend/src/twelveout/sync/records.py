"""The synced records, as they appear on the wire."""

from datetime import UTC, datetime
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from twelveout.schemas import CalendarDate, Identifier, Schema, Timestamp

DistanceKey = Literal["5k", "10k", "half", "marathon"]
RunKind = Literal["race", "hard", "easy"]
ConnectionStatus = Literal["connected", "denied", "revoked", "error"]
Plan = Literal["yearly", "weekly"]
ForecastTrigger = Literal[
    "onboarding",
    "runAdded",
    "runEdited",
    "runDeleted",
    "import",
    "baselineChanged",
    "weeklyDistanceChanged",
    "goalChanged",
    "planStarted",
    "appOpened",
]

# Far wider than the run form's limits: imported runs of any length count as mileage.
Metres = Annotated[float, Field(gt=0, le=10_000_000)]
Seconds = Annotated[float, Field(gt=0, le=100_000_000)]
Kilometres = Annotated[float, Field(ge=0, le=100_000)]

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
DELETED_RUN_VALUES = {
    "distance_m": 1.0,
    "duration_s": 1.0,
    "started_at": _EPOCH,
    "local_date": _EPOCH.date(),
    "kind": "easy",
}


class Record(Schema):
    updated_at: Timestamp


class User(Record):
    units: Literal["km", "mi"]
    goal_distance: DistanceKey
    weekly_km: float = Field(ge=0, le=250)
    weekly_km_source: Literal["manual", "auto"]
    notify_monday: bool
    # Not always an IANA name: a phone may report an offset such as GMT+05:30.
    timezone: Identifier
    plan_start_date: CalendarDate
    created_at: Timestamp


class Run(Record):
    id: Identifier
    source: Literal["manual", "health", "activity"]
    external_id: Identifier | None
    distance_m: Metres
    duration_s: Seconds
    started_at: Timestamp
    local_date: CalendarDate
    kind: RunKind
    deleted_at: Timestamp | None

    @model_validator(mode="after")
    def validate_id(self) -> Self:
        """Keep each source's ids disjoint, so that no writer can overwrite another's run."""
        if self.source == "manual":
            if ":" in self.id or self.external_id is not None:
                raise ValueError("a manual run must have no externalId and no colon in its id")
        elif self.external_id is None or self.id != f"{self.source}:{self.external_id}":
            raise ValueError("the id of an imported run must be <source>:<externalId>")
        return self

    def erase_if_deleted(self) -> Self:
        """Return a deleted run with placeholders for everything that describes the run."""
        return self.model_copy(update=DELETED_RUN_VALUES) if self.deleted_at else self


class RunOverride(Record):
    run_id: Identifier
    kind: RunKind | None
    excluded: bool


class Baseline(Record):
    run_id: Identifier | None
    chosen_by: Literal["auto", "user"]
    set_at: Timestamp


class Forecast(Record):
    id: Identifier
    baseline_run_id: Identifier
    distance: DistanceKey
    today_s: Seconds
    week12_s: Seconds
    gain_fraction: float = Field(ge=0, le=1)
    weekly: list[Seconds] = Field(min_length=12, max_length=12)
    baseline_distance_m: Metres
    baseline_duration_s: Seconds
    weekly_km: Kilometres
    trigger: ForecastTrigger
    computed_at: Timestamp


class Scenario(Record):
    id: Identifier
    extra_weekly_km: Kilometres
    week12_s: Seconds
    created_at: Timestamp
    deleted_at: Timestamp | None


class Connection(Record):
    kind: Literal["health", "activity"]
    status: ConnectionStatus
    last_sync_at: Timestamp | None


class Entitlement(Record):
    pro: bool
    plan: Plan | None
    expires_at: Timestamp | None
