from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from celery.contrib.testing.worker import start_worker
from pydantic import SecretStr

from tests.activity.helpers import get_connection, list_live_activity_ids, list_live_runs
from tests.fakes.activity_provider import create_deauthorization_event
from tests.support.device import get_error
from tests.support.inspection import dump_tables, is_waiting_for_lock
from tests.support.jobs import list_jobs, run_due_jobs
from tests.support.waiting import wait_until
from twelveout.activity import imports
from twelveout.activity.provider import ProviderClient
from twelveout.jobs.service import run_job
from twelveout.tasks import JOB_TYPES


def send_handshake(client, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "15f7d1"}
    return client.get("/activity/webhook", params=query)


def test_handshake_echoes_the_challenge(runtime, client):
    response = send_handshake(client, runtime.settings.activity.verify_token.get_secret_value())

    assert response.json() == {"hub.challenge": "15f7d1"}


def test_handshake_with_a_wrong_token_is_refused(client):
    assert get_error(send_handshake(client, "wrong")) == (401, "unauthorized")


def test_event_is_stored_and_answered_without_a_request(runtime, linked_athlete, sent_requests):
    event = linked_athlete.create_event(linked_athlete.save_activity())

    response = linked_athlete.client.post("/activity/webhook", json=event | {"unknown": 1})

    assert (response.status_code, sent_requests) == (200, [])
    assert [job.name for job in list_jobs(runtime)] == ["import_activity"]


@pytest.mark.parametrize(
    "fields",
    [{"owner_id": 1}, {"subscription_id": 1}, {"object_type": "athlete"}, {"object_type": "route"}],
)
def test_unrelated_event_is_ignored(runtime, linked_athlete, fields):
    linked_athlete.post_event(linked_athlete.create_event(linked_athlete.save_activity()) | fields)

    assert list_jobs(runtime) == []


def test_events_of_one_athlete_are_limited(runtime, client, linked_athlete, monkeypatch):
    monkeypatch.setattr(runtime.settings.activity, "max_athlete_events_per_hour", 1)
    event = linked_athlete.create_event(linked_athlete.save_activity())
    linked_athlete.post_event(event)

    assert get_error(client.post("/activity/webhook", json=event)) == (429, "rate_limited")


def test_worker_imports_the_run_and_notifies_the_socket(device, linked_athlete, celery):
    activity = linked_athlete.save_activity()

    with (
        start_worker(celery, perform_ping_check=False),
        device.open_socket() as socket,
    ):
        linked_athlete.post_event(linked_athlete.create_event(activity))

        assert socket.receive_json() == {"type": "changed"}
        assert list_live_activity_ids(device) == {activity["id"]}


def test_same_event_three_times_gives_one_run_and_one_forecast(device, linked_athlete):
    event = linked_athlete.create_event(linked_athlete.save_activity())

    for _ in range(3):
        linked_athlete.deliver_event(event)

    assert (len(device.pull_records("run")), len(device.pull_records("forecast"))) == (1, 1)


def test_events_out_of_order_give_one_current_run(device, linked_athlete):
    activity = linked_athlete.save_activity(distance=12_000)

    linked_athlete.edit_activity(activity, distance=10_000)
    linked_athlete.deliver_event(linked_athlete.create_event(activity, "create"))

    assert [run["distanceM"] for run in device.pull_records("run")] == [10_000]


def test_event_that_arrives_while_redis_is_down_gives_one_run(
    runtime, device, linked_athlete, proxied_client, redis_proxy, celery
):
    linked_athlete.client = proxied_client
    redis_proxy.is_available = False
    linked_athlete.post_event(linked_athlete.create_event(linked_athlete.save_activity()))

    with start_worker(celery, perform_ping_check=False):
        celery.send_task(celery.conf.beat_schedule["requeue_jobs"]["task"])
        wait_until(lambda: not list_jobs(runtime))

    assert len(device.pull_records("run")) == 1


def test_event_is_stored_and_answered_while_redis_hangs(
    runtime, linked_athlete, proxied_client, redis_proxy
):
    event = linked_athlete.create_event(linked_athlete.save_activity())
    redis_proxy.is_hung = True

    response = proxied_client.post("/activity/webhook", json=event)

    assert response.status_code == 200
    assert [job.name for job in list_jobs(runtime)] == ["import_activity"]


def test_worker_exit_after_writing_the_run_gives_one_run(runtime, device, linked_athlete):
    def exit_process(*_, **__):
        raise SystemExit

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(imports, "record_import_forecast", exit_process)
        with pytest.raises(SystemExit):
            linked_athlete.log_activity()
    assert device.pull_records("run") == []

    run_due_jobs(runtime)

    assert (len(device.pull_records("run")), len(device.pull_records("forecast"))) == (1, 1)


@pytest.fixture
def delay_first_response(monkeypatch):
    """Return two events: the first activity was read, and its job may continue."""
    was_read, may_continue = Event(), Event()
    get_activity = ProviderClient.get_activity

    def get_activity_then_wait(*arguments):
        activity = get_activity(*arguments)
        if not was_read.is_set():
            was_read.set()
            may_continue.wait(timeout=60)
        return activity

    monkeypatch.setattr(ProviderClient, "get_activity", get_activity_then_wait)
    return was_read, may_continue


def test_slow_response_does_not_overwrite_a_newer_one(
    runtime, device, linked_athlete, delay_first_response
):
    was_read, may_continue = delay_first_response
    activity = linked_athlete.save_activity(distance=12_000)
    with ThreadPoolExecutor() as executor:
        executor.submit(linked_athlete.deliver_event, linked_athlete.create_event(activity))
        was_read.wait()
        [slow_job] = list_jobs(runtime)
        linked_athlete.post_event(
            linked_athlete.provider.save_activity(activity | {"distance": 9000})
        )
        [newer_job] = [job for job in list_jobs(runtime) if job.id != slow_job.id]
        newer_run = executor.submit(run_job, runtime, JOB_TYPES, newer_job.id)
        wait_until(lambda: newer_run.done() or is_waiting_for_lock(runtime))
        may_continue.set()

    assert [run["distanceM"] for run in list_live_runs(device)] == [9000]


def test_import_in_progress_is_dropped_by_a_disconnection(
    device, linked_athlete, delay_first_response
):
    was_read, may_continue = delay_first_response
    with ThreadPoolExecutor() as executor:
        logging = executor.submit(linked_athlete.log_activity)
        was_read.wait()
        device.request("DELETE", "/activity/connection").raise_for_status()
        may_continue.set()
        logging.result()

    assert (get_connection(device)["status"], device.pull_records("run")) == ("revoked", [])


def test_delete_event_for_an_existing_activity_deletes_nothing(device, linked_athlete):
    activity = linked_athlete.log_activity()

    linked_athlete.deliver_event(linked_athlete.create_event(activity, "delete"))

    assert list_live_activity_ids(device) == {activity["id"]}


def test_wrong_api_address_deletes_nothing(device, linked_athlete):
    activity = linked_athlete.log_activity()
    linked_athlete.provider.set_failure(404, "/api")

    linked_athlete.deliver_event(linked_athlete.create_event(activity, "update"))

    assert list_live_activity_ids(device) == {activity["id"]}


def test_deauthorization_removes_the_link_and_keeps_the_runs(runtime, device, linked_athlete):
    activity = linked_athlete.log_activity()

    linked_athlete.deliver_event(linked_athlete.provider.deauthorize_athlete(linked_athlete.id))

    assert get_connection(device)["status"] == "revoked"
    assert "activity_links" not in dump_tables(runtime)
    assert list_live_activity_ids(device) == {activity["id"]}


def test_unconfirmed_deauthorization_changes_nothing(device, linked_athlete):
    linked_athlete.provider.expire_access_token(linked_athlete.id)

    linked_athlete.deliver_event(create_deauthorization_event(linked_athlete.id))

    assert get_connection(device)["status"] == "connected"


def test_wrong_client_secret_does_not_confirm_a_deauthorization(
    runtime, linked_athlete, monkeypatch
):
    monkeypatch.setattr(runtime.settings.activity, "client_secret", SecretStr("wrong"))
    linked_athlete.provider.expire_access_token(linked_athlete.id)

    linked_athlete.deliver_event(create_deauthorization_event(linked_athlete.id))

    assert "activity_links" in dump_tables(runtime)
