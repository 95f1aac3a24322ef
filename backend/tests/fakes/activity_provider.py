"""The state of a fake activity service. It is in Redis, so that several processes can serve it."""

import json
import secrets
import time
from datetime import UTC, datetime, timedelta
from typing import Any, Literal

from redis import Redis

CLIENT_ID = "dev-activity-client"
CLIENT_SECRET = "dev-activity-secret"
SUBSCRIPTION_ID = 120475
ACCESS_TOKEN_LIFETIME_S = 6 * 3600
SHORT_READ_LIMIT = 100
DAILY_READ_LIMIT = 1000

Json = dict[str, Any]
AspectType = Literal["create", "update", "delete"]


def format_time(value: datetime) -> str:
    return value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def create_activity(athlete_id: int, started_at: datetime, **fields: Any) -> Json:
    """Return a 10 km run in 50:00, dated in started_at's time zone. fields override its values."""
    # Above 2**53, where a JavaScript number loses digits.
    activity_id = fields.pop("id", 2**60 + secrets.randbits(48))
    return {
        "id": activity_id,
        "id_str": str(activity_id),
        "athlete": {"id": athlete_id, "resource_state": 1},
        "name": "Morning Run",
        "sport_type": "Run",
        "workout_type": None,
        "distance": 10_000.0,
        "moving_time": fields.get("elapsed_time", 3000),
        "elapsed_time": 3000,
        "start_date": format_time(started_at),
        "start_date_local": format_time(started_at + (started_at.utcoffset() or timedelta())),
        "private": False,
        "manual": False,
        "trainer": False,
        "flagged": False,
    } | fields


def create_activity_event(athlete_id: int, activity_id: int, aspect_type: AspectType) -> Json:
    return {
        "aspect_type": aspect_type,
        "event_time": int(time.time()),
        "object_id": activity_id,
        "object_type": "activity",
        "owner_id": athlete_id,
        "subscription_id": SUBSCRIPTION_ID,
        "updates": {"title": "Morning Run"} if aspect_type == "update" else {},
    }


def create_deauthorization_event(athlete_id: int) -> Json:
    event = create_activity_event(athlete_id, athlete_id, "update")
    return event | {"object_type": "athlete", "updates": {"authorized": "false"}}


class FakeActivityProvider:
    """Codes and tokens have the form `<athlete id>.<random>`."""

    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._prefix = f"{namespace}:fake-activity-provider"

    def save_activity(self, activity: Json) -> Json:
        """Store activity, and return the event that the service would send."""
        athlete_id, activity_id = activity["athlete"]["id"], activity["id"]
        self._write(f"owner:{activity_id}", athlete_id)
        key = f"{self._prefix}:activities:{athlete_id}"
        is_new = self._redis.hset(key, str(activity_id), json.dumps(activity))
        return create_activity_event(athlete_id, activity_id, "create" if is_new else "update")

    def delete_activity(self, athlete_id: int, activity_id: int) -> Json:
        """Return the event that the service would send."""
        self._redis.hdel(f"{self._prefix}:activities:{athlete_id}", str(activity_id))
        return create_activity_event(athlete_id, activity_id, "delete")

    def find_activity(self, activity_id: int) -> Json | None:
        key = f"{self._prefix}:activities:{self._read(f'owner:{activity_id}')}"
        value = self._redis.hget(key, str(activity_id))
        return json.loads(value) if value else None

    def list_activities(self, athlete_id: int, after: datetime) -> list[Json]:
        values = self._redis.hvals(f"{self._prefix}:activities:{athlete_id}")
        activities = sorted(map(json.loads, values), key=lambda activity: activity["start_date"])
        return [
            activity
            for activity in activities
            if activity["start_date"] > format_time(after)
            and self.is_readable(activity, athlete_id)
        ]

    def is_readable(self, activity: Json, athlete_id: int) -> bool:
        """A private activity needs its own athlete's token, with the private scope."""
        if not activity.get("private"):
            return True
        grant = self.find_grant(athlete_id)
        has_private_scope = grant is not None and "activity:read_all" in grant["scope"]
        return has_private_scope and activity["athlete"]["id"] == athlete_id

    def issue_code(self, athlete_id: int, scope: str) -> str:
        code = _create_secret(athlete_id)
        self._write(f"code:{code}", scope)
        return code

    def exchange_code(self, code: str) -> Json | None:
        scope = self._redis.getdel(f"{self._prefix}:code:{code}")
        if scope is None:
            return None
        athlete_id = _get_athlete_id(code)
        return self._issue_tokens(athlete_id, json.loads(scope)) | {"athlete": {"id": athlete_id}}

    def refresh_tokens(self, refresh_token: str) -> Json | None:
        """Rotate both tokens, which invalidates their predecessors."""
        athlete_id = _get_athlete_id(refresh_token)
        grant = self.find_grant(athlete_id)
        if grant is None or grant["refresh_token"] != refresh_token:
            return None
        return self._issue_tokens(athlete_id, grant["scope"])

    def authenticate_token(self, access_token: str) -> int | None:
        """Return the athlete's id if access_token is current and may read activities."""
        athlete_id = _get_athlete_id(access_token)
        grant = self.find_grant(athlete_id)
        if grant is None or grant["access_token"] != access_token:
            return None
        is_valid = grant["expires_at"] > time.time() and "activity:read" in grant["scope"]
        return athlete_id if is_valid else None

    def revoke_token(self, token: str) -> None:
        athlete_id = _get_athlete_id(token)
        grant = self.find_grant(athlete_id)
        if grant and token in (grant["access_token"], grant["refresh_token"]):
            self.deauthorize_athlete(athlete_id)

    def deauthorize_athlete(self, athlete_id: int) -> Json:
        """Return the event that the service would send."""
        self._write(f"grant:{athlete_id}", None)
        return create_deauthorization_event(athlete_id)

    def find_grant(self, athlete_id: int) -> Json | None:
        grant: Json | None = self._read(f"grant:{athlete_id}")
        return grant

    def expire_access_token(self, athlete_id: int) -> None:
        self._write(f"grant:{athlete_id}", self._read(f"grant:{athlete_id}") | {"expires_at": 0})

    def set_failure(self, status_code: int | None, path_prefix: str = "/") -> None:
        """Answer status_code to each request under path_prefix. None ends the failure."""
        self._write("failure", status_code and [status_code, path_prefix])

    def find_failure(self, path: str) -> int | None:
        status_code, path_prefix = self._read("failure") or (None, "/")
        return status_code if path.startswith(path_prefix) else None

    def set_read_usage(self, short_usage: int, daily_usage: int) -> None:
        """Requests are not counted, so that development never reaches a limit by itself."""
        self._write("read-usage", [short_usage, daily_usage])

    def get_read_usage(self) -> list[int]:
        return self._read("read-usage") or [0, 0]

    def _issue_tokens(self, athlete_id: int, scope: str) -> Json:
        tokens = {
            "token_type": "Bearer",
            "access_token": _create_secret(athlete_id),
            "refresh_token": _create_secret(athlete_id),
            "expires_at": int(time.time()) + ACCESS_TOKEN_LIFETIME_S,
            "expires_in": ACCESS_TOKEN_LIFETIME_S,
        }
        self._write(f"grant:{athlete_id}", tokens | {"scope": scope})
        return tokens

    def _read(self, key: str) -> Any:
        return json.loads(self._redis.get(f"{self._prefix}:{key}") or "null")

    def _write(self, key: str, value: object) -> None:
        self._redis.set(f"{self._prefix}:{key}", json.dumps(value))


def _create_secret(athlete_id: int) -> str:
    return f"{athlete_id}.{secrets.token_hex(20)}"


def _get_athlete_id(secret: str) -> int:
    prefix = secret.partition(".")[0]
    return int(prefix) if prefix.isdecimal() else 0
