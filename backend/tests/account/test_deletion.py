import threading
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from celery.contrib.testing.worker import start_worker

from tests.support.athlete import start_authorization
from tests.support.device import get_error, sign_in
from tests.support.factories import create_one_of_each, create_receipt
from tests.support.inspection import dump_tables, is_waiting_for_lock, list_files
from tests.support.jobs import list_jobs, retry_jobs, run_due_jobs
from tests.support.waiting import wait_until
from twelveout.jobs.service import run_job
from twelveout.tasks import JOB_TYPES


@pytest.fixture
def device(client, runtime, mailbox, athlete):
    """An Apple account with every kind of data."""
    device = sign_in(client, "runner-a", "apple", "a@example.com")
    device.push(*create_one_of_each())
    device.submit_receipt(create_receipt()).raise_for_status()
    athlete.save_activity()
    athlete.connect(device)
    start_authorization(device)
    device.request_export()
    run_due_jobs(runtime)
    assert list_files(runtime, device.account_id)
    mailbox.clear()
    return device


def assert_only_tombstone_remains(runtime, device):
    tables = dump_tables(runtime)
    del tables["used_nonces"]  # Hashes of random values, linked to no account.
    assert tables == {"account_tombstones": [(UUID(device.account_id),)]}
    assert list_files(runtime, device.account_id) == []


def test_only_the_tombstone_remains(runtime, device):
    device.request_export()

    device.delete_account()
    run_due_jobs(runtime)

    assert_only_tombstone_remains(runtime, device)


def test_device_that_was_offline_learns_of_the_deletion(client, device):
    offline_device = sign_in(client, "runner-a", "apple")

    device.delete_account()

    response = offline_device.request("POST", "/sync", json={"changes": create_one_of_each()})
    assert get_error(response) == (401, "account_deleted")


def test_signing_in_again_starts_an_empty_account(client, device):
    device.delete_account()

    new_device = sign_in(client, "runner-a", "apple")

    assert new_device.account_id != device.account_id
    assert new_device.pull()["changes"] == []


def test_apple_token_is_revoked(runtime, device):
    [account] = dump_tables(runtime)["accounts"]

    device.delete_account()
    run_due_jobs(runtime)

    refresh_token = runtime.cipher.decrypt_token(account.encrypted_apple_token)
    assert refresh_token in runtime.identity_provider.revoked_tokens


def test_activity_token_is_revoked_after_an_outage(runtime, device, athlete):
    athlete.provider.set_failure(503)
    device.delete_account()
    run_due_jobs(runtime)

    athlete.provider.set_failure(None)
    retry_jobs(runtime)

    assert athlete.provider.find_grant(athlete.id) is None


def test_pending_activity_event_leaves_nothing(runtime, device, athlete):
    athlete.post_event(athlete.create_event(athlete.save_activity(days_ago=2)))

    device.delete_account()
    run_due_jobs(runtime)

    assert_only_tombstone_remains(runtime, device)


def test_confirmation_is_mailed_once_despite_a_storage_outage(
    runtime, device, mailbox, simulate_storage_outage
):
    with simulate_storage_outage():
        device.delete_account()
        run_due_jobs(runtime)
    retry_jobs(runtime)

    assert [(message["To"], message["Subject"]) for message in mailbox] == [
        ("a@example.com", "Your Twelve Out account has been deleted")
    ]


def test_clean_up_finishes_after_mail_and_storage_outages(
    runtime, device, simulate_mail_outage, simulate_storage_outage
):
    with simulate_mail_outage(), simulate_storage_outage():
        device.delete_account()
        run_due_jobs(runtime)
    assert [job.name for job in list_jobs(runtime)] == ["clean_up_account", "mail_deletion_notice"]

    retry_jobs(runtime)

    assert_only_tombstone_remains(runtime, device)


def test_worker_finishes_a_clean_up_whose_task_was_lost(
    runtime, device, proxied_client, redis_proxy, celery
):
    device.client = proxied_client
    redis_proxy.is_available = False
    device.delete_account()

    with start_worker(celery, perform_ping_check=False):
        celery.send_task(celery.conf.beat_schedule["requeue_jobs"]["task"])
        wait_until(lambda: not list_jobs(runtime))

    assert_only_tombstone_remains(runtime, device)


def test_export_uploaded_during_the_deletion_is_removed(runtime, device, monkeypatch):
    upload_started, upload_allowed = threading.Event(), threading.Event()
    upload_file = runtime.storage.upload_file

    def upload_when_allowed(*arguments):
        upload_started.set()
        upload_allowed.wait(timeout=60)
        upload_file(*arguments)

    monkeypatch.setattr(runtime.storage, "upload_file", upload_when_allowed)
    device.request_export()
    with ThreadPoolExecutor() as executor:
        executor.submit(run_due_jobs, runtime)
        upload_started.wait()
        device.delete_account()
        [clean_up] = [job for job in list_jobs(runtime) if job.name == "clean_up_account"]
        clean_up_run = executor.submit(run_job, runtime, JOB_TYPES, clean_up.id)
        wait_until(lambda: clean_up_run.done() or is_waiting_for_lock(runtime))
        upload_allowed.set()
    run_due_jobs(runtime)

    assert_only_tombstone_remains(runtime, device)
