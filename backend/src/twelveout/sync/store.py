"""Reads records, and writes them under the account's revision lock."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Table, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from twelveout.account.models import Account
from twelveout.errors import AccountDeletedError
from twelveout.outbox import notify_after_commit
from twelveout.sync.record_types import RECORD_TYPES, RecordKey, get_record_key
from twelveout.sync.records import Record

RecordT = TypeVar("RecordT", bound=Record)


def lock_account(session: Session, account_id: UUID) -> Account:
    """Serialise the account's writers until commit, so that revisions commit in order."""
    account = session.scalar(
        select(Account)
        .where(Account.id == account_id)
        # FOR NO KEY UPDATE: a plain FOR UPDATE deadlocks with foreign key checks.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if account is None:
        raise AccountDeletedError
    return account


def list_records(
    session: Session, account_id: UUID, schema: type[RecordT], *conditions: ColumnElement[bool]
) -> list[RecordT]:
    table = RECORD_TYPES[schema].table
    statement = select(table).where(table.c.account_id == account_id, *conditions)
    rows = session.execute(statement.order_by(table.c.revision))
    return [schema.model_validate(row._asdict()) for row in rows]


def find_record(
    session: Session, account_id: UUID, schema: type[RecordT], *conditions: ColumnElement[bool]
) -> RecordT | None:
    return next(iter(list_records(session, account_id, schema, *conditions)), None)


def load_stored_versions(
    session: Session, account_id: UUID, records: Sequence[Record]
) -> dict[RecordKey, Record]:
    """Return the stored version of each of records that has one, in one query per table."""
    keys_by_schema: dict[type[Record], list[str | None]] = defaultdict(list)
    for schema, key in map(get_record_key, records):
        keys_by_schema[schema].append(key)

    stored_records: list[Record] = []
    for schema, keys in keys_by_schema.items():
        record_type = RECORD_TYPES[schema]
        key_field = record_type.key_field
        conditions = [record_type.table.c[key_field].in_(keys)] if key_field else []
        stored_records += list_records(session, account_id, schema, *conditions)
    return {get_record_key(record): record for record in stored_records}


def save_records(session: Session, locked_account: Account, records: Sequence[Record]) -> None:
    """Upsert records, each with the next revision, and notify the account after the commit."""
    rows_by_schema: dict[type[Record], dict[RecordKey, dict[str, Any]]] = defaultdict(dict)
    for revision, record in enumerate(records, start=locked_account.revision + 1):
        row = record.model_dump() | {"account_id": locked_account.id, "revision": revision}
        # One statement cannot write a row twice, so the last version of a record is kept.
        rows_by_schema[type(record)][get_record_key(record)] = row

    for schema, rows in rows_by_schema.items():
        _upsert_rows(session, RECORD_TYPES[schema].table, list(rows.values()))

    if records:
        locked_account.revision += len(records)
        notify_after_commit(session, locked_account.id)


def _upsert_rows(session: Session, table: Table, rows: list[dict[str, Any]]) -> None:
    """Pass rows as one JSON parameter, since executemany would run one statement for each."""
    source = (
        func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
        .table_valued(*(column(target.name, target.type) for target in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(source))
    new_values = {
        target.name: statement.excluded[target.name]
        for target in table.columns
        if not target.primary_key
    }
    session.execute(statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values))


def write_server_records(
    session: Session, account_id: UUID, records: Sequence[Record]
) -> list[Record]:
    """Save those of records that differ from the stored version in more than updated_at.

    For records whose only writer is the server. Returns the saved records, whose updated_at is
    raised above the stored version's if necessary.
    """
    account = lock_account(session, account_id)
    stored_versions = load_stored_versions(session, account_id, records)
    changed_records: list[Record] = []
    for record in records:
        stored = stored_versions.get(get_record_key(record))
        if stored is None:
            changed_records.append(record)
        elif record.model_copy(update={"updated_at": stored.updated_at}) != stored:
            updated_at = max(record.updated_at, stored.updated_at + timedelta(milliseconds=1))
            changed_records.append(record.model_copy(update={"updated_at": updated_at}))
    save_records(session, account, changed_records)
    return changed_records
