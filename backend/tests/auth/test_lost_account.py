import pytest

from tests.support.device import create_sign_in_body
from tests.support.inspection import restore_tables


def request_lost_account_id(client, previous_device, provider="google"):
    body = create_sign_in_body(client, "runner-a", provider)
    body["previousAccountId"] = previous_device.account_id
    return client.post(f"/auth/{provider}", json=body).raise_for_status().json()["lostAccountId"]


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_account_newer_than_the_backup_is_lost(runtime, client, device, provider):
    restore_tables(runtime, {})

    assert request_lost_account_id(client, device, provider) == device.account_id


def test_existing_account_is_not_lost(client, other_device):
    assert request_lost_account_id(client, other_device) is None


def test_deleted_account_is_not_lost(client, device):
    device.delete_account()

    assert request_lost_account_id(client, device) is None
