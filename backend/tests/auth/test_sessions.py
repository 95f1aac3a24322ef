from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from tests.support.device import Device, get_error, sign_in
from tests.support.factories import EARLIER
from tests.support.inspection import dump_tables
from twelveout.account.models import Account
from twelveout.auth import sessions
from twelveout.auth.models import UsedNonce
from twelveout.auth.service import delete_expired_credentials

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture
def expired_device(client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(sessions, "SESSION_LIFETIME", timedelta(days=-1))
        return sign_in(client, "runner-a")


def renew_session(device):
    body = device.request("POST", "/auth/renew").raise_for_status().json()
    return Device(device.client, body["sessionToken"], device.account_id)


def test_renewed_token_works(device):
    assert renew_session(device).request("GET", "/sync").status_code == 200


def test_renewal_extends_the_stored_session(device, runtime, monkeypatch):
    [before] = dump_tables(runtime)["auth_sessions"]
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(days=100))

    renew_session(device)

    [after] = dump_tables(runtime)["auth_sessions"]
    assert after.expires_at - before.expires_at >= timedelta(days=10)


def test_old_token_works_when_the_renewal_response_is_lost(device):
    renew_session(device)

    assert device.request("GET", "/sync").status_code == 200


def test_sign_out_revokes_every_token_of_the_session(device):
    assert renew_session(device).request("DELETE", "/auth/session").status_code == 204

    assert get_error(device.request("POST", "/auth/renew")) == UNAUTHORIZED


def test_sign_out_leaves_other_devices_signed_in(device, second_device):
    device.request("DELETE", "/auth/session")

    assert second_device.request("GET", "/sync").status_code == 200


def test_expired_token_is_refused(expired_device):
    assert get_error(expired_device.request("GET", "/sync")) == UNAUTHORIZED


def test_empty_database_does_not_report_a_deleted_account(device, runtime):
    with runtime.begin_transaction() as session:
        session.execute(delete(Account))

    assert get_error(device.request("GET", "/sync")) == UNAUTHORIZED


def test_only_expired_sessions_are_purged(expired_device, other_device, runtime):
    delete_expired_credentials(runtime)

    [remaining] = dump_tables(runtime)["auth_sessions"]
    assert str(remaining.account_id) == other_device.account_id


def test_only_expired_nonces_are_purged(client, device, runtime):
    with runtime.begin_transaction() as session:
        session.execute(update(UsedNonce).values(expires_at=EARLIER))
    sign_in(client, "runner-b")

    delete_expired_credentials(runtime)

    assert len(dump_tables(runtime)["used_nonces"]) == 1
