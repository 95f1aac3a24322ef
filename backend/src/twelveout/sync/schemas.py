from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import Field, PlainValidator, TypeAdapter, ValidationError
from typing_extensions import TypeAliasType

from twelveout.errors import format_validation_errors
from twelveout.schemas import Schema
from twelveout.sync import records

MAX_BATCH_SIZE = 1000


class UserChange(Schema):
    type: Literal["user"]
    record: records.User


class RunChange(Schema):
    type: Literal["run"]
    record: records.Run


class RunOverrideChange(Schema):
    type: Literal["runOverride"]
    record: records.RunOverride


class BaselineChange(Schema):
    type: Literal["baseline"]
    record: records.Baseline


class ForecastChange(Schema):
    type: Literal["forecast"]
    record: records.Forecast


class ScenarioChange(Schema):
    type: Literal["scenario"]
    record: records.Scenario


class ConnectionChange(Schema):
    type: Literal["connection"]
    record: records.Connection


class EntitlementChange(Schema):
    type: Literal["entitlement"]
    record: records.Entitlement


Change = TypeAliasType(
    "Change",
    Annotated[
        UserChange
        | RunChange
        | RunOverrideChange
        | BaselineChange
        | ForecastChange
        | ScenarioChange
        | ConnectionChange
        | EntitlementChange,
        Field(discriminator="type"),
    ],
)
CHANGE_ADAPTER: TypeAdapter[Change] = TypeAdapter(Change)


@dataclass(frozen=True)
class InvalidChange:
    reason: str


def _parse_change(value: object) -> Change | InvalidChange:
    """Return the validation error as a value, so that one bad record does not fail its batch."""
    try:
        return CHANGE_ADAPTER.validate_python(value)
    except ValidationError as error:
        return InvalidChange(format_validation_errors(error.errors()))


class PushRequest(Schema):
    changes: list[
        Annotated[
            Change | InvalidChange, PlainValidator(_parse_change, json_schema_input_type=Change)
        ]
    ] = Field(max_length=MAX_BATCH_SIZE)


class AppliedResult(Schema):
    status: Literal["applied"]


class SupersededResult(Schema):
    status: Literal["superseded"]
    change: Change


class RejectedResult(Schema):
    status: Literal["rejected"]
    reason: str


PushResult = TypeAliasType(
    "PushResult",
    Annotated[AppliedResult | SupersededResult | RejectedResult, Field(discriminator="status")],
)


class PushResponse(Schema):
    results: list[PushResult]


class PullResponse(Schema):
    changes: list[Change]
    cursor: int
    has_more: bool
