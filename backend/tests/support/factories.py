"""Changes and receipts in their wire format. Keyword arguments override fields."""

import json
from datetime import timedelta
from uuid import uuid4

from twelveout.clock import get_current_time

EARLIER = "2025-03-03T08:00:00.000Z"
LATER = "2025-03-03T09:00:00.000Z"
ERASED_RUN_FIELDS = {
    "distanceM": 1,
    "durationS": 1,
    "startedAt": "1970-01-01T00:00:00.000Z",
    "localDate": "1970-01-01",
    "kind": "easy",
}


def format_time_from_now(**offset):
    time = get_current_time() + timedelta(**offset)
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _create_change(type_name, record):
    return {"type": type_name, "record": {"updatedAt": EARLIER} | record}


def create_user(**fields):
    defaults = {
        "units": "km",
        "goalDistance": "10k",
        "weeklyKm": 30,
        "weeklyKmSource": "manual",
        "notifyMonday": True,
        "timezone": "Asia/Kolkata",
        "planStartDate": "2025-03-03",
        "createdAt": EARLIER,
    }
    return _create_change("user", defaults | fields)


def create_run(**fields):
    defaults = {
        "id": str(uuid4()),
        "source": "manual",
        "externalId": None,
        "distanceM": 10_000,
        "durationS": 3000,
        "startedAt": EARLIER,
        "localDate": "2025-03-03",
        "kind": "race",
        "deletedAt": None,
    }
    return _create_change("run", defaults | fields)


def create_imported_run(source, external_id, **fields):
    return create_run(id=f"{source}:{external_id}", source=source, externalId=external_id, **fields)


def create_run_override(**fields):
    defaults = {"runId": "activity:1", "kind": None, "excluded": True}
    return _create_change("runOverride", defaults | fields)


def create_baseline(**fields):
    defaults = {"runId": None, "chosenBy": "auto", "setAt": EARLIER}
    return _create_change("baseline", defaults | fields)


def create_forecast(**fields):
    defaults = {
        "id": str(uuid4()),
        "baselineRunId": str(uuid4()),
        "distance": "10k",
        "todayS": 3000,
        "week12S": 2850,
        "gainFraction": 0.05,
        "weekly": [3000 - 12.5 * week for week in range(1, 13)],
        "baselineDistanceM": 10_000,
        "baselineDurationS": 3000,
        "weeklyKm": 30,
        "trigger": "onboarding",
        "computedAt": EARLIER,
    }
    return _create_change("forecast", defaults | fields)


def create_scenario(**fields):
    defaults = {
        "id": str(uuid4()),
        "extraWeeklyKm": 10,
        "week12S": 2820,
        "createdAt": EARLIER,
        "deletedAt": None,
    }
    return _create_change("scenario", defaults | fields)


def create_connection(**fields):
    defaults = {"kind": "health", "status": "connected", "lastSyncAt": None}
    return _create_change("connection", defaults | fields)


def create_entitlement(**fields):
    defaults = {"pro": True, "plan": "yearly", "expiresAt": format_time_from_now(days=365)}
    return _create_change("entitlement", defaults | fields)


def create_one_of_each():
    """Return one change of each type that a phone may write."""
    return [
        create_user(),
        create_run(),
        create_run_override(),
        create_baseline(),
        create_forecast(),
        create_scenario(),
        create_connection(),
    ]


def edit_change(change, **fields):
    return _create_change(change["type"], change["record"] | fields)


def create_receipt(**fields):
    defaults = {
        "originalTransactionId": "transaction-1",
        "plan": "yearly",
        "expiresAt": format_time_from_now(days=365),
    }
    return "dev-receipt:" + json.dumps(defaults | fields)
