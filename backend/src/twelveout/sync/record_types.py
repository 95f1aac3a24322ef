"""Maps each record schema to its name on the wire, its table and its key."""

from dataclasses import dataclass

from sqlalchemy import Table

from twelveout.sync import models, records
from twelveout.sync.records import Record
from twelveout.sync.schemas import CHANGE_ADAPTER, Change

RecordKey = tuple[type[Record], str | None]


@dataclass(frozen=True)
class RecordType:
    name: str
    model: type[models.RecordRow]
    key_field: str | None  # None for a record that an account has at most once.

    @property
    def table(self) -> Table:
        return self.model.metadata.tables[self.model.__tablename__]


RECORD_TYPES: dict[type[Record], RecordType] = {
    records.User: RecordType("user", models.UserRow, None),
    records.Run: RecordType("run", models.RunRow, "id"),
    records.RunOverride: RecordType("runOverride", models.RunOverrideRow, "run_id"),
    records.Baseline: RecordType("baseline", models.BaselineRow, None),
    records.Forecast: RecordType("forecast", models.ForecastRow, "id"),
    records.Scenario: RecordType("scenario", models.ScenarioRow, "id"),
    records.Connection: RecordType("connection", models.ConnectionRow, "kind"),
    records.Entitlement: RecordType("entitlement", models.EntitlementRow, None),
}


def get_record_key(record: Record) -> RecordKey:
    """Return what identifies record within an account."""
    key_field = RECORD_TYPES[type(record)].key_field
    return type(record), getattr(record, key_field) if key_field else None


def create_change(record: Record) -> Change:
    name = RECORD_TYPES[type(record)].name
    return CHANGE_ADAPTER.validate_python({"type": name, "record": record})
