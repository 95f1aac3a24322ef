from contextlib import contextmanager

from sqlalchemy import event, text

from twelveout.tables import metadata


def dump_tables(runtime):
    """Return the rows of each table that has any, by table name."""
    with runtime.engine.connect() as connection:
        rows = {
            name: connection.execute(table.select()).all()
            for name, table in metadata.tables.items()
        }
    return {name: table_rows for name, table_rows in rows.items() if table_rows}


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

    def handle_event(_connection, _cursor, statement, *_):
        callback(statement)

    event.listen(runtime.engine, "before_cursor_execute", handle_event)
    try:
        yield
    finally:
        event.remove(runtime.engine, "before_cursor_execute", handle_event)
