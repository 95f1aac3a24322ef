from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    URL,
    DateTime,
    Double,
    Engine,
    ForeignKey,
    MetaData,
    Text,
    func,
    make_url,
    select,
)
from sqlalchemy import create_engine as create_sqlalchemy_engine
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry

# Requests and WebSockets each have a share of the pool and wait for it without holding a thread.
# Otherwise the thread pool and the connection pool deadlock under load.
REQUEST_CONNECTION_COUNT = 12
WEBSOCKET_CONNECTION_COUNT = 3

# Deleting an account deletes every row that has a column of this type.
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text, float: Double},
    )


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str) -> Engine:
    return create_sqlalchemy_engine(
        parse_database_url(database_url),
        pool_size=REQUEST_CONNECTION_COUNT + WEBSOCKET_CONNECTION_COUNT,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait until no other transaction holds key, and hold it until this one ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
