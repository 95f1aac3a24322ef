"""Everything that the Celery worker runs and the scheduler triggers."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from uuid import UUID

from celery import Celery
from celery.signals import setup_logging

from twelveout.account.deletion import CLEAN_UP_ACCOUNT, MAIL_DELETION_NOTICE
from twelveout.account.exports import BUILD_EXPORT, MAIL_EXPORT_LINK, delete_expired_exports
from twelveout.activity.tasks import (
    IMPORT_ACTIVITY,
    RECONCILE_ACTIVITIES,
    VERIFY_DEAUTHORIZATION,
    enqueue_due_reconciliations,
)
from twelveout.activity.tokens import REVOKE_ACTIVITY_TOKEN
from twelveout.auth.apple import REVOKE_APPLE_TOKEN
from twelveout.auth.service import delete_expired_credentials
from twelveout.billing.service import verify_due_subscriptions
from twelveout.jobs.service import requeue_jobs, run_job
from twelveout.runtime import RUN_JOB_TASK, Runtime

JOB_TYPES = {
    job_type.name: job_type
    for job_type in (
        BUILD_EXPORT,
        MAIL_EXPORT_LINK,
        CLEAN_UP_ACCOUNT,
        REVOKE_APPLE_TOKEN,
        MAIL_DELETION_NOTICE,
        IMPORT_ACTIVITY,
        RECONCILE_ACTIVITIES,
        VERIFY_DEAUTHORIZATION,
        REVOKE_ACTIVITY_TOKEN,
    )
}

PERIODIC_TASKS: dict[Callable[[Runtime], None], timedelta] = {
    requeue_jobs: timedelta(seconds=10),
    enqueue_due_reconciliations: timedelta(seconds=15),
    verify_due_subscriptions: timedelta(minutes=1),
    delete_expired_exports: timedelta(minutes=15),
    delete_expired_credentials: timedelta(hours=1),
}


def create_worker(runtime: Runtime) -> Celery:
    celery = runtime.celery
    setup_logging.connect(_keep_logging_configuration)

    @celery.task(name=RUN_JOB_TASK, shared=False)
    def run_job_task(job_id: str) -> None:
        run_job(runtime, JOB_TYPES, UUID(job_id))

    for function, interval in PERIODIC_TASKS.items():
        _add_periodic_task(celery, function.__name__, partial(function, runtime), interval)
    return celery


def _add_periodic_task(
    celery: Celery, name: str, function: Callable[[], None], interval: timedelta
) -> None:
    @celery.task(name=name, shared=False)
    def run_periodic_task() -> None:
        function()

    # With `expires`, a worker that was down does not run each missed repetition.
    interval_s = interval.total_seconds()
    celery.add_periodic_task(interval_s, run_periodic_task.s(), name=name, expires=interval_s)


def _keep_logging_configuration(**_: object) -> None:
    """Celery leaves logging to the entry point when its setup_logging signal has a receiver."""
