"""The contents of a data export."""

import csv
import io
import json
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy.orm import Session

from twelveout.account.models import Account
from twelveout.activity.links import find_link
from twelveout.activity.models import ActivityLink
from twelveout.forecast.deduplication import DistinctRun, deduplicate_runs
from twelveout.sync.record_types import RECORD_TYPES
from twelveout.sync.records import Forecast, Record, Run, RunOverride
from twelveout.sync.store import list_records

FORMULA_PREFIXES = ("=", "+", "-", "@")


def build_archive(session: Session, account: Account) -> bytes:
    """Return a zip with everything as JSON, and the deduplicated runs and forecasts as CSV."""
    records_by_name = {
        record_type.name: [
            record.model_dump(mode="json", by_alias=True)
            for record in list_records(session, account.id, schema)
        ]
        for schema, record_type in RECORD_TYPES.items()
    }
    link = find_link(session, ActivityLink.account_id == account.id)
    account_fields = {
        "id": str(account.id),
        "provider": account.provider,
        "email": account.email,
        "activityAthleteId": str(link.athlete_id) if link else None,
    }
    distinct_runs = deduplicate_runs(
        list_records(session, account.id, Run), list_records(session, account.id, RunOverride)
    )
    run_rows = [_create_run_row(run) for run in distinct_runs]
    forecast_rows = records_by_name[RECORD_TYPES[Forecast].name]

    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        data = {"account": account_fields, "records": records_by_name}
        archive.writestr("data.json", json.dumps(data, indent=2))
        archive.writestr("runs.csv", _format_csv([*_list_columns(Run), "excluded"], run_rows))
        archive.writestr("forecasts.csv", _format_csv(_list_columns(Forecast), forecast_rows))
    return buffer.getvalue()


def _create_run_row(run: DistinctRun) -> dict[str, Any]:
    fields = run.record.model_dump(mode="json", by_alias=True)
    return fields | {"kind": run.kind, "excluded": run.is_excluded}


def _list_columns(schema: type[Record]) -> list[str]:
    return [field.alias or name for name, field in schema.model_fields.items()]


def _format_csv(columns: list[str], rows: list[dict[str, Any]]) -> str:
    output = io.StringIO()
    # Quoted, so that a spreadsheet that splits on semicolons keeps each text in one cell.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(columns)
    writer.writerows(map(_escape_formula, row.values()) for row in rows)
    return output.getvalue()


def _escape_formula(value: object) -> object:
    is_formula = isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value
