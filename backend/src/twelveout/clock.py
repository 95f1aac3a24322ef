from datetime import UTC, datetime


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    """Return the UTC time at the precision of the API's timestamps."""
    return truncate_to_milliseconds(datetime.now(UTC))
