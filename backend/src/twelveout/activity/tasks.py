"""The jobs that read from the activity service, and what starts them."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from twelveout.activity.imports import import_activity, import_recent_activities
from twelveout.activity.links import find_link, lock_link_account, remove_link, write_connection
from twelveout.activity.models import ActivityLink
from twelveout.activity.payloads import WebhookEvent
from twelveout.activity.provider import AccessDeniedError, ProviderClient, get_activity_settings
from twelveout.activity.tokens import call_with_access_token
from twelveout.billing.access import has_pro, select_pro_account_ids
from twelveout.clock import get_current_time
from twelveout.database import acquire_advisory_lock
from twelveout.jobs.service import JobType, enqueue_job
from twelveout.runtime import Runtime

# About two and a half minutes of retries, after which the status becomes `error`.
MAX_ATTEMPTS = 6
OUTAGE_RECONCILE_DELAY = timedelta(minutes=15)
RECONCILE_BATCH_SIZE = 100


def enqueue_event(runtime: Runtime, session: Session, event: WebhookEvent) -> None:
    """Ignores an event of another subscription, or of an athlete that is not linked."""
    if event.subscription_id != get_activity_settings(runtime).subscription_id:
        return
    link = find_link(session, ActivityLink.athlete_id == event.owner_id)
    if link and event.is_deauthorization:
        _enqueue_link_job(session, VERIFY_DEAUTHORIZATION, link)
    elif link and event.object_type == "activity":
        _enqueue_link_job(session, IMPORT_ACTIVITY, link, activity_id=event.object_id)


def enqueue_reconciliation(runtime: Runtime, session: Session, link: ActivityLink) -> None:
    interval = timedelta(hours=get_activity_settings(runtime).reconcile_hours)
    link.reconcile_at = get_current_time() + interval
    _enqueue_link_job(session, RECONCILE_ACTIVITIES, link)


def enqueue_due_reconciliations(runtime: Runtime) -> None:
    """A link stays due while Pro has lapsed, so a renewal backfills the gap."""
    if runtime.settings.activity is None:
        return
    with runtime.begin_transaction() as session:
        due_links = session.scalars(
            select(ActivityLink)
            .where(
                ActivityLink.reconcile_at <= get_current_time(),
                ActivityLink.account_id.in_(select_pro_account_ids()),
            )
            .order_by(ActivityLink.reconcile_at)
            .limit(RECONCILE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for link in due_links.all():
            enqueue_reconciliation(runtime, session, link)


def _enqueue_link_job(
    session: Session, job_type: JobType, link: ActivityLink, **arguments: int
) -> None:
    enqueue_job(session, job_type, {"link_id": str(link.id), **arguments}, link.account_id)


def _load_link_exclusively(session: Session, link_id: str) -> ActivityLink | None:
    """Serialise a link's jobs, so that an older response never overwrites a newer one."""
    acquire_advisory_lock(session, f"activity-link:{link_id}")
    return find_link(session, ActivityLink.id == UUID(link_id))


def _run_import(
    import_runs: Callable[..., None],
    runtime: Runtime,
    session: Session,
    link_id: str,
    **arguments: Any,
) -> None:
    """Call import_runs(runtime, session, link, **arguments) if the account may import."""
    link = _load_link_exclusively(session, link_id)
    if link is None:
        return
    if not has_pro(session, link.account_id):
        if lock_link_account(session, link):
            link.reconcile_at = get_current_time()
        return
    try:
        import_runs(runtime, session, link, **arguments)
    except AccessDeniedError:
        if lock_link_account(session, link):
            write_connection(session, link.account_id, "error")


def _reconcile_activities(runtime: Runtime, session: Session, link: ActivityLink) -> None:
    for absent_activity_id in import_recent_activities(runtime, session, link):
        _enqueue_link_job(session, IMPORT_ACTIVITY, link, activity_id=absent_activity_id)


def _verify_deauthorization(runtime: Runtime, session: Session, link_id: str) -> None:
    link = _load_link_exclusively(session, link_id)
    if link is None:
        return
    try:
        call_with_access_token(runtime, link, ProviderClient(runtime).verify_access)
    except AccessDeniedError:
        if lock_link_account(session, link):
            remove_link(session, link.account_id)
            write_connection(session, link.account_id, "revoked")


def _record_outage(_: Runtime, session: Session, link_id: str, **_arguments: Any) -> None:
    """Leave the job's work to an early reconciliation, whose success clears the status."""
    link = find_link(session, ActivityLink.id == UUID(link_id))
    if link and lock_link_account(session, link):
        link.reconcile_at = get_current_time() + OUTAGE_RECONCILE_DELAY
        write_connection(session, link.account_id, "error")


_define_job = partial(JobType, max_attempts=MAX_ATTEMPTS, on_failure=_record_outage)

IMPORT_ACTIVITY = _define_job("import_activity", partial(_run_import, import_activity))
RECONCILE_ACTIVITIES = _define_job(
    "reconcile_activities", partial(_run_import, _reconcile_activities)
)
VERIFY_DEAUTHORIZATION = _define_job("verify_deauthorization", _verify_deauthorization)
