"""fixtures/schema_0001.sql is a pg_dump with rows in every table. Never regenerate it."""

import json
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from dev.prepare import (
    create_database,
    drop_database,
    prepare_database,
)
from dev.runtime import DevRuntime
from dev.settings import create_settings
from tests.support.device import Device
from tests.support.inspection import dump_tables
from twelveout.account.models import Account
from twelveout.activity.models import ActivityLink
from twelveout.auth.models import AuthSession
from twelveout.auth.sessions import SessionClaims, extend_session
from twelveout.billing.models import Subscription
from twelveout.database import parse_database_url
from twelveout.jobs.models import Job
from twelveout.tables import metadata
from twelveout.tasks import JOB_TYPES

DUMP_PATH = Path(__file__).with_name("fixtures") / "schema_0001.sql"
EXPECTED = json.loads(DUMP_PATH.with_suffix(".json").read_text())


@pytest.fixture(scope="module")
def migrated_runtime(dev_settings, keys):
    """A runtime on a database that was loaded from the dump, then migrated."""
    url = parse_database_url(dev_settings.database_url)
    database_url = url.set(database=f"{url.database}_dump").render_as_string(hide_password=False)
    dump_keys = keys.model_copy(update={"token_encryption_key": EXPECTED["tokenEncryptionKey"]})
    dump_settings = dev_settings.model_copy(update={"database_url": database_url})
    runtime = DevRuntime(create_settings(dump_settings, dump_keys), dump_keys)
    create_database(database_url)
    try:
        with runtime.engine.begin() as connection:
            connection.exec_driver_sql(DUMP_PATH.read_text())
        # The dump empties its connection's search_path.
        runtime.engine.dispose()
        prepare_database(database_url)
        yield runtime
    finally:
        runtime.engine.dispose()
        drop_database(database_url)


def list_schema_differences(runtime):
    with runtime.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), metadata)


def test_models_match_the_migrations(runtime):
    assert list_schema_differences(runtime) == []


def test_models_match_the_migrated_dump(migrated_runtime):
    assert list_schema_differences(migrated_runtime) == []


def test_migrated_dump_keeps_every_row(migrated_runtime):
    rows_by_table = dump_tables(migrated_runtime)

    row_counts = {name: len(rows_by_table.get(name, [])) for name in EXPECTED["rowCounts"]}

    assert row_counts == EXPECTED["rowCounts"]


@pytest.fixture
def stored_device(migrated_runtime, start_api):
    """The dump's signed-in device."""
    with migrated_runtime.begin_transaction() as session:
        auth_session = session.scalars(select(AuthSession)).one()
        claims = SessionClaims(auth_session.id, auth_session.account_id)
        session_token = extend_session(session, migrated_runtime.settings, claims).session_token
    return Device(start_api(migrated_runtime), session_token, str(claims.account_id))


def test_migrated_dump_accepts_the_stored_cursor(stored_device):
    assert stored_device.pull(EXPECTED["page"]["cursor"])["changes"] == []


def test_migrated_dump_serves_every_record(stored_device):
    assert stored_device.pull() == EXPECTED["page"]


def test_migrated_dump_has_readable_credentials(migrated_runtime):
    columns = {
        "appleToken": Account.encrypted_apple_token,
        "receipt": Subscription.encrypted_receipt,
        "activityAccessToken": ActivityLink.encrypted_access_token,
        "activityRefreshToken": ActivityLink.encrypted_refresh_token,
    }
    with migrated_runtime.begin_transaction() as session:
        secrets = {
            name: migrated_runtime.cipher.decrypt_token(session.scalar(select(column)))
            for name, column in columns.items()
        }

    assert secrets == EXPECTED["secrets"]


def test_migrated_dump_has_only_jobs_that_the_worker_knows(migrated_runtime):
    with migrated_runtime.begin_transaction() as session:
        job_names = set(session.scalars(select(Job.name)))

    assert job_names <= JOB_TYPES.keys()
