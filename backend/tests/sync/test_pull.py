import pytest

from tests.support.device import get_error
from tests.support.factories import LATER, create_forecast, create_run, create_scenario, edit_change
from tests.support.inspection import listen_to_statements


def record_statements(runtime, action):
    statements = []
    with listen_to_statements(runtime, statements.append):
        action()
    return statements


def test_pull_returns_only_changes_after_the_cursor(device):
    edited_run = create_run()
    device.push(edited_run, create_run())
    cursor = device.pull()["cursor"]
    edit = edit_change(edited_run, updatedAt=LATER)
    device.push(edit)

    assert device.pull(cursor) == {"changes": [edit], "cursor": cursor + 1, "hasMore": False}


def test_page_ending_inside_one_push_skips_nothing(device):
    factories = [create_run, create_forecast, create_scenario]
    changes = [factories[index % 3]() for index in range(1400)]
    device.push(*changes[:700])
    device.push(*changes[700:])

    first_page = device.pull()
    second_page = device.pull(first_page["cursor"])

    assert (len(first_page["changes"]), first_page["hasMore"]) == (1000, True)
    assert second_page["hasMore"] is False
    assert first_page["changes"] + second_page["changes"] == changes


@pytest.mark.parametrize(("extra_count", "has_more"), [(0, False), (1, True)])
def test_has_more_at_the_page_boundary(device, extra_count, has_more):
    device.push(*(create_run() for _ in range(1000)))
    device.push(*(create_run() for _ in range(extra_count)))

    assert device.pull()["hasMore"] is has_more


def test_pull_whose_response_was_lost_can_be_repeated(device):
    device.push(create_run())
    cursor = device.pull()["cursor"]
    device.push(create_run())
    lost_page = device.pull(cursor)

    assert device.pull(cursor) == lost_page


@pytest.mark.parametrize("since", [1, 2**70])
def test_cursor_beyond_the_revision_is_refused(device, since):
    assert get_error(device.request("GET", f"/sync?since={since}")) == (409, "cursor_invalid")


def test_pull_without_changes_runs_one_statement(device, runtime):
    device.push(create_run())
    cursor = device.pull()["cursor"]

    assert len(record_statements(runtime, lambda: device.pull(cursor))) == 1


def test_statement_count_does_not_grow_with_the_record_count(device, other_device, runtime):
    def sync_runs(device, run_count):
        device.push(*(create_run() for _ in range(run_count)))
        device.pull()

    small_sync = record_statements(runtime, lambda: sync_runs(device, 2))
    large_sync = record_statements(runtime, lambda: sync_runs(other_device, 1000))

    assert len(large_sync) == len(small_sync)
