import json

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.device import get_error
from tests.support.factories import (
    ERASED_RUN_FIELDS,
    LATER,
    create_connection,
    create_entitlement,
    create_forecast,
    create_imported_run,
    create_one_of_each,
    create_run,
    create_user,
    edit_change,
    format_time_from_now,
)

APPLIED = {"status": "applied"}


def test_every_record_type_reaches_a_second_device_unchanged(device, second_device):
    changes = create_one_of_each()

    assert device.push(*changes) == [APPLIED] * len(changes)
    assert second_device.pull()["changes"] == changes


def test_push_repeated_after_a_lost_response_changes_nothing(device):
    changes = create_one_of_each()
    device.push(*changes)
    first_page = device.pull()

    assert device.push(*changes) == [APPLIED] * len(changes)
    assert device.pull() == first_page


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_newer_offline_edit_wins_in_either_order(device, second_device, order):
    older = create_run()
    newer = edit_change(older, durationS=2900, updatedAt=LATER)
    edits = [older, newer]

    device.push(edits[order[0]])
    second_device.push(edits[order[1]])

    assert device.pull()["changes"] == [newer]


def test_stored_record_wins_a_tie_and_is_returned(device):
    run = create_run()
    device.push(run)

    assert device.push(edit_change(run, kind="easy")) == [{"status": "superseded", "change": run}]


def test_older_edit_does_not_restore_a_deleted_run(device):
    run = create_run()
    deleted = edit_change(run, deletedAt=LATER, updatedAt=LATER)
    device.push(deleted)

    expected = edit_change(deleted, **ERASED_RUN_FIELDS)
    assert device.push(run) == [{"status": "superseded", "change": expected}]


@pytest.mark.parametrize("days", [1, -1])
def test_updated_at_from_a_wrong_clock_is_stored_unaltered(device, days):
    run = create_run(updatedAt=format_time_from_now(days=days))

    device.push(run)

    assert device.pull()["changes"] == [run]


def test_edit_one_millisecond_newer_wins(device):
    run = create_run(updatedAt="2100-01-01T00:00:00.000Z")
    device.push(run)

    assert device.push(edit_change(run, updatedAt="2100-01-01T00:00:00.001Z")) == [APPLIED]


def test_computed_at_from_a_fast_clock_is_capped(device):
    tomorrow = format_time_from_now(days=1)
    device.push(create_forecast(computedAt=tomorrow, updatedAt=tomorrow))

    [forecast] = device.pull_records("forecast")
    assert forecast["computedAt"] <= format_time_from_now()
    assert forecast["updatedAt"] == tomorrow


def test_forecast_is_never_replaced(device):
    forecast = create_forecast()
    device.push(forecast)

    results = device.push(edit_change(forecast, todayS=1, updatedAt=LATER))

    assert results == [{"status": "superseded", "change": forecast}]


def test_newest_of_several_versions_in_one_batch_wins(device):
    run = create_run()
    newer = edit_change(run, kind="hard", updatedAt=LATER)

    results = device.push(run, newer, run)

    assert [result["status"] for result in results] == ["applied", "applied", "superseded"]
    assert device.pull()["changes"] == [newer]


def test_timestamps_are_returned_in_utc_with_milliseconds(device):
    device.push(create_run(startedAt="2025-03-03T00:05:00.123999+05:30"))

    assert device.pull_records("run")[0]["startedAt"] == "2025-03-02T18:35:00.123Z"


@pytest.mark.parametrize(
    "change",
    [
        create_imported_run("health", "short", distanceM=800),
        create_imported_run("health", "ultra", distanceM=330_000, durationS=400_000),
        create_run(startedAt="1999-01-01T00:00:00.000Z", localDate="1999-01-01"),
        create_forecast(weeklyKm=300),
        create_user(timezone="Asia/Calcutta"),
        create_user(timezone="GMT+05:30"),
        create_user(timezone="Etc/Unknown"),
    ],
)
def test_limits_of_the_forms_do_not_apply(device, change):
    assert device.push(change) == [APPLIED]


@pytest.mark.parametrize(
    "invalid_change",
    [
        None,
        {"type": "unknown", "record": {}},
        {"type": "\ud800", "record": {}},
        {"type": "run"},
        create_run(distanceM=0),
        create_run(distanceM=float("nan")),
        create_run(durationS=10**400),
        create_run(id="nul\0"),
        create_run(id="\ud800"),
        create_run(id="health:1"),
        create_run(source="health", externalId="1"),
        create_run(startedAt="0001-01-01T00:00:00+14:00"),
        create_run(updatedAt="2025-03-03T08:00:00"),
        create_forecast(weekly=[3000]),
        create_user(weeklyKm=251),
    ],
)
def test_invalid_record_blocks_no_other(device, invalid_change):
    before, after = create_run(), create_run()
    body = json.dumps({"changes": [before, invalid_change, after]})

    results = device.request("POST", "/sync", content=body).json()["results"]

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert device.pull()["changes"] == [before, after]


def test_rejection_names_the_field(device):
    [result] = device.push(create_run(distanceM=-1))

    assert "distanceM" in result["reason"]


@pytest.mark.parametrize(
    "change",
    [
        create_entitlement(),
        create_connection(kind="activity"),
        create_imported_run("activity", "1"),
        create_run(id="activity:1"),
        create_run(id="activity:1", source="health", externalId="1"),
    ],
)
def test_server_owned_record_is_rejected(device, change):
    assert device.push(change)[0]["status"] == "rejected"
    assert device.pull()["changes"] == []


def test_failed_commit_is_not_answered_200(device, runtime):
    def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    event.listen(runtime.session_factory, "before_commit", fail_commit)
    try:
        response = device.request("POST", "/sync", json={"changes": [create_run()]})
    finally:
        event.remove(runtime.session_factory, "before_commit", fail_commit)

    assert get_error(response) == (503, "service_unavailable")
    assert device.pull()["changes"] == []


def test_batch_over_the_limit_is_refused(device):
    response = device.request("POST", "/sync", json={"changes": [create_run()] * 1001})

    assert get_error(response) == (422, "invalid_request")


def test_body_over_the_limit_is_refused(device):
    assert device.request("POST", "/sync", content=" " * 3_000_000).status_code == 413


def test_batch_of_only_new_records_is_refused_by_a_full_account(device, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "max_records_per_account", 1)
    device.push(create_run())

    response = device.request("POST", "/sync", json={"changes": [create_run()]})

    assert get_error(response) == (422, "record_limit_exceeded")


def test_full_account_rejects_only_the_new_records(device, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "max_records_per_account", 2)
    run = create_run()
    device.push(run)
    last_run, edited_run = create_run(), edit_change(run, updatedAt=LATER)

    results = device.push(last_run, create_run(), edited_run)

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]
    assert device.pull()["changes"] == [last_run, edited_run]
