"""Makes an account's runs equal to what the service's API returns now."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from twelveout.activity.conversion import convert_activity, create_run_id, is_running_activity
from twelveout.activity.links import lock_link_account, write_connection
from twelveout.activity.models import ActivityLink, ActivityOrigin
from twelveout.activity.provider import ActivityMalformedError, ProviderClient
from twelveout.activity.tokens import call_with_access_token
from twelveout.clock import get_current_time
from twelveout.forecast.baseline import RECENT_PERIOD
from twelveout.forecast.service import record_import_forecast
from twelveout.runtime import Runtime
from twelveout.sync.models import RunRow
from twelveout.sync.records import Run
from twelveout.sync.store import list_records, write_server_records

# The extra day covers the whole of the oldest recent day, in any time zone.
IMPORT_PERIOD = RECENT_PERIOD + timedelta(days=1)


def import_activity(
    runtime: Runtime, session: Session, link: ActivityLink, activity_id: int
) -> None:
    """Create, update or delete one run. Events may repeat or arrive in any order."""
    provider = ProviderClient(runtime)
    try:
        activity = call_with_access_token(
            runtime, link, lambda access_token: provider.get_activity(access_token, activity_id)
        )
    except ActivityMalformedError:
        return
    # The API may also return another athlete's public activity.
    if activity and activity.athlete.id != link.athlete_id:
        return
    if not lock_link_account(session, link):
        return

    now = get_current_time()
    is_same_run = RunRow.id == create_run_id(activity_id)
    list_runs = _list_athlete_runs if activity else _list_readable_runs
    stored_runs = list_runs(session, link, is_same_run)
    run = convert_activity(activity, now) if activity else None
    if run is None:
        deletion = {"deleted_at": now, "updated_at": now}
        runs = [
            stored_run.model_copy(update=deletion).erase_if_deleted() for stored_run in stored_runs
        ]
    else:
        runs = [run] if stored_runs or run.started_at > now - IMPORT_PERIOD else []
    _save_runs(session, link, runs, now)


def import_recent_activities(runtime: Runtime, session: Session, link: ActivityLink) -> list[int]:
    """Import the recent runs, and any since the last reconciliation if that was earlier.

    Returns the activity ids of stored runs that were not imported again. They may be deleted, but
    absence from a paged list does not prove it.
    """
    provider = ProviderClient(runtime)
    start_time = get_current_time() - IMPORT_PERIOD
    after = min(start_time, link.reconciled_at or start_time)
    activities = call_with_access_token(
        runtime, link, lambda access_token: provider.list_activities(access_token, after)
    )
    if not lock_link_account(session, link):
        return []

    now = get_current_time()
    runs = [run for activity in activities if (run := convert_activity(activity, now))]
    _save_runs(session, link, runs, now)
    link.reconciled_at = now
    link.run_count = len(runs)
    link.skipped_count = sum(map(is_running_activity, activities)) - len(runs)

    is_absent = RunRow.id.not_in([run.id for run in runs])
    absent_runs = _list_readable_runs(session, link, RunRow.started_at > after, is_absent)
    return [int(run.external_id) for run in absent_runs if run.external_id]


def _list_athlete_runs(
    session: Session, link: ActivityLink, *conditions: ColumnElement[bool]
) -> list[Run]:
    """Return the runs that came from link's athlete and are not deleted."""
    athlete_run_ids = select(ActivityOrigin.run_id).where(
        ActivityOrigin.account_id == link.account_id, ActivityOrigin.athlete_id == link.athlete_id
    )
    is_live = RunRow.deleted_at.is_(None)
    return list_records(
        session, link.account_id, Run, RunRow.id.in_(athlete_run_ids), is_live, *conditions
    )


def _list_readable_runs(
    session: Session, link: ActivityLink, *conditions: ColumnElement[bool]
) -> list[Run]:
    """Like _list_athlete_runs, without the runs whose 404 may be due to link's narrower scope."""
    if link.has_private_scope:
        return _list_athlete_runs(session, link, *conditions)
    public_run_ids = select(ActivityOrigin.run_id).where(
        ActivityOrigin.account_id == link.account_id, ~ActivityOrigin.may_be_private
    )
    return _list_athlete_runs(session, link, RunRow.id.in_(public_run_ids), *conditions)


def _save_origins(session: Session, link: ActivityLink, runs: Sequence[Run]) -> None:
    scope_values = {"may_be_private": link.has_private_scope}
    link_values = {"account_id": link.account_id, "athlete_id": link.athlete_id} | scope_values
    statement = insert(ActivityOrigin).on_conflict_do_update(
        index_elements=[ActivityOrigin.account_id, ActivityOrigin.run_id],
        set_=scope_values,
        where=ActivityOrigin.may_be_private != link.has_private_scope,
    )
    session.execute(statement, [link_values | {"run_id": run.id} for run in runs])


def _save_runs(session: Session, link: ActivityLink, runs: Sequence[Run], now: datetime) -> None:
    has_changed_runs = bool(write_server_records(session, link.account_id, runs))
    has_returned_run = any(run.deleted_at is None for run in runs)
    write_connection(session, link.account_id, "connected", now if has_returned_run else None)
    if runs:
        _save_origins(session, link, runs)
        record_import_forecast(session, link.account_id, now, has_changed_runs=has_changed_runs)
