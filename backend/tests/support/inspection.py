from contextlib import contextmanager

from sqlalchemy import text

from dev.statements import add_statement_listener
from twelveout.tables import metadata


def dump_tables(runtime):
    """Return the rows of each table that has any, by table name."""
    with runtime.engine.connect() as connection:
        rows = {
            name: connection.execute(table.select()).all()
            for name, table in metadata.tables.items()
        }
    return {name: table_rows for name, table_rows in rows.items() if table_rows}


def restore_tables(runtime, rows_by_table):
    """Replace all rows with the result of an earlier dump_tables."""
    with runtime.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
        for table in metadata.sorted_tables:
            for row in rows_by_table.get(table.name, []):
                connection.execute(table.insert(), row._asdict())


def list_files(runtime, account_id):
    response = runtime.storage.client.list_objects_v2(Bucket=runtime.storage.bucket)
    return [item["Key"] for item in response.get("Contents", []) if account_id in item["Key"]]


def is_waiting_for_lock(runtime):
    with runtime.engine.connect() as connection:
        return connection.scalar(
            text(
                "SELECT count(*) > 0 FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


@contextmanager
def listen_to_statements(runtime, callback):
    """Call callback(statement) before each SQL statement."""
    remove_listener = add_statement_listener(runtime.engine, callback)
    try:
        yield
    finally:
        remove_listener()
