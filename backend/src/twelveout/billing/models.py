from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from twelveout.database import AccountId, Base
from twelveout.sync.records import Plan


class Subscription(Base):
    """A verified receipt. An account's Entitlement is derived from these rows."""

    __tablename__ = "subscriptions"

    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    encrypted_receipt: Mapped[str]
    plan: Mapped[Plan] = mapped_column(Text)
    expires_at: Mapped[datetime]
    verify_at: Mapped[datetime] = mapped_column(index=True)
