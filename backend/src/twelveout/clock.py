from datetime import UTC, date, datetime
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

_get_timezone_names = cache(available_timezones)


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    """Return the UTC time at the precision of the API's timestamps."""
    return truncate_to_milliseconds(datetime.now(UTC))


def get_local_date(time: datetime, timezone_name: str) -> date:
    """Use UTC if timezone_name is not an IANA name."""
    timezone = ZoneInfo(timezone_name) if timezone_name in _get_timezone_names() else UTC
    return time.astimezone(timezone).date()
