from sqlalchemy import func, select, update

from twelveout.jobs.models import Job
from twelveout.jobs.service import run_job
from twelveout.tasks import JOB_TYPES


def list_jobs(runtime):
    with runtime.begin_transaction() as session:
        return session.scalars(select(Job).order_by(Job.name)).all()


def run_due_jobs(runtime, job_types=JOB_TYPES):
    """Run jobs in this thread, including those that they enqueue, until none is due."""
    while True:
        with runtime.begin_transaction() as session:
            job_id = session.scalar(select(Job.id).where(Job.run_at <= func.now()).limit(1))
        if job_id is None:
            return
        run_job(runtime, job_types, job_id)


def retry_jobs(runtime, job_types=JOB_TYPES):
    """Skip the backoff and run every job once more."""
    with runtime.begin_transaction() as session:
        session.execute(update(Job).values(run_at=func.now()))
    run_due_jobs(runtime, job_types)
