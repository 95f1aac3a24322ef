"""Applies a phone's queued writes: the newer updated_at wins, and the stored record wins a tie."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from twelveout.clock import get_current_time
from twelveout.errors import RecordLimitExceededError
from twelveout.forecast.weekly_distance import find_last_import_time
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
ACCOUNT_FULL = RejectedResult(status="rejected", reason="The account is at its record limit.")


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
        # Erased before any comparison, so that a repeated deletion equals the stored one.
        record = (
            change.record.erase_if_deleted() if isinstance(change.record, Run) else change.record
        )
        key = get_record_key(record)
        current = winners.get(key) or stored_versions.get(key)
        if _is_server_owned(record):
            results.append(SERVER_OWNED)
        elif current is None and account.pushed_record_count >= max_record_count:
            results.append(ACCOUNT_FULL)
        elif current is None:
            account.pushed_record_count += 1
            winners[key] = _cap_computed_at(record)
            results.append(APPLIED)
        else:
            winner = _resolve_conflict(record, current)
            if winner != current:
                winners[key] = winner
            results.append(APPLIED if winner == record else _create_superseded_result(winner))

    if results and all(result is ACCOUNT_FULL for result in results):
        raise RecordLimitExceededError(f"An account holds at most {max_record_count} records.")
    save_records(session, account, list(winners.values()))
    return results


def _create_superseded_result(winner: Record) -> SupersededResult:
    return SupersededResult(status="superseded", change=create_change(winner))


def _is_server_owned(record: Record) -> bool:
    match record:
        case Entitlement() | Run(source="activity") | Connection(kind="activity"):
            return True
        case _:
            return False


def _resolve_conflict(pushed: Record, current: Record) -> Record:
    """Forecasts are history, so they are never replaced."""
    can_replace = pushed.updated_at > current.updated_at and not isinstance(pushed, Forecast)
    winner, loser = (pushed, current) if can_replace else (current, pushed)
    if isinstance(winner, Connection) and isinstance(loser, Connection):
        return _merge_import_times(winner, loser)
    return winner


def _merge_import_times(winner: Connection, loser: Connection) -> Connection:
    """Keep the later last_sync_at, where the imported weekly distance ends: winner's may be stale.

    A future one came from a wrong clock, so it does not outlast its record.
    """
    if loser.last_sync_at is None or loser.last_sync_at > get_current_time():
        return winner
    return winner.model_copy(update={"last_sync_at": find_last_import_time([winner, loser])})


def _cap_computed_at(record: Record) -> Record:
    """Keep a phone with a fast clock from writing a forecast that stays the newest."""
    if not isinstance(record, Forecast):
        return record
    return record.model_copy(update={"computed_at": min(record.computed_at, get_current_time())})
