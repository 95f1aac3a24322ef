from uuid import UUID

from tests.support.factories import LATER, create_connection
from twelveout.sync.records import Connection
from twelveout.sync.store import write_server_records


def write_connection(runtime, device, **fields):
    connection = Connection.model_validate(create_connection(kind="activity", **fields)["record"])
    with runtime.begin_transaction() as session:
        return write_server_records(session, UUID(device.account_id), [connection])


def test_unchanged_server_record_is_not_written_again(runtime, device):
    write_connection(runtime, device)

    assert write_connection(runtime, device, updatedAt=LATER) == []
    assert device.pull()["cursor"] == 1


def test_server_write_is_newer_than_the_version_it_replaces(runtime, device):
    write_connection(runtime, device, updatedAt=LATER)

    write_connection(runtime, device, status="error")

    [connection] = device.pull_records("connection")
    assert (connection["status"], connection["updatedAt"]) == ("error", "2025-03-03T09:00:00.001Z")
