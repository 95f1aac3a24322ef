"""Messages that a transaction sends through Redis once it has committed."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.orm import Session


@dataclass
class Outbox:
    changed_account_ids: set[UUID] = field(default_factory=set)
    job_ids: list[UUID] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not (self.changed_account_ids or self.job_ids)


def get_outbox(session: Session) -> Outbox:
    outbox: Outbox = session.info.setdefault("outbox", Outbox())
    return outbox


def notify_after_commit(session: Session, account_id: UUID) -> None:
    """Notify the WebSockets of account_id after session commits."""
    get_outbox(session).changed_account_ids.add(account_id)
