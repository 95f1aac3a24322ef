from datetime import UTC, datetime
from uuid import UUID

import pytest

from tests.activity.helpers import list_live_activity_ids, reconcile_now
from tests.support.factories import (
    LATER,
    create_baseline,
    create_imported_run,
    create_receipt,
    create_run,
    create_run_override,
    create_user,
)
from twelveout.forecast.service import derive_forecast


def get_newest_forecast(device):
    return device.pull_records("forecast")[-1]


def test_import_writes_the_forecast_with_its_inputs(device, linked_athlete):
    activity = linked_athlete.log_activity(distance=10_000, elapsed_time=3000)

    expected_fields = {
        "trigger": "import",
        "distance": "10k",
        "baselineRunId": f"activity:{activity['id']}",
        "baselineDistanceM": 10_000,
        "baselineDurationS": 3000,
        "weeklyKm": 30,
        "todayS": 3000,
        "week12S": pytest.approx(2850),
    }
    forecast = get_newest_forecast(device)
    assert {name: forecast[name] for name in expected_fields} == expected_fields


def test_slower_run_writes_a_forecast_with_the_same_result(device, linked_athlete):
    linked_athlete.log_activity(days_ago=2, elapsed_time=3000)

    linked_athlete.log_activity(days_ago=1, elapsed_time=3600)

    assert [forecast["todayS"] for forecast in device.pull_records("forecast")] == [3000, 3000]


def test_reconciliation_without_a_change_writes_no_forecast(runtime, device, linked_athlete):
    linked_athlete.log_activity()

    reconcile_now(runtime)

    assert len(device.pull_records("forecast")) == 1


def test_reconciliation_writes_a_forecast_when_the_result_changed(runtime, device, linked_athlete):
    linked_athlete.log_activity()
    device.push(create_user(weeklyKmSource="auto", updatedAt=LATER))

    reconcile_now(runtime)

    assert [forecast["weeklyKm"] for forecast in device.pull_records("forecast")] == [30, 2.5]


def test_health_copy_counts_once(device, linked_athlete):
    activity = linked_athlete.save_activity()
    start = {"startedAt": activity["start_date"], "localDate": activity["start_date"][:10]}
    device.push(
        create_user(weeklyKmSource="auto", updatedAt=LATER),
        create_imported_run("health", "a", distanceM=10_050, **start),
    )

    linked_athlete.deliver_event(linked_athlete.create_event(activity))

    forecast = get_newest_forecast(device)
    assert (forecast["baselineRunId"], forecast["weeklyKm"]) == (f"activity:{activity['id']}", 2.5)


def test_deleted_baseline_stays_gone_when_its_create_event_is_replayed(device, linked_athlete):
    slower_activity = linked_athlete.log_activity(days_ago=2, elapsed_time=3300)
    baseline_activity = linked_athlete.log_activity(days_ago=1, elapsed_time=3000)

    linked_athlete.delete_activity(baseline_activity)
    linked_athlete.deliver_event(linked_athlete.create_event(baseline_activity, "create"))

    assert list_live_activity_ids(device) == {slower_activity["id"]}
    assert get_newest_forecast(device)["baselineRunId"] == f"activity:{slower_activity['id']}"


def test_excluded_run_is_not_the_baseline(device, linked_athlete):
    fast_activity = linked_athlete.log_activity(days_ago=2, elapsed_time=2400)
    device.push(create_run_override(runId=f"activity:{fast_activity['id']}", excluded=True))

    linked_athlete.log_activity(days_ago=1, elapsed_time=3000)

    assert get_newest_forecast(device)["todayS"] == 3000


def test_chosen_old_run_stays_the_baseline(device, linked_athlete):
    device.push(create_run(id="old", durationS=3300), create_baseline(runId="old", chosenBy="user"))

    linked_athlete.log_activity(elapsed_time=3000)

    assert get_newest_forecast(device)["baselineRunId"] == "old"


def test_old_run_is_the_baseline_when_no_recent_run_can_be(device, linked_athlete):
    device.push(create_run(id="old"))

    linked_athlete.log_activity(distance=800, elapsed_time=200)

    assert get_newest_forecast(device)["baselineRunId"] == "old"


def test_account_without_a_user_gets_the_run_and_no_forecast(other_device, other_athlete):
    other_device.submit_receipt(create_receipt())
    other_athlete.connect(other_device)

    activity = other_athlete.log_activity()

    assert list_live_activity_ids(other_device) == {activity["id"]}
    assert other_device.pull_records("forecast") == []


@pytest.mark.parametrize(
    ("timezone", "baseline_run_id"), [("America/Los_Angeles", "fast"), ("Asia/Kolkata", "slow")]
)
def test_today_is_in_the_time_zone_of_the_user(runtime, device, timezone, baseline_run_id):
    device.push(
        create_user(timezone=timezone, updatedAt=LATER),
        create_run(id="fast", durationS=3000, localDate="2026-12-03"),
        create_run(id="slow", durationS=3300, localDate="2027-03-01"),
    )
    now = datetime(2027, 3, 3, 20, tzinfo=UTC)

    with runtime.begin_transaction() as session:
        forecast = derive_forecast(session, UUID(device.account_id), now)

    assert forecast.baseline_run_id == baseline_run_id
