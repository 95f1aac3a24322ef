import pytest

from dev.prepare import PrerequisiteError, check_redis, create_database
from tests.support.network import find_free_port


def test_unreachable_postgresql_names_its_variable():
    with pytest.raises(PrerequisiteError, match=r"(?s)PostgreSQL is unreachable.*DATABASE_URL"):
        create_database(f"postgresql://127.0.0.1:{find_free_port()}/twelveout")


def test_unreachable_redis_names_its_variable():
    with pytest.raises(PrerequisiteError, match=r"(?s)Redis is unreachable.*REDIS_URL"):
        check_redis(f"redis://127.0.0.1:{find_free_port()}")
