from alembic import context

from twelveout.database import create_engine
from twelveout.settings import DatabaseSettings
from twelveout.tables import metadata

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)
engine = create_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
