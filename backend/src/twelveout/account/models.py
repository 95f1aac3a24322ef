from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from twelveout.database import AccountId, Base

ExportStatus = Literal["pending", "ready", "failed"]


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    provider: Mapped[str]
    subject: Mapped[str]
    email: Mapped[str | None]
    encrypted_apple_token: Mapped[str | None]
    # The revision of the account's most recently written record.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    pushed_record_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccountTombstone(Base):
    __tablename__ = "account_tombstones"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class Export(Base):
    __tablename__ = "exports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    status: Mapped[ExportStatus] = mapped_column(Text)
    expires_at: Mapped[datetime] = mapped_column(index=True)
