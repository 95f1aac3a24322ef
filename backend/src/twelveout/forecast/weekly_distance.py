from collections.abc import Sequence
from datetime import datetime, timedelta

from twelveout.forecast.deduplication import DistinctRun
from twelveout.sync.records import Connection, User

MAX_WEEKLY_KM = 250
AVERAGE_WEEK_COUNT = 4
AVERAGE_PERIOD = timedelta(weeks=AVERAGE_WEEK_COUNT)


def find_last_import_time(connections: Sequence[Connection]) -> datetime | None:
    """Return the time of the last import, from any source, that returned a run."""
    import_times = (connection.last_sync_at for connection in connections)
    return max(filter(None, import_times), default=None)


def resolve_weekly_km(
    user: User, runs: Sequence[DistinctRun], last_import_time: datetime | None
) -> float:
    """The average ends at last_import_time, so that it does not decay when imports stop."""
    if user.weekly_km_source == "manual" or last_import_time is None:
        return user.weekly_km
    total_m = sum(
        run.record.distance_m
        for run in runs
        if not run.is_excluded
        and last_import_time - AVERAGE_PERIOD < run.record.started_at <= last_import_time
    )
    return min(MAX_WEEKLY_KM, total_m / 1000 / AVERAGE_WEEK_COUNT)
