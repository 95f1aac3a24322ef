"""Records that the server stores with other values than the pushed ones."""

import pytest

from tests.support.factories import (
    EARLIER,
    ERASED_RUN_FIELDS,
    LATER,
    create_connection,
    create_run,
    edit_change,
)

NEWEST = "2025-03-03T10:00:00.000Z"


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
@pytest.mark.parametrize("stale_time", [None, EARLIER])
def test_last_import_time_never_goes_backwards(device, order, stale_time):
    imported = create_connection(lastSyncAt=LATER, updatedAt=LATER)
    denied = create_connection(status="denied", lastSyncAt=stale_time, updatedAt=NEWEST)

    for index in order:
        device.push([imported, denied][index])

    assert device.pull()["changes"] == [edit_change(denied, lastSyncAt=LATER)]


def test_import_time_from_a_fast_clock_is_corrected_by_the_next_import(device):
    device.push(create_connection(lastSyncAt="2099-01-01T00:00:00.000Z", updatedAt=LATER))
    corrected = create_connection(lastSyncAt=NEWEST, updatedAt=NEWEST)

    device.push(corrected)

    assert device.pull()["changes"] == [corrected]


def test_repeated_stale_connection_does_not_advance_the_revision(device):
    denied = create_connection(status="denied", updatedAt=LATER)
    device.push(create_connection(lastSyncAt=EARLIER), denied)
    first_page = device.pull()

    device.push(denied)

    assert device.pull() == first_page


def test_deleted_run_loses_its_data(device):
    run = create_run()
    device.push(run)
    deleted = edit_change(run, deletedAt=LATER, updatedAt=LATER)

    device.push(deleted)

    assert device.pull()["changes"] == [edit_change(deleted, **ERASED_RUN_FIELDS)]


def test_repeated_deletion_is_applied_once(device):
    deleted = create_run(deletedAt=LATER)

    results = device.push(deleted) + device.push(deleted)

    assert (results, device.pull()["cursor"]) == ([{"status": "applied"}] * 2, 1)


def test_newer_edit_restores_a_deleted_run_with_its_data(device):
    deleted = create_run(deletedAt=EARLIER)
    device.push(deleted)
    edited = edit_change(deleted, deletedAt=None, updatedAt=LATER)

    device.push(edited)

    assert device.pull()["changes"] == [edited]
