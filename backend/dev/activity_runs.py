"""Routes that act as a test account's athlete in the fake activity service."""

import zlib
from datetime import timedelta

from fastapi import APIRouter

from dev.runtime import CurrentDevRuntime, DevRuntime
from tests.fakes.activity_provider import Json, create_activity
from twelveout.activity.conversion import KINDS_BY_WORKOUT_TYPE
from twelveout.clock import get_current_time
from twelveout.errors import NotFoundError
from twelveout.schemas import Identifier, Schema, Timestamp
from twelveout.sync.records import RunKind, Seconds

WORKOUT_TYPES_BY_KIND = {kind: workout_type for workout_type, kind in KINDS_BY_WORKOUT_TYPE.items()}

router = APIRouter(prefix="/dev/activity", include_in_schema=False)


class AthleteRequest(Schema):
    subject: Identifier
    send_event: bool = True


class RunRequest(AthleteRequest):
    distance_m: float
    duration_s: Seconds
    started_at: Timestamp | None = None
    kind: RunKind = "easy"


class RunResponse(Schema):
    id: str


def get_athlete_id(subject: str) -> int:
    """Each test account's subject has one athlete."""
    return zlib.crc32(subject.encode())


@router.post("/runs")
def log_run(body: RunRequest, runtime: CurrentDevRuntime) -> RunResponse:
    started_at = body.started_at or get_current_time() - timedelta(seconds=body.duration_s)
    return _save_run(runtime, body, create_activity(get_athlete_id(body.subject), started_at))


@router.put("/runs/{activity_id}")
def edit_run(activity_id: int, body: RunRequest, runtime: CurrentDevRuntime) -> RunResponse:
    athlete_id = get_athlete_id(body.subject)
    activity = runtime.activity_provider.find_activity(activity_id)
    if activity is None or activity["athlete"]["id"] != athlete_id:
        raise NotFoundError(f"The athlete of subject has no activity {activity_id}.")
    if body.started_at:
        activity = create_activity(athlete_id, body.started_at, id=activity_id)
    return _save_run(runtime, body, activity)


@router.delete("/runs/{activity_id}")
def delete_run(activity_id: int, subject: Identifier, runtime: CurrentDevRuntime) -> RunResponse:
    event = runtime.activity_provider.delete_activity(get_athlete_id(subject), activity_id)
    _send_event(runtime, event)
    return RunResponse(id=str(activity_id))


@router.post("/deauthorizations")
def deauthorize_athlete(body: AthleteRequest, runtime: CurrentDevRuntime) -> Json:
    event = runtime.activity_provider.deauthorize_athlete(get_athlete_id(body.subject))
    if body.send_event:
        _send_event(runtime, event)
    return {}


def _save_run(runtime: DevRuntime, body: RunRequest, activity: Json) -> RunResponse:
    fields = {
        "distance": body.distance_m,
        "elapsed_time": round(body.duration_s),
        "moving_time": round(body.duration_s),
        "workout_type": WORKOUT_TYPES_BY_KIND.get(body.kind),
    }
    event = runtime.activity_provider.save_activity(activity | fields)
    if body.send_event:
        _send_event(runtime, event)
    return RunResponse(id=activity["id_str"])


def _send_event(runtime: DevRuntime, event: Json) -> None:
    webhook_url = f"{runtime.settings.public_url}/activity/webhook"
    runtime.adapters.activity_http_client.post(webhook_url, json=event).raise_for_status()
