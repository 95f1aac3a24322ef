import pytest

from tests.support.device import get_error
from tests.support.factories import create_run
from tests.support.inspection import dump_tables, restore_tables


@pytest.fixture
def lost_cursor(runtime, device, second_device):
    """A cursor that device got after the backup from which the database is now restored."""
    backup = dump_tables(runtime)
    device.push(create_run(), create_run())
    cursor = device.pull()["cursor"]
    restore_tables(runtime, backup)
    return cursor


@pytest.mark.parametrize("new_run_count", [0, 2, 3])
def test_lost_cursor_is_refused_whatever_another_device_syncs(
    device, second_device, lost_cursor, new_run_count
):
    second_device.push(*(create_run() for _ in range(new_run_count)))
    second_device.pull()

    response = device.request("GET", f"/sync?since={lost_cursor}")

    assert get_error(response) == (409, "cursor_invalid")


def test_lost_cursor_is_refused_after_the_device_itself_pushes(device, lost_cursor):
    device.push(*(create_run() for _ in range(3)))

    response = device.request("GET", f"/sync?since={lost_cursor}")

    assert get_error(response) == (409, "cursor_invalid")


def test_cursor_from_before_the_backup_stays_valid(runtime, device, second_device):
    device.push(create_run())
    cursor = device.pull()["cursor"]
    backup = dump_tables(runtime)
    second_device.push(create_run())
    restore_tables(runtime, backup)
    new_run = create_run()
    second_device.push(new_run)

    assert device.pull(cursor)["changes"] == [new_run]
