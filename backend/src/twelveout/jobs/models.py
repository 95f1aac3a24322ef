from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from twelveout.database import Base


class Job(Base):
    """Background work that has not succeeded yet."""

    __tablename__ = "jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    arguments: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Not a foreign key: a cascade would make account deletion wait for a running job.
    account_id: Mapped[UUID | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    run_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
