from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import httpx2
import pytest
from pydantic import HttpUrl

from tests.activity.helpers import (
    get_connection,
    list_live_activity_ids,
    reconcile_now,
    update_links,
)
from tests.fakes.activity_provider import DAILY_READ_LIMIT, SHORT_READ_LIMIT
from tests.support.factories import EARLIER, format_time_from_now
from tests.support.inspection import dump_tables
from tests.support.jobs import list_jobs, retry_jobs
from tests.support.network import find_free_port
from twelveout.activity import provider
from twelveout.activity.rate_limits import compute_reset_time, get_pause_key
from twelveout.activity.tasks import MAX_ATTEMPTS
from twelveout.activity.tokens import call_with_access_token


def count_token_requests(sent_requests):
    return sum(request.url.path.endswith("/token") for request in sent_requests)


def exhaust_attempts(runtime):
    for _ in range(MAX_ATTEMPTS - 1):
        retry_jobs(runtime)


def test_expired_token_is_refreshed_once(runtime, device, linked_athlete, sent_requests):
    update_links(runtime, access_token_expires_at=EARLIER)

    linked_athlete.log_activity(days_ago=1)
    linked_athlete.log_activity(days_ago=2)

    assert (len(list_live_activity_ids(device)), count_token_requests(sent_requests)) == (2, 1)


def test_token_rejected_before_its_expiry_is_refreshed(device, linked_athlete):
    linked_athlete.provider.expire_access_token(linked_athlete.id)

    activity = linked_athlete.log_activity()

    assert list_live_activity_ids(device) == {activity["id"]}


def test_rotated_token_survives_a_failed_attempt(runtime, device, linked_athlete):
    update_links(runtime, access_token_expires_at=EARLIER)
    linked_athlete.provider.set_failure(500, "/api")
    activity = linked_athlete.log_activity()

    linked_athlete.provider.set_failure(None)
    retry_jobs(runtime)

    assert list_live_activity_ids(device) == {activity["id"]}


def test_concurrent_callers_share_one_refresh(runtime, linked_athlete, sent_requests):
    update_links(runtime, access_token_expires_at=EARLIER)
    [link] = dump_tables(runtime)["activity_links"]

    with ThreadPoolExecutor() as executor:
        tokens = set(executor.map(lambda _: call_with_access_token(runtime, link, str), range(4)))

    assert tokens == {linked_athlete.provider.find_grant(linked_athlete.id)["access_token"]}
    assert count_token_requests(sent_requests) == 1


def test_refusal_sets_the_error_status_and_keeps_the_runs(device, linked_athlete):
    activity = linked_athlete.log_activity(days_ago=2)
    linked_athlete.provider.deauthorize_athlete(linked_athlete.id)

    linked_athlete.log_activity(days_ago=1)

    assert get_connection(device)["status"] == "error"
    assert list_live_activity_ids(device) == {activity["id"]}


def test_reconnecting_clears_the_error_and_imports_the_missed_run(device, linked_athlete):
    linked_athlete.provider.deauthorize_athlete(linked_athlete.id)
    activity = linked_athlete.log_activity()

    linked_athlete.connect(device)

    assert get_connection(device)["status"] == "connected"
    assert list_live_activity_ids(device) == {activity["id"]}


def test_first_failure_is_retried_without_an_error_status(runtime, device, linked_athlete):
    linked_athlete.provider.set_failure(503)

    linked_athlete.log_activity()

    assert [job.attempt_count for job in list_jobs(runtime)] == [1]
    assert get_connection(device)["status"] == "connected"


@pytest.mark.parametrize("status_code", [403, 500])
def test_lasting_failure_sets_the_error_status(runtime, device, linked_athlete, status_code):
    linked_athlete.provider.set_failure(status_code)

    linked_athlete.log_activity()
    exhaust_attempts(runtime)

    assert (get_connection(device)["status"], list_jobs(runtime)) == ("error", [])


def test_unreachable_service_sets_the_error_status(runtime, device, linked_athlete, monkeypatch):
    closed_url = HttpUrl(f"http://127.0.0.1:{find_free_port()}")
    monkeypatch.setattr(runtime.settings.activity, "api_url", closed_url)

    linked_athlete.log_activity()
    exhaust_attempts(runtime)

    assert get_connection(device)["status"] == "error"


def test_early_reconciliation_recovers_from_an_outage(runtime, device, linked_athlete):
    linked_athlete.provider.set_failure(503)
    activity = linked_athlete.log_activity()
    exhaust_attempts(runtime)
    [link] = dump_tables(runtime)["activity_links"]
    assert link.reconcile_at <= datetime.fromisoformat(format_time_from_now(minutes=15))

    linked_athlete.provider.set_failure(None)
    reconcile_now(runtime)

    assert get_connection(device)["status"] == "connected"
    assert list_live_activity_ids(device) == {activity["id"]}


@pytest.fixture
def provider_time(monkeypatch):
    """A future time for the client, so that no rate limit resets during the test."""
    monkeypatch.setattr(
        provider, "get_current_time", lambda: datetime(2100, 3, 3, 8, 7, tzinfo=UTC)
    )


@pytest.mark.usefixtures("provider_time")
@pytest.mark.parametrize(
    ("usage", "reset_time"),
    [
        ((SHORT_READ_LIMIT, 500), datetime(2100, 3, 3, 8, 15, tzinfo=UTC)),
        ((0, DAILY_READ_LIMIT), datetime(2100, 3, 4, tzinfo=UTC)),
    ],
)
def test_rate_limit_postpones_every_job_until_its_reset(
    runtime, linked_athlete, sent_requests, usage, reset_time
):
    linked_athlete.provider.set_read_usage(*usage)

    linked_athlete.log_activity(days_ago=1)
    linked_athlete.log_activity(days_ago=2)

    assert [(job.run_at, job.attempt_count) for job in list_jobs(runtime)] == [(reset_time, 0)] * 2
    assert len(sent_requests) == 1


@pytest.mark.usefixtures("provider_time")
def test_import_resumes_after_the_rate_limit(runtime, device, linked_athlete):
    linked_athlete.provider.set_read_usage(SHORT_READ_LIMIT, 500)
    activity = linked_athlete.log_activity()

    linked_athlete.provider.set_read_usage(0, 500)
    runtime.redis.delete(get_pause_key(runtime))
    retry_jobs(runtime)

    assert list_live_activity_ids(device) == {activity["id"]}


@pytest.mark.parametrize(
    "headers", [{}, {"X-RateLimit-Limit": "200,2000", "X-RateLimit-Usage": "unknown"}]
)
def test_rate_limit_without_usable_headers_resets_at_the_next_quarter_hour(headers):
    now = datetime(2027, 3, 3, 8, 45, tzinfo=UTC)

    assert compute_reset_time(httpx2.Headers(headers), now) == datetime(2027, 3, 3, 9, tzinfo=UTC)
