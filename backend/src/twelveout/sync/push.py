"""Applies a phone's queued writes: the newer updated_at wins, and the stored record wins a tie."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from twelveout.clock import get_current_time
from twelveout.errors import RecordLimitExceededError
from twelveout.sync.record_types import RecordKey, create_change, get_record_key
from twelveout.sync.records import Connection, Entitlement, Forecast, Record, Run
from twelveout.sync.schemas import (
    AppliedResult,
    Change,
    InvalidChange,
    PushResult,
    RejectedResult,
    SupersededResult,
)
from twelveout.sync.store import load_stored_versions, lock_account, save_records

APPLIED = AppliedResult(status="applied")
SERVER_OWNED = RejectedResult(status="rejected", reason="Only the server writes this record.")


def apply_changes(
    session: Session,
    account_id: UUID,
    changes: Sequence[Change | InvalidChange],
    max_record_count: int,
) -> list[PushResult]:
    account = lock_account(session, account_id)
    valid_records = [change.record for change in changes if not isinstance(change, InvalidChange)]
    stored_versions = load_stored_versions(session, account_id, valid_records)

    winners: dict[RecordKey, Record] = {}
    results: list[PushResult] = []
    for change in changes:
        if isinstance(change, InvalidChange):
            results.append(RejectedResult(status="rejected", reason=change.reason))
            continue
        key = get_record_key(change.record)
        current = winners.get(key) or stored_versions.get(key)
        if _is_server_owned(change.record):
            results.append(SERVER_OWNED)
        elif current is None or _can_replace(change.record, current):
            winners[key] = _cap_computed_at(change.record)
            results.append(APPLIED)
        elif change.record == current:
            results.append(APPLIED)
        else:
            results.append(SupersededResult(status="superseded", change=create_change(current)))

    new_record_count = len(winners.keys() - stored_versions.keys())
    if new_record_count and account.pushed_record_count + new_record_count > max_record_count:
        raise RecordLimitExceededError(f"An account holds at most {max_record_count} records.")
    account.pushed_record_count += new_record_count
    save_records(session, account, list(winners.values()))
    return results


def _is_server_owned(record: Record) -> bool:
    match record:
        case Entitlement() | Run(source="activity") | Connection(kind="activity"):
            return True
        case _:
            return False


def _can_replace(record: Record, current: Record) -> bool:
    """Forecasts are history, so they are never replaced."""
    return not isinstance(record, Forecast) and record.updated_at > current.updated_at


def _cap_computed_at(record: Record) -> Record:
    """Keep a phone with a fast clock from writing a forecast that stays the newest."""
    if not isinstance(record, Forecast):
        return record
    return record.model_copy(update={"computed_at": min(record.computed_at, get_current_time())})
