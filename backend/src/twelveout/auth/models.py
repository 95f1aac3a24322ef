from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from twelveout.database import AccountReference, Base


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes every token that names it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountReference]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UsedNonce(Base):
    """Blocks the replay of an identity token until that token expires."""

    __tablename__ = "used_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
