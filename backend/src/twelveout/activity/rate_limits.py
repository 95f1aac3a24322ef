"""The activity service limits the whole application, so every process observes one pause."""

from datetime import UTC, datetime, timedelta

import httpx2
import structlog
from redis import RedisError

from twelveout.runtime import Runtime

logger = structlog.get_logger()

HEADER_PREFIXES = ("X-RateLimit", "X-ReadRateLimit")
SHORT_WINDOW_MINUTES = 15


def compute_reset_time(headers: httpx2.Headers, now: datetime) -> datetime:
    """Return midnight UTC if a daily limit is used up, and otherwise the next quarter-hour."""
    if any(_is_daily_limit_reached(headers, prefix) for prefix in HEADER_PREFIXES):
        return now.replace(hour=0, minute=0, second=0, microsecond=0) + timedelta(days=1)
    start_minute = now.minute - now.minute % SHORT_WINDOW_MINUTES
    window_start = now.replace(minute=start_minute, second=0, microsecond=0)
    return window_start + timedelta(minutes=SHORT_WINDOW_MINUTES)


def _is_daily_limit_reached(headers: httpx2.Headers, prefix: str) -> bool:
    """Each header holds `short,daily`."""
    try:
        _, daily_limit = map(int, headers[f"{prefix}-Limit"].split(","))
        _, daily_usage = map(int, headers[f"{prefix}-Usage"].split(","))
    except (KeyError, ValueError):
        return False
    return daily_usage >= daily_limit


def get_pause_key(runtime: Runtime) -> str:
    return f"{runtime.settings.redis_namespace}:activity-paused-until"


def pause_requests(runtime: Runtime, reset_time: datetime) -> None:
    reset_timestamp = int(reset_time.timestamp())
    try:
        runtime.redis.set(get_pause_key(runtime), reset_timestamp, exat=reset_timestamp)
    except RedisError:
        logger.warning("activity_pause_not_stored")


def find_pause_end(runtime: Runtime) -> datetime | None:
    """A Redis outage allows the request: the service answers 429 again if it must."""
    try:
        reset_timestamp = runtime.redis.get(get_pause_key(runtime))
    except RedisError:
        return None
    return datetime.fromtimestamp(int(reset_timestamp), UTC) if reset_timestamp else None
