"""Finds, locks and removes links, and keeps the synced Connection in step with them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from twelveout.activity.models import ActivityLink
from twelveout.activity.tokens import enqueue_revocation
from twelveout.clock import get_current_time
from twelveout.errors import AccountDeletedError
from twelveout.sync.models import ConnectionRow
from twelveout.sync.records import Connection, ConnectionStatus
from twelveout.sync.store import find_record, lock_account, write_server_records


def find_link(session: Session, condition: ColumnElement[bool]) -> ActivityLink | None:
    statement = select(ActivityLink).where(condition).execution_options(populate_existing=True)
    return session.scalar(statement)


def lock_link_account(session: Session, link: ActivityLink) -> bool:
    """Lock link's account, and return whether link still exists. Removing one takes that lock."""
    try:
        lock_account(session, link.account_id)
    except AccountDeletedError:
        return False
    return find_link(session, ActivityLink.id == link.id) is not None


def remove_link(session: Session, locked_account_id: UUID) -> ActivityLink | None:
    """Waits for a token refresh in progress, so the returned link has the current tokens."""
    return session.scalar(
        delete(ActivityLink)
        .where(ActivityLink.account_id == locked_account_id)
        .returning(ActivityLink)
        .execution_options(populate_existing=True)
    )


def revoke_link(session: Session, locked_account_id: UUID) -> bool:
    """Remove the account's link and revoke its tokens. Return whether there was one."""
    link = remove_link(session, locked_account_id)
    if link:
        enqueue_revocation(session, link)
    return link is not None


def write_connection(
    session: Session,
    locked_account_id: UUID,
    status: ConnectionStatus,
    last_sync_at: datetime | None = None,
) -> None:
    """Without last_sync_at, the stored value stays."""
    stored = find_record(session, locked_account_id, Connection, ConnectionRow.kind == "activity")
    connection = Connection(
        kind="activity",
        status=status,
        last_sync_at=last_sync_at or (stored.last_sync_at if stored else None),
        updated_at=get_current_time(),
    )
    write_server_records(session, locked_account_id, [connection])
