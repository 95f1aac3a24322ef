from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from twelveout.database import AccountId, Base


class ActivityAuthorization(Base):
    """The OAuth flow that an account started last. Completing it deletes the row."""

    __tablename__ = "activity_authorizations"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    state_hash: Mapped[str]
    expires_at: Mapped[datetime]


class ActivityLink(Base):
    """An account's access to one athlete. The app sees only the synced Connection."""

    __tablename__ = "activity_links"

    # New for each authorization, so that a job of an earlier one finds no row.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(unique=True)
    athlete_id: Mapped[int] = mapped_column(BigInteger, unique=True)
    has_private_scope: Mapped[bool]
    encrypted_access_token: Mapped[str]
    encrypted_refresh_token: Mapped[str]
    access_token_expires_at: Mapped[datetime]
    reconcile_at: Mapped[datetime] = mapped_column(index=True)
    # The time and the counts of the last reconciliation that succeeded.
    reconciled_at: Mapped[datetime | None]
    run_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)


class ActivityOrigin(Base):
    """The athlete of an imported run. To any other athlete, its activity looks deleted."""

    __tablename__ = "activity_origins"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    run_id: Mapped[str] = mapped_column(primary_key=True)
    athlete_id: Mapped[int] = mapped_column(BigInteger)
    # Whether the link that last read the run could read private activities.
    may_be_private: Mapped[bool]
