from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.prepare import create_alembic_config
from twelveout.tables import metadata


def test_models_match_the_migrations(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table(runtime, dev_settings):
    config = create_alembic_config(dev_settings.database_url)

    command.downgrade(config, "base")
    table_names = inspect(runtime.engine).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
