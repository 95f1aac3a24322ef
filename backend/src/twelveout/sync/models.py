"""One table per synced record. Column names equal the field names in records.py."""

from datetime import date, datetime

from sqlalchemy import ARRAY, BigInteger, Double, Index
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from twelveout.database import AccountId, Base


class RecordRow(Base):
    __abstract__ = True

    account_id: Mapped[AccountId] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "account_id", "revision"),)


class UserRow(RecordRow):
    __tablename__ = "users"

    units: Mapped[str]
    goal_distance: Mapped[str]
    weekly_km: Mapped[float]
    weekly_km_source: Mapped[str]
    notify_monday: Mapped[bool]
    timezone: Mapped[str]
    plan_start_date: Mapped[date]
    created_at: Mapped[datetime]


class RunRow(RecordRow):
    __tablename__ = "runs"

    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str]
    external_id: Mapped[str | None]
    distance_m: Mapped[float]
    duration_s: Mapped[float]
    started_at: Mapped[datetime]
    local_date: Mapped[date]
    kind: Mapped[str]
    deleted_at: Mapped[datetime | None]


class RunOverrideRow(RecordRow):
    __tablename__ = "run_overrides"

    run_id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str | None]
    excluded: Mapped[bool]


class BaselineRow(RecordRow):
    __tablename__ = "baselines"

    run_id: Mapped[str | None]
    chosen_by: Mapped[str]
    set_at: Mapped[datetime]


class ForecastRow(RecordRow):
    __tablename__ = "forecasts"

    id: Mapped[str] = mapped_column(primary_key=True)
    baseline_run_id: Mapped[str]
    distance: Mapped[str]
    today_s: Mapped[float]
    week12_s: Mapped[float]
    gain_fraction: Mapped[float]
    weekly: Mapped[list[float]] = mapped_column(ARRAY(Double))
    baseline_distance_m: Mapped[float]
    baseline_duration_s: Mapped[float]
    weekly_km: Mapped[float]
    trigger: Mapped[str]
    computed_at: Mapped[datetime]


class ScenarioRow(RecordRow):
    __tablename__ = "scenarios"

    id: Mapped[str] = mapped_column(primary_key=True)
    extra_weekly_km: Mapped[float]
    week12_s: Mapped[float]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class ConnectionRow(RecordRow):
    __tablename__ = "connections"

    kind: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[str]
    last_sync_at: Mapped[datetime | None]


class EntitlementRow(RecordRow):
    __tablename__ = "entitlements"

    pro: Mapped[bool]
    plan: Mapped[str | None]
    expires_at: Mapped[datetime | None]
