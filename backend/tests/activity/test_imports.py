from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.activity.helpers import (
    expire_pro,
    get_connection,
    list_live_activity_ids,
    list_live_runs,
    reconcile_now,
    run_due_reconciliations,
    update_links,
)
from tests.support.factories import (
    ERASED_RUN_FIELDS,
    create_receipt,
    create_run_override,
    format_time_from_now,
)
from tests.support.jobs import list_jobs
from twelveout.clock import get_current_time


def test_run_keeps_every_digit_of_its_activity_id(device, linked_athlete):
    linked_athlete.log_activity(id=9_007_199_254_740_993)

    [run] = list_live_runs(device)
    assert (run["id"], run["source"]) == ("activity:9007199254740993", "activity")


def test_duration_is_the_elapsed_time(device, linked_athlete):
    linked_athlete.log_activity(moving_time=45 * 60, elapsed_time=50 * 60)

    assert [run["durationS"] for run in list_live_runs(device)] == [50 * 60]


def test_run_at_six_on_monday_in_brisbane_is_dated_monday(device, linked_athlete):
    now = get_current_time().astimezone(ZoneInfo("Australia/Brisbane"))
    monday = (now - timedelta(days=now.weekday() + 7)).replace(hour=6, minute=0, second=0)

    linked_athlete.log_activity(started_at=monday)

    [run] = list_live_runs(device)
    assert run["localDate"] == monday.date().isoformat()
    assert run["startedAt"] == f"{monday.date() - timedelta(days=1)}T20:00:00.000Z"


@pytest.mark.parametrize(
    ("workout_type", "kind"), [(None, "easy"), (0, "easy"), (1, "race"), (2, "easy"), (3, "hard")]
)
def test_kind_follows_the_workout_type(device, linked_athlete, workout_type, kind):
    linked_athlete.log_activity(workout_type=workout_type)

    assert [run["kind"] for run in list_live_runs(device)] == [kind]


@pytest.mark.parametrize(
    ("fields", "is_imported"),
    [
        ({"sport_type": "TrailRun"}, True),
        ({"sport_type": "VirtualRun"}, True),
        ({"sport_type": "Ride"}, False),
        ({"distance": 10_000, "elapsed_time": 1500}, True),
        ({"distance": 10_000, "elapsed_time": 1499}, False),
        ({"distance": 800, "elapsed_time": 200}, True),
        ({"distance": 55_000, "elapsed_time": 60_000}, True),
        ({"distance": None}, False),
        ({"elapsed_time": 0}, False),
        ({"days_ago": 90}, True),
        ({"days_ago": 92}, False),
    ],
    ids=str,
)
def test_which_activities_are_imported(device, linked_athlete, fields, is_imported):
    linked_athlete.log_activity(**fields)

    assert bool(list_live_runs(device)) == is_imported


def test_cropped_race_updates_its_run(device, linked_athlete):
    activity = linked_athlete.log_activity(distance=12_000, elapsed_time=3700)

    linked_athlete.edit_activity(activity, distance=10_000, elapsed_time=3000, workout_type=1)

    [run] = device.pull_records("run")
    assert (run["distanceM"], run["durationS"], run["kind"]) == (10_000, 3000, "race")


def test_run_excluded_offline_during_a_crop_is_cropped_and_still_excluded(device, linked_athlete):
    activity = linked_athlete.log_activity(distance=12_000)
    exclusion = create_run_override(runId=f"activity:{activity['id']}", excluded=True)

    linked_athlete.edit_activity(activity, distance=10_000)
    device.push(exclusion)
    linked_athlete.deliver_event(linked_athlete.create_event(activity, "update"))

    assert [run["distanceM"] for run in list_live_runs(device)] == [10_000]
    assert device.pull_records("runOverride") == [exclusion["record"]]


def test_run_changed_to_a_ride_is_deleted(device, linked_athlete):
    linked_athlete.edit_activity(linked_athlete.log_activity(), sport_type="Ride")

    assert list_live_runs(device) == []


def test_deleted_activity_loses_its_data(device, linked_athlete):
    linked_athlete.delete_activity(linked_athlete.log_activity(workout_type=1))

    [run] = device.pull_records("run")
    assert {name: run[name] for name in ERASED_RUN_FIELDS} == ERASED_RUN_FIELDS


def test_activity_that_becomes_readable_again_is_restored(device, linked_athlete):
    activity = linked_athlete.log_activity()
    linked_athlete.delete_activity(activity)

    linked_athlete.edit_activity(activity)

    assert list_live_activity_ids(device) == {activity["id"]}


def test_backfill_reads_every_page_of_90_days(device, athlete):
    recent_ids = {athlete.save_activity(days_ago)["id"] for days_ago in range(1, 91)}
    athlete.save_activity(days_ago=92)

    athlete.connect(device)

    assert list_live_activity_ids(device) == recent_ids
    assert len(device.pull_records("forecast")) == 1


def test_backfill_skips_and_counts_unusable_runs(device, athlete):
    athlete.save_activity(days_ago=1, distance=0, trainer=True)
    athlete.save_activity(days_ago=2, distance=739_000, elapsed_time=1800)
    athlete.save_activity(days_ago=3, sport_type="Ride")
    usable_activity = athlete.save_activity(days_ago=4)

    athlete.connect(device)

    assert list_live_activity_ids(device) == {usable_activity["id"]}
    assert device.request("GET", "/activity/summary").json() == {"runCount": 1, "skippedCount": 2}


def test_malformed_activity_does_not_fail_the_backfill(device, athlete):
    athlete.save_activity(days_ago=1, elapsed_time=None)
    usable_activity = athlete.save_activity(days_ago=2)

    athlete.connect(device)

    assert list_live_activity_ids(device) == {usable_activity["id"]}


def test_malformed_activity_leaves_its_run_and_is_not_retried(runtime, device, linked_athlete):
    activity = linked_athlete.log_activity()

    linked_athlete.edit_activity(activity, elapsed_time=None)

    assert (list_live_activity_ids(device), list_jobs(runtime)) == ({activity["id"]}, [])


def test_import_that_returns_a_run_sets_the_last_import_time(device, linked_athlete):
    start_time = format_time_from_now()

    linked_athlete.log_activity()

    assert get_connection(device)["lastSyncAt"] >= start_time


def test_import_that_returns_no_run_keeps_the_last_import_time(runtime, device, linked_athlete):
    activity = linked_athlete.log_activity()
    last_sync_at = get_connection(device)["lastSyncAt"]

    linked_athlete.log_activity(sport_type="Ride")
    linked_athlete.delete_activity(activity)
    reconcile_now(runtime)

    assert get_connection(device)["lastSyncAt"] == last_sync_at


def test_reconciliation_follows_missed_events(runtime, device, linked_athlete):
    deleted_activity = linked_athlete.log_activity(days_ago=1)
    cropped_activity = linked_athlete.log_activity(days_ago=2)
    linked_athlete.provider.delete_activity(linked_athlete.id, deleted_activity["id"])
    linked_athlete.provider.save_activity(cropped_activity | {"distance": 9000})
    linked_athlete.save_activity(days_ago=3, distance=8000)

    reconcile_now(runtime)

    assert sorted(run["distanceM"] for run in list_live_runs(device)) == [8000, 9000]


def test_run_that_leaves_the_listed_period_is_kept(runtime, device, linked_athlete):
    activity = linked_athlete.log_activity()
    linked_athlete.save_activity(days_ago=200, id=activity["id"])

    reconcile_now(runtime)

    assert list_live_activity_ids(device) == {activity["id"]}


def test_reconciliation_waits_for_its_interval(runtime, linked_athlete, sent_requests):
    run_due_reconciliations(runtime)

    assert sent_requests == []


def test_lapse_stops_imports(runtime, device, linked_athlete, sent_requests):
    expire_pro(device)

    linked_athlete.log_activity()
    reconcile_now(runtime)

    assert (device.pull_records("run"), sent_requests) == ([], [])


def test_renewal_backfills_the_gap(runtime, device, linked_athlete):
    expire_pro(device)
    activity = linked_athlete.log_activity()

    device.submit_receipt(create_receipt())
    run_due_reconciliations(runtime)

    assert list_live_activity_ids(device) == {activity["id"]}


def test_gap_of_over_90_days_is_backfilled_whole(runtime, device, linked_athlete):
    update_links(runtime, reconciled_at=format_time_from_now(days=-200))
    activity = linked_athlete.save_activity(days_ago=150)

    reconcile_now(runtime)

    assert list_live_activity_ids(device) == {activity["id"]}
