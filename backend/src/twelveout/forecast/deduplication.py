"""Counts each real run once, however many sources report it."""

import math
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from twelveout.sync.records import Run, RunKind, RunOverride

START_TOLERANCE_MS = 2 * 60 * 1000
MEASUREMENT_TOLERANCE = 0.02
MIN_OVERLAP_SHARE = 0.5
MIN_PREFERRED_DISTANCE_SHARE = 0.9


@dataclass(frozen=True)
class DistinctRun:
    """One real run: its preferred copy, with the runner's override applied."""

    record: Run
    copy_ids: tuple[str, ...]
    kind: RunKind
    is_excluded: bool


def deduplicate_runs(runs: Sequence[Run], overrides: Sequence[RunOverride]) -> list[DistinctRun]:
    """Return each real run once, newest first. The order of runs does not affect the result."""
    live_runs = [run for run in runs if run.deleted_at is None]
    overrides_by_run_id = {override.run_id: override for override in overrides}
    imported_runs = [
        _resolve_group(group, overrides_by_run_id)
        for partition in _partition_by_time([run for run in live_runs if run.source != "manual"])
        for group in _group_copies(partition)
    ]
    manual_runs = [run for run in live_runs if run.source == "manual"]
    distinct_runs = _merge_manual_runs(manual_runs, imported_runs)
    return sorted(distinct_runs, key=lambda run: (-_get_start_ms(run.record), run.record.id))


def _get_start_ms(run: Run) -> int:
    return round(run.started_at.timestamp() * 1000)


def _get_end_ms(run: Run) -> float:
    return _get_start_ms(run) + run.duration_s * 1000


def _sort_longest_first(runs: Sequence[Run]) -> list[Run]:
    return sorted(runs, key=lambda run: (-run.distance_m, run.id))


def _is_within_tolerance(left: float, right: float) -> bool:
    return abs(left - right) <= MEASUREMENT_TOLERANCE * max(left, right)


def _is_same_run(left: Run, right: Run) -> bool:
    left_start_ms, right_start_ms = _get_start_ms(left), _get_start_ms(right)
    is_same_start = abs(left_start_ms - right_start_ms) <= START_TOLERANCE_MS
    if is_same_start and _is_within_tolerance(left.distance_m, right.distance_m):
        return True
    overlap_ms = min(_get_end_ms(left), _get_end_ms(right)) - max(left_start_ms, right_start_ms)
    shorter_duration_ms = min(left.duration_s, right.duration_s) * 1000
    return overlap_ms > MIN_OVERLAP_SHARE * shorter_duration_ms


def _partition_by_time(runs: Sequence[Run]) -> list[list[Run]]:
    """Split runs at gaps that no match can span, so that grouping is not quadratic."""
    partitions: list[list[Run]] = []
    latest_end_ms = -math.inf
    for run in sorted(runs, key=_get_start_ms):
        if _get_start_ms(run) > latest_end_ms + START_TOLERANCE_MS:
            partitions.append([])
        partitions[-1].append(run)
        latest_end_ms = max(latest_end_ms, _get_end_ms(run))
    return partitions


def _group_copies(partition: Sequence[Run]) -> list[list[Run]]:
    """Return groups of copies, each with its longest copy first."""
    groups: list[list[Run]] = []
    for run in _sort_longest_first(partition):
        matching_group = next((group for group in groups if _is_same_run(group[0], run)), None)
        if matching_group:
            matching_group.append(run)
        else:
            groups.append([run])
    return groups


def _resolve_group(group: list[Run], overrides_by_run_id: Mapping[str, RunOverride]) -> DistinctRun:
    longest = group[0]
    min_distance_m = MIN_PREFERRED_DISTANCE_SHARE * longest.distance_m
    preferred = next(
        (run for run in group if run.source == "activity" and run.distance_m >= min_distance_m),
        longest,
    )
    copy_ids = tuple(run.id for run in group)
    newest_override = min(
        (overrides_by_run_id[run_id] for run_id in copy_ids if run_id in overrides_by_run_id),
        key=lambda override: (-override.updated_at.timestamp(), override.run_id),
        default=None,
    )
    if newest_override is None:
        return DistinctRun(preferred, copy_ids, preferred.kind, is_excluded=False)
    kind = newest_override.kind or preferred.kind
    return DistinctRun(preferred, copy_ids, kind, newest_override.excluded)


def _has_same_measurements(left: Run, right: Run) -> bool:
    is_same_distance = _is_within_tolerance(left.distance_m, right.distance_m)
    return is_same_distance and _is_within_tolerance(left.duration_s, right.duration_s)


def _merge_manual_runs(
    manual_runs: Sequence[Run], imported_runs: Sequence[DistinctRun]
) -> list[DistinctRun]:
    """A manual run is the official time, so it replaces at most one imported run."""
    unmatched_runs_by_date: dict[date, list[DistinctRun]] = defaultdict(list)
    for imported_run in imported_runs:
        unmatched_runs_by_date[imported_run.record.local_date].append(imported_run)

    merged_runs = []
    for run in _sort_longest_first(manual_runs):
        candidates = unmatched_runs_by_date[run.local_date]
        replaced = next(
            (other for other in candidates if _has_same_measurements(run, other.record)), None
        )
        if replaced:
            candidates.remove(replaced)
        copy_ids = (run.id, *(replaced.copy_ids if replaced else ()))
        merged_runs.append(DistinctRun(run, copy_ids, run.kind, is_excluded=False))
    return merged_runs + [run for runs in unmatched_runs_by_date.values() for run in runs]
