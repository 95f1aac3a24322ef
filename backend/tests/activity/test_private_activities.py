import pytest

from tests.activity.helpers import list_live_activity_ids, reconcile_now

PUBLIC_SCOPE = "read,activity:read"


@pytest.fixture
def private_activity(linked_athlete):
    return linked_athlete.log_activity(private=True)


def test_public_scope_imports_no_private_run(device, athlete):
    athlete.save_activity(private=True)

    athlete.connect(device, PUBLIC_SCOPE)

    assert device.pull_records("run") == []


def test_reconnecting_with_the_public_scope_keeps_private_runs(device, athlete, private_activity):
    athlete.connect(device, PUBLIC_SCOPE)

    assert list_live_activity_ids(device) == {private_activity["id"]}


def test_event_for_a_run_that_the_scope_hides_keeps_it(device, athlete, private_activity):
    athlete.connect(device, PUBLIC_SCOPE)

    athlete.deliver_event(athlete.create_event(private_activity, "delete"))

    assert list_live_activity_ids(device) == {private_activity["id"]}


def test_reconciliation_does_not_request_a_run_that_the_scope_hides(
    runtime, device, athlete, private_activity, sent_requests
):
    athlete.connect(device, PUBLIC_SCOPE)

    reconcile_now(runtime)

    assert not any(str(private_activity["id"]) in request.url.path for request in sent_requests)


def test_deletion_of_a_public_run_is_followed_with_the_public_scope(device, linked_athlete):
    activity = linked_athlete.log_activity()
    linked_athlete.connect(device, PUBLIC_SCOPE)

    linked_athlete.delete_activity(activity)

    assert list_live_activity_ids(device) == set()


def test_deletion_of_a_private_run_is_followed_with_the_private_scope(
    device, athlete, private_activity
):
    athlete.delete_activity(private_activity)

    assert list_live_activity_ids(device) == set()
