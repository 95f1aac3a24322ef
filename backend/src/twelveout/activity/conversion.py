from datetime import datetime

from pydantic import ValidationError

from twelveout.activity.payloads import Activity
from twelveout.forecast.baseline import FASTEST_PACE_S_PER_KM, compute_pace_s_per_km
from twelveout.sync.records import Run, RunKind

RUN_SPORT_TYPES = frozenset({"Run", "TrailRun", "VirtualRun"})
KINDS_BY_WORKOUT_TYPE: dict[int | None, RunKind] = {1: "race", 3: "hard"}


def create_run_id(activity_id: int) -> str:
    return f"activity:{activity_id}"


def is_running_activity(activity: Activity) -> bool:
    return activity.sport_type in RUN_SPORT_TYPES


def convert_activity(activity: Activity, now: datetime) -> Run | None:
    """Return None for another sport, and for a run with no distance or an impossible pace."""
    if not is_running_activity(activity) or not activity.distance:
        return None
    try:
        run = Run(
            id=create_run_id(activity.id),
            source="activity",
            external_id=str(activity.id),
            distance_m=activity.distance,
            # Without its pauses, an interval workout would read as a fast race.
            duration_s=activity.elapsed_time,
            started_at=activity.start_date,
            local_date=activity.start_date_local.date(),
            kind=KINDS_BY_WORKOUT_TYPE.get(activity.workout_type, "easy"),
            updated_at=now,
            deleted_at=None,
        )
    except ValidationError:
        return None
    return run if compute_pace_s_per_km(run) >= FASTEST_PACE_S_PER_KM else None
