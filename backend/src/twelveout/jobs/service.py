"""Durable jobs: the row is the source of truth, and a Celery task only carries its id."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import structlog
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from twelveout.jobs.models import Job
from twelveout.outbox import get_outbox
from twelveout.runtime import Runtime

logger = structlog.get_logger()

FIRST_RETRY_DELAY_S = 5
MAX_RETRY_DELAY_S = 3600
REQUEUE_BATCH_SIZE = 1000


class JobPostponedError(Exception):
    """Makes a job run again at run_at, without counting an attempt."""

    def __init__(self, run_at: datetime) -> None:
        super().__init__(f"The job is postponed until {run_at}.")
        self.run_at = run_at


@dataclass(frozen=True)
class JobType:
    """Both callbacks take (runtime, session, **arguments). `run` must be safe to repeat."""

    name: str  # Stored in job rows, so it must not change.
    run: Callable[..., None]
    max_attempts: int | None = None  # None retries until the job succeeds.
    on_failure: Callable[..., None] | None = None  # Called after the last attempt.


def enqueue_job(
    session: Session, job_type: JobType, arguments: dict[str, Any], account_id: UUID | None = None
) -> None:
    """Add a job to the transaction. It is cancelled if account_id is given and gets deleted."""
    job = Job(id=uuid4(), name=job_type.name, arguments=arguments, account_id=account_id)
    session.add(job)
    get_outbox(session).job_ids.append(job.id)


def cancel_jobs(session: Session, account_id: UUID) -> None:
    """Delete the jobs of account_id, waiting for any that is running."""
    session.execute(delete(Job).where(Job.account_id == account_id))


def run_job(runtime: Runtime, job_types: Mapping[str, JobType], job_id: UUID) -> None:
    """Run the job unless it is finished, running elsewhere, or waiting for a retry."""
    with runtime.begin_transaction() as session:
        job = session.scalar(
            select(Job)
            .where(Job.id == job_id, Job.run_at <= func.now())
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return
        job_type = job_types[job.name]
        try:
            with session.begin_nested():
                job_type.run(runtime, session, **job.arguments)
        except JobPostponedError as error:
            logger.warning("job_postponed", job=job.name, run_at=error.run_at.isoformat())
            job.run_at = error.run_at
        except Exception:
            logger.exception("job_failed", job=job.name, attempt=job.attempt_count + 1)
            _record_failure(runtime, session, job_type, job)
        else:
            session.delete(job)


def _record_failure(runtime: Runtime, session: Session, job_type: JobType, job: Job) -> None:
    delay_s = min(FIRST_RETRY_DELAY_S * 2**job.attempt_count, MAX_RETRY_DELAY_S)
    job.attempt_count += 1
    if job_type.max_attempts is None or job.attempt_count < job_type.max_attempts:
        job.run_at = func.clock_timestamp() + timedelta(seconds=delay_s)
        return
    if job_type.on_failure:
        job_type.on_failure(runtime, session, **job.arguments)
    session.delete(job)


def requeue_jobs(runtime: Runtime) -> None:
    """Send a task for each job that is due: a retry, or one whose task was lost."""
    with runtime.begin_transaction() as session:
        due_job_ids = session.scalars(
            select(Job.id)
            .where(Job.run_at <= func.now())
            .order_by(Job.run_at)
            .limit(REQUEUE_BATCH_SIZE)
        )
        get_outbox(session).job_ids.extend(due_job_ids)
