from datetime import timedelta

import pytest

from tests.support.inspection import dump_tables
from tests.support.jobs import list_jobs, retry_jobs, run_due_jobs
from twelveout.account.models import AccountTombstone
from twelveout.clock import get_current_time
from twelveout.jobs.service import JobPostponedError, JobType, enqueue_job, run_job


@pytest.fixture
def enqueue_test_job(runtime):
    """Return a function that enqueues a job and returns (job_types, job_id)."""

    def enqueue_function(run, **options):
        job_type = JobType("test_job", run, **options)
        with runtime.begin_transaction() as session:
            enqueue_job(session, job_type, {"value": 7})
        return {job_type.name: job_type}, list_jobs(runtime)[0].id

    return enqueue_function


def raise_error(_runtime, _session, value):
    raise ConnectionError(value)


def test_duplicate_task_runs_the_job_once(runtime, enqueue_test_job):
    values = []
    job_types, job_id = enqueue_test_job(lambda _runtime, _session, value: values.append(value))

    run_job(runtime, job_types, job_id)
    run_job(runtime, job_types, job_id)

    assert values == [7]


def test_running_job_is_skipped_by_another_worker(runtime, enqueue_test_job):
    values = []

    def run_again(_runtime, _session, value):
        values.append(value)
        run_job(runtime, job_types, job_id)

    job_types, job_id = enqueue_test_job(run_again)
    run_job(runtime, job_types, job_id)

    assert values == [7]


def test_failed_job_waits_for_its_backoff(runtime, enqueue_test_job):
    job_types, job_id = enqueue_test_job(raise_error)

    run_job(runtime, job_types, job_id)
    run_job(runtime, job_types, job_id)

    assert [job.attempt_count for job in list_jobs(runtime)] == [1]


def test_writes_of_a_failed_attempt_are_rolled_back(runtime, enqueue_test_job):
    def write_then_fail(_runtime, session, value):
        session.add(AccountTombstone(id=job_id))
        session.flush()
        raise ConnectionError(value)

    job_types, job_id = enqueue_test_job(write_then_fail)
    run_due_jobs(runtime, job_types)

    assert list(dump_tables(runtime)) == ["jobs"]


def test_job_is_dropped_after_its_last_attempt(runtime, enqueue_test_job):
    job_types, _ = enqueue_test_job(raise_error, max_attempts=2)

    run_due_jobs(runtime, job_types)
    retry_jobs(runtime, job_types)

    assert list_jobs(runtime) == []


def test_job_of_a_terminated_worker_stays_due(runtime, enqueue_test_job):
    def terminate_worker(_runtime, _session, value):
        raise SystemExit(value)

    job_types, job_id = enqueue_test_job(terminate_worker)
    with pytest.raises(SystemExit):
        run_job(runtime, job_types, job_id)

    assert [job.attempt_count for job in list_jobs(runtime)] == [0]


def test_postponed_job_keeps_its_attempts(runtime, enqueue_test_job):
    run_at = get_current_time() + timedelta(hours=1)

    def postpone_job(_runtime, _session, value):
        raise JobPostponedError(run_at)

    job_types, job_id = enqueue_test_job(postpone_job, max_attempts=1)
    run_job(runtime, job_types, job_id)

    assert [(job.run_at, job.attempt_count) for job in list_jobs(runtime)] == [(run_at, 0)]
