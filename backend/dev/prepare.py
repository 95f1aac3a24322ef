"""Checks the prerequisites, then creates and migrates a database."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis, RedisError

from twelveout.database import parse_database_url
from twelveout.runtime import REDIS_TIMEOUTS

BACKEND_DIRECTORY = Path(__file__).parent.parent


class PrerequisiteError(Exception):
    pass


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, **REDIS_TIMEOUTS).ping()
    except RedisError as error:
        raise PrerequisiteError(
            f"Redis is unreachable: {error}\n"
            "Start it, or set REDIS_URL, for example to redis://localhost:6379/0."
        ) from error


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    url = parse_database_url(database_url).set(drivername="postgresql", database="postgres")
    conninfo = url.render_as_string(hide_password=False)
    try:
        with psycopg.connect(conninfo, autocommit=True, connect_timeout=5) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise PrerequisiteError(
            f"PostgreSQL is unreachable or refused the request: {error}\n"
            "Start it, or set DATABASE_URL to a role that can create databases, for example to "
            "postgresql://user:password@localhost:5432/twelveout_dev."
        ) from error


def create_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(parse_database_url(database_url).database))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_redis_keys(redis_url: str, namespace: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{namespace}:*"):
            redis.delete(key)


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")
