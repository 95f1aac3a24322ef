"""Chooses the run that the forecast is based on."""

from collections.abc import Sequence
from datetime import date, timedelta

from twelveout.forecast.deduplication import DistinctRun
from twelveout.forecast.prediction import predict_race_time
from twelveout.sync.records import Run

RECENT_PERIOD = timedelta(days=90)
MIN_BASELINE_DISTANCE_M = 3000
RACE_PREFERENCE_FACTOR = 1.01
# Keeps a race that is exactly 1% slower within the limit after rounding.
RANKING_TOLERANCE_S = 1e-6

MIN_RUN_DISTANCE_M = 1000
MAX_RUN_DISTANCE_M = 50_000
FASTEST_PACE_S_PER_KM = 150
SLOWEST_PACE_S_PER_KM = 900
# Keeps the inclusive pace limits inclusive after a floating-point division.
PACE_TOLERANCE_S = 1e-6


def compute_pace_s_per_km(run: Run) -> float:
    return run.duration_s * 1000 / run.distance_m


def choose_baseline(
    runs: Sequence[DistinctRun], chosen_run_id: str | None, today: date
) -> DistinctRun | None:
    """The runner's chosen_run_id stands while its run exists and is not excluded."""
    usable_runs = [run for run in runs if _can_be_baseline(run)]
    return (
        next((run for run in usable_runs if chosen_run_id in run.copy_ids), None)
        or _find_best_run(filter_preferred_runs(runs, today))
        or _find_best_run(usable_runs)
    )


def filter_preferred_runs(runs: Sequence[DistinctRun], today: date) -> list[DistinctRun]:
    """Return the runs that the automatic choice considers first."""
    return [
        run
        for run in runs
        if run.record.local_date >= today - RECENT_PERIOD
        and run.record.distance_m >= MIN_BASELINE_DISTANCE_M
        and _can_be_baseline(run)
    ]


def _can_be_baseline(run: DistinctRun) -> bool:
    pace_s = compute_pace_s_per_km(run.record)
    return (
        not run.is_excluded
        and MIN_RUN_DISTANCE_M <= run.record.distance_m <= MAX_RUN_DISTANCE_M
        and pace_s >= FASTEST_PACE_S_PER_KM - PACE_TOLERANCE_S
        and pace_s <= SLOWEST_PACE_S_PER_KM + PACE_TOLERANCE_S
    )


def _compute_ranking_time(run: DistinctRun) -> float:
    """The formula ranks runs in the same order at every distance, so one distance ranks all."""
    return predict_race_time(run.record, "10k")


def _find_best_run(runs: Sequence[DistinctRun]) -> DistinctRun | None:
    """Return the fastest run, or the fastest race within 1% of it. The newer run wins a tie."""
    if not runs:
        return None
    ranked_runs = sorted(
        runs,
        key=lambda run: (
            _compute_ranking_time(run),
            -run.record.started_at.timestamp(),
            run.record.id,
        ),
    )
    race_limit_s = (
        RACE_PREFERENCE_FACTOR * _compute_ranking_time(ranked_runs[0]) + RANKING_TOLERANCE_S
    )
    races = (run for run in ranked_runs if run.kind == "race")
    return next(
        (run for run in races if _compute_ranking_time(run) <= race_limit_s), ranked_runs[0]
    )
