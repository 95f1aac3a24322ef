from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from twelveout.account.models import Account
from twelveout.database import AccountId, Base


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # The highest cursor that a pull has returned to this device.
    issued_cursor: Mapped[int] = mapped_column(BigInteger, default=0)

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class UsedNonce(Base):
    """Blocks the replay of an identity token until that token expires."""

    __tablename__ = "used_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
