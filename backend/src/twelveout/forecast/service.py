"""Derives an account's forecast from its stored records, and appends it to the history."""

from dataclasses import asdict
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from twelveout.clock import get_local_date
from twelveout.forecast.baseline import RECENT_PERIOD, choose_baseline, filter_preferred_runs
from twelveout.forecast.deduplication import DistinctRun, deduplicate_runs
from twelveout.forecast.prediction import compute_prediction
from twelveout.forecast.weekly_distance import (
    AVERAGE_PERIOD,
    find_last_import_time,
    resolve_weekly_km,
)
from twelveout.sync.models import ForecastRow, RunRow
from twelveout.sync.records import Baseline, Connection, Forecast, Run, RunOverride, User
from twelveout.sync.store import find_record, list_records, write_server_records

# Covers time zones, and copies of one run that their sources date differently.
DATE_MARGIN = timedelta(days=2)
# Absorbs the last-digit differences between the server's arithmetic and the phone's.
RESULT_TOLERANCE_S = 0.001


def record_import_forecast(
    session: Session, account_id: UUID, now: datetime, *, has_changed_runs: bool
) -> None:
    """Write a Forecast if a run changed, or if the result differs from the newest record's."""
    forecast = derive_forecast(session, account_id, now)
    if forecast and (has_changed_runs or not _matches_newest_record(session, account_id, forecast)):
        write_server_records(session, account_id, [forecast])


def derive_forecast(session: Session, account_id: UUID, now: datetime) -> Forecast | None:
    """Return None before onboarding has synced, or when no run can be a baseline."""
    user = find_record(session, account_id, User)
    if user is None:
        return None
    today = get_local_date(now, user.timezone)
    choice = find_record(session, account_id, Baseline)
    chosen_run_id = choice.run_id if choice else None
    last_import_time = find_last_import_time(list_records(session, account_id, Connection))

    runs = _load_distinct_runs(session, account_id, today, chosen_run_id, last_import_time)
    baseline = choose_baseline(runs, chosen_run_id, today)
    if baseline is None:
        return None
    weekly_km = resolve_weekly_km(user, runs, last_import_time)
    return Forecast(
        **asdict(compute_prediction(baseline.record, user.goal_distance, weekly_km)),
        id=str(uuid4()),
        baseline_run_id=baseline.record.id,
        distance=user.goal_distance,
        baseline_distance_m=baseline.record.distance_m,
        baseline_duration_s=baseline.record.duration_s,
        weekly_km=weekly_km,
        trigger="import",
        computed_at=now,
        updated_at=now,
    )


def _load_distinct_runs(
    session: Session,
    account_id: UUID,
    today: date,
    chosen_run_id: str | None,
    last_import_time: datetime | None,
) -> list[DistinctRun]:
    """Read only the runs that can affect the forecast: the whole history if none is recent."""
    start_dates = [today - RECENT_PERIOD]
    if last_import_time:
        start_dates.append((last_import_time - AVERAGE_PERIOD).date())
    if chosen_run_id:
        chosen_runs = list_records(session, account_id, Run, RunRow.id == chosen_run_id)
        start_dates += [run.local_date for run in chosen_runs]

    overrides = list_records(session, account_id, RunOverride)
    is_relevant = RunRow.local_date >= min(start_dates) - DATE_MARGIN
    runs = deduplicate_runs(list_records(session, account_id, Run, is_relevant), overrides)
    if filter_preferred_runs(runs, today):
        return runs
    return deduplicate_runs(list_records(session, account_id, Run), overrides)


def _matches_newest_record(session: Session, account_id: UUID, forecast: Forecast) -> bool:
    newest = session.scalar(
        select(ForecastRow)
        .where(ForecastRow.account_id == account_id)
        .order_by(ForecastRow.computed_at.desc(), ForecastRow.revision.desc())
        .limit(1)
    )
    return (
        newest is not None
        and newest.distance == forecast.distance
        and abs(newest.today_s - forecast.today_s) < RESULT_TOLERANCE_S
        and abs(newest.week12_s - forecast.week12_s) < RESULT_TOLERANCE_S
    )
