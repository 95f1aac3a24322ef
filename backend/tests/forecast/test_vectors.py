"""Runs the cases in test-vectors/, which the app's tests also run."""

import json
from datetime import date
from pathlib import Path

import pytest

from tests.support import factories
from twelveout.forecast.baseline import choose_baseline
from twelveout.forecast.deduplication import deduplicate_runs
from twelveout.forecast.prediction import compute_prediction
from twelveout.forecast.weekly_distance import find_last_import_time, resolve_weekly_km
from twelveout.sync.schemas import CHANGE_ADAPTER

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test-vectors"
TIME_TOLERANCE_S = 0.001


def parametrize_cases(file_name):
    cases = json.loads((VECTOR_DIRECTORY / file_name).read_text())
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])


def parse_record(change):
    return CHANGE_ADAPTER.validate_python(change).record


def parse_run(fields):
    source, _, external_id = fields["id"].rpartition(":")
    defaults = {"localDate": fields["startedAt"][:10], "kind": "easy"}
    origin = {"source": source, "externalId": external_id} if source else {}
    return parse_record(factories.create_run(**defaults | origin | fields))


def get_distinct_runs(case):
    overrides = [
        parse_record(factories.create_run_override(**{"excluded": False} | fields))
        for fields in case.get("overrides", [])
    ]
    return deduplicate_runs([parse_run(fields) for fields in case["runs"]], overrides)


@parametrize_cases("deduplication.json")
@pytest.mark.parametrize("step", [1, -1], ids=["in order", "reversed"])
def test_deduplication(case, step):
    runs = get_distinct_runs(case | {"runs": case["runs"][::step]})

    assert [
        {
            "id": run.record.id,
            "copyIds": sorted(run.copy_ids),
            "kind": run.kind,
            "isExcluded": run.is_excluded,
        }
        for run in runs
    ] == [{"kind": "easy", "isExcluded": False} | run for run in case["expected"]]


@parametrize_cases("baseline.json")
def test_baseline(case):
    today = date.fromisoformat(case["today"])

    baseline = choose_baseline(get_distinct_runs(case), case.get("chosenRunId"), today)

    assert (baseline and baseline.record.id) == case["expectedRunId"]


@parametrize_cases("weekly-distance.json")
def test_weekly_distance(case):
    user = parse_record(factories.create_user(**case["user"]))
    connections = [
        parse_record(factories.create_connection(kind=kind, lastSyncAt=last_sync_at))
        for kind, last_sync_at in case["lastSyncAt"].items()
    ]

    weekly_km = resolve_weekly_km(user, get_distinct_runs(case), find_last_import_time(connections))

    assert weekly_km == pytest.approx(case["expectedKm"])


@parametrize_cases("forecast.json")
def test_forecast(case):
    user, expected = case["user"], case["expected"]

    prediction = compute_prediction(parse_run(case["run"]), user["goalDistance"], user["weeklyKm"])

    assert prediction.gain_fraction == pytest.approx(expected["gainFraction"])
    assert [prediction.today_s, prediction.week12_s, *prediction.weekly] == pytest.approx(
        [expected["todayS"], expected["week12S"], *expected["weekly"]], abs=TIME_TOLERANCE_S
    )
