"""Who has Pro now. An Entitlement expires at expires_at, before its next verification."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from twelveout.clock import get_current_time
from twelveout.errors import ProRequiredError
from twelveout.sync.models import EntitlementRow


def select_pro_account_ids() -> Select[UUID]:
    return select(EntitlementRow.account_id).where(
        EntitlementRow.pro, EntitlementRow.expires_at > get_current_time()
    )


def has_pro(session: Session, account_id: UUID) -> bool:
    statement = select_pro_account_ids().where(EntitlementRow.account_id == account_id)
    return session.scalar(statement) is not None


def require_pro(session: Session, account_id: UUID) -> None:
    if not has_pro(session, account_id):
        raise ProRequiredError("The account has no active subscription.")
