import json
from pathlib import Path

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.prepare import create_alembic_config
from tests.support.device import sign_in
from twelveout.tables import metadata

FIXTURES_DIRECTORY = Path(__file__).with_name("fixtures")


def test_models_match_the_migrations(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_data_of_the_first_schema_survives_every_migration(runtime, dev_settings, client):
    config = create_alembic_config(dev_settings.database_url)
    command.downgrade(config, "base")
    command.upgrade(config, "0001")
    with runtime.engine.begin() as connection:
        connection.exec_driver_sql((FIXTURES_DIRECTORY / "schema_0001_data.sql").read_text())

    command.upgrade(config, "head")

    expected_changes = json.loads((FIXTURES_DIRECTORY / "schema_0001_changes.json").read_text())
    assert sign_in(client, "fixture-runner").pull()["changes"] == expected_changes
