"""The base model and the field types shared by all request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

from twelveout.clock import truncate_to_milliseconds

MIN_YEAR = 1900
MAX_YEAR = 2999


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


def _normalize_timestamp(value: datetime) -> datetime:
    # The first check prevents an overflow; the second covers a year that the conversion changes.
    _validate_year(value)
    utc_value = truncate_to_milliseconds(value.astimezone(UTC))
    _validate_year(utc_value)
    return utc_value


def _format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_normalize_timestamp),
    PlainSerializer(_format_timestamp, when_used="json"),
]
CalendarDate = Annotated[date, AfterValidator(_validate_year)]

# Both exclude NUL and lone surrogates, which PostgreSQL cannot store.
Identifier = Annotated[str, Field(min_length=1, max_length=255, pattern=r"^[ -~]+$")]
Token = Annotated[str, Field(min_length=1, max_length=16_384, pattern=r"^[ -~]+$")]
