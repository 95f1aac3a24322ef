"""Account B (other_device) cannot read, overwrite or delete anything of account A (device)."""

from uuid import UUID, uuid4

import pytest

from tests.support.athlete import post_connection, start_authorization
from tests.support.device import get_error
from tests.support.factories import (
    LATER,
    create_one_of_each,
    create_receipt,
    create_run,
    edit_change,
)
from tests.support.inspection import list_files
from tests.support.jobs import run_due_jobs
from twelveout.app import define_api

PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in define_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if "security" in operation
]


@pytest.fixture
def changes(device):
    changes = create_one_of_each()
    device.push(*changes)
    return changes


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_requires_a_session(client, method, path):
    response = client.request(method, path.format(id=uuid4()))

    assert get_error(response) == (401, "unauthorized")


def test_pull_returns_only_own_records(changes, other_device):
    own_changes = create_one_of_each()
    other_device.push(*own_changes)

    assert other_device.pull()["changes"] == own_changes


def test_push_with_foreign_ids_overwrites_nothing(changes, device, other_device):
    fields = {"updatedAt": LATER, "deletedAt": LATER, "accountId": device.account_id}

    other_device.push(*(edit_change(change, **fields) for change in changes))

    assert device.pull()["changes"] == changes


def test_push_with_foreign_ids_reveals_nothing(changes, other_device):
    older_changes = [edit_change(change, updatedAt="2020-01-01T00:00:00Z") for change in changes]

    assert other_device.push(*older_changes) == [{"status": "applied"}] * len(changes)


def test_foreign_export_is_not_found(device, other_device):
    export_id = device.request_export()["id"]

    assert get_error(other_device.get_export(export_id)) == (404, "not_found")


@pytest.mark.usefixtures("mailbox")
def test_deletion_leaves_other_accounts_intact(changes, runtime, device, other_device):
    device.request_export()
    run_due_jobs(runtime)

    other_device.delete_account()
    run_due_jobs(runtime)

    assert device.pull()["changes"] == changes
    assert len(list_files(runtime, device.account_id)) == 1


def test_change_notifies_no_other_account(client, device, other_device):
    subscriber = client.app.state.subscriber
    with (
        subscriber.watch_account(UUID(other_device.account_id)) as other_account_changed,
        device.open_socket() as socket,
    ):
        device.push(create_run())
        socket.receive_json()

        assert not other_account_changed.is_set()


@pytest.fixture
def grant_pro(device, other_device):
    device.submit_receipt(create_receipt(originalTransactionId="a"))
    other_device.submit_receipt(create_receipt(originalTransactionId="b"))


@pytest.mark.usefixtures("grant_pro")
def test_foreign_authorization_url_links_no_athlete(device, other_device, athlete):
    start_authorization(device)
    callback = athlete.approve(start_authorization(other_device))

    response = post_connection(device, callback)

    assert get_error(response) == (422, "authorization_invalid")
    assert device.pull_records("connection") == other_device.pull_records("connection") == []


@pytest.mark.usefixtures("grant_pro")
def test_event_with_a_foreign_activity_imports_nothing(
    device, other_device, athlete, other_athlete
):
    athlete.connect(device)
    other_athlete.connect(other_device)

    other_athlete.deliver_event(other_athlete.create_event(athlete.save_activity()))

    assert device.pull_records("run") == other_device.pull_records("run") == []


@pytest.mark.usefixtures("grant_pro")
def test_foreign_link_can_be_neither_read_nor_removed(device, other_device, athlete):
    athlete.save_activity(days_ago=2)
    athlete.connect(device)

    summary_response = other_device.request("GET", "/activity/summary")
    other_device.request("DELETE", "/activity/connection").raise_for_status()
    athlete.log_activity()

    assert summary_response.json()["runCount"] == 0
    assert (len(device.pull_records("run")), other_device.pull_records("run")) == (2, [])
