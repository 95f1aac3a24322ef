from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from twelveout.database import Base


class ActivityAuthorization(Base):
    """The OAuth flow that an account started last. Completing it deletes the row."""

    __tablename__ = "activity_authorizations"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    state_hash: Mapped[str]
    expires_at: Mapped[datetime]


class ActivityLink(Base):
    """An account's access to one athlete. The app sees only the synced Connection."""

    __tablename__ = "activity_links"

    # New for each authorization, so that a job of an earlier one finds no row.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), unique=True
    )
    athlete_id: Mapped[int] = mapped_column(BigInteger, unique=True)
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

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    run_id: Mapped[str] = mapped_column(primary_key=True)
    athlete_id: Mapped[int] = mapped_column(BigInteger)
