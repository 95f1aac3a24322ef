from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from tests.support.device import get_error, sign_in
from tests.support.factories import create_run, create_scenario
from tests.support.inspection import is_waiting_for_lock, listen_to_statements
from tests.support.waiting import wait_until
from twelveout.account.deletion import erase_account
from twelveout.sync.push import apply_changes
from twelveout.sync.schemas import CHANGE_ADAPTER


def test_pull_between_two_concurrent_pushes_misses_neither(client, device, second_device, runtime):
    third_device = sign_in(client, "runner-a")
    first_run, second_run = create_run(), create_run()

    with ThreadPoolExecutor() as executor:
        with runtime.begin_transaction() as session:
            change = CHANGE_ADAPTER.validate_python(first_run)
            apply_changes(session, UUID(device.account_id), [change], max_record_count=10)
            second_push = executor.submit(second_device.push, second_run)
            wait_until(lambda: second_push.done() or is_waiting_for_lock(runtime))
            first_page = third_device.pull()
        second_push.result()
    second_page = third_device.pull(first_page["cursor"])

    assert first_page["changes"] + second_page["changes"] == [first_run, second_run]


def test_push_committed_between_the_queries_of_a_pull_is_not_skipped(
    device, second_device, runtime
):
    existing_run, late_changes = create_run(), [create_run(), create_scenario()]
    device.push(existing_run)
    pending_pushes = [late_changes]

    def push_before_scenario_query(statement):
        if "FROM scenarios" in statement and pending_pushes:
            second_device.push(*pending_pushes.pop())

    with listen_to_statements(runtime, push_before_scenario_query):
        first_page = device.pull()

    assert first_page["changes"] == [existing_run]
    assert device.pull(first_page["cursor"])["changes"] == late_changes


def test_push_that_waits_for_a_deletion_reports_it(device, runtime):
    with ThreadPoolExecutor() as executor:
        with runtime.begin_transaction() as session:
            erase_account(session, UUID(device.account_id))
            push = executor.submit(device.request, "POST", "/sync", json={"changes": []})
            wait_until(lambda: is_waiting_for_lock(runtime))

        assert get_error(push.result()) == (401, "account_deleted")


def test_more_clients_than_threads_and_connections_all_succeed(device):
    client_count = 100
    with ThreadPoolExecutor(client_count) as executor:
        list(executor.map(device.push, [create_run() for _ in range(client_count)]))

    page = device.pull()
    assert (len(page["changes"]), page["cursor"]) == (client_count, client_count)
