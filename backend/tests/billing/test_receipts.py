from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from tests.support.device import get_error
from tests.support.factories import EARLIER, create_receipt, format_time_from_now
from tests.support.inspection import dump_tables
from twelveout.billing import service
from twelveout.billing.models import Subscription
from twelveout.billing.service import verify_due_subscriptions
from twelveout.billing.verifier import VerifiedPurchase
from twelveout.clock import get_current_time
from twelveout.errors import ServiceUnavailableError


def get_entitlement(device):
    [entitlement] = device.pull_records("entitlement")
    return entitlement


def fail_verification(_receipt):
    raise ServiceUnavailableError("The store is down.")


@pytest.fixture
def verify_after(runtime, monkeypatch):
    """Return a function that runs the periodic verification at a later time."""

    def verify(**offset):
        later = get_current_time() + timedelta(**offset)
        monkeypatch.setattr(service, "get_current_time", lambda: later)
        verify_due_subscriptions(runtime)

    return verify


def test_verified_receipt_grants_pro(device):
    expires_at = format_time_from_now(days=7)

    body = device.submit_receipt(create_receipt(plan="weekly", expiresAt=expires_at)).json()

    assert (body["pro"], body["plan"], body["expiresAt"]) == (True, "weekly", expires_at)


def test_pro_follows_the_account_to_another_device(device, second_device):
    entitlement = device.submit_receipt(create_receipt()).json()

    assert get_entitlement(second_device) == entitlement


def test_repeated_receipt_does_not_advance_the_revision(device):
    receipt = create_receipt()
    device.submit_receipt(receipt)
    device.submit_receipt(receipt)

    assert device.pull()["cursor"] == 1


@pytest.mark.parametrize("receipt", ["invalid", "dev-receipt:{}"])
def test_rejected_receipt_grants_nothing(device, receipt):
    assert get_error(device.submit_receipt(receipt)) == (422, "receipt_rejected")
    assert device.pull()["changes"] == []


def test_store_outage_is_not_a_rejection(device, runtime, monkeypatch):
    monkeypatch.setattr(runtime.receipt_verifier, "verify_receipt", fail_verification)

    assert get_error(device.submit_receipt(create_receipt())) == (503, "service_unavailable")


def test_expired_receipt_ends_pro(device):
    device.submit_receipt(create_receipt())

    assert device.submit_receipt(create_receipt(expiresAt=EARLIER)).json()["pro"] is False


def test_expired_subscription_does_not_hide_an_active_one(device):
    device.submit_receipt(create_receipt())
    old_receipt = create_receipt(originalTransactionId="old", expiresAt=EARLIER)

    assert device.submit_receipt(old_receipt).json()["pro"] is True


def test_restoring_on_another_account_moves_the_subscription(device, other_device):
    receipt = create_receipt()
    device.submit_receipt(receipt)

    other_device.submit_receipt(receipt, should_transfer=True)

    assert (get_entitlement(device)["pro"], get_entitlement(other_device)["pro"]) == (False, True)


def test_receipt_without_a_transfer_stays_with_its_account(device, other_device):
    receipt = create_receipt()
    device.submit_receipt(receipt)

    assert get_error(other_device.submit_receipt(receipt)) == (409, "receipt_in_use")
    assert (get_entitlement(device)["pro"], other_device.pull()["changes"]) == (True, [])


def test_verification_holds_no_database_connection(device, runtime, monkeypatch, verify_after):
    verify_receipt = runtime.receipt_verifier.verify_receipt
    connection_counts = []

    def count_connections(receipt):
        connection_counts.append(runtime.engine.pool.checkedout())
        return verify_receipt(receipt)

    monkeypatch.setattr(runtime.receipt_verifier, "verify_receipt", count_connections)

    device.submit_receipt(create_receipt())
    verify_after(hours=25)

    assert connection_counts == [0, 0]


def test_receipt_posted_during_a_verification_is_kept(device, runtime, monkeypatch, verify_after):
    device.submit_receipt(create_receipt(expiresAt=format_time_from_now(hours=1)))
    verify_receipt = runtime.receipt_verifier.verify_receipt

    def renew_then_verify(receipt):
        monkeypatch.setattr(runtime.receipt_verifier, "verify_receipt", verify_receipt)
        device.submit_receipt(create_receipt())
        return verify_receipt(receipt)

    monkeypatch.setattr(runtime.receipt_verifier, "verify_receipt", renew_then_verify)

    verify_after(hours=2)

    assert get_entitlement(device)["pro"] is True


def test_unreadable_receipt_blocks_no_other_verification(
    device, other_device, runtime, verify_after
):
    device.submit_receipt(create_receipt(expiresAt=format_time_from_now(minutes=30)))
    with runtime.begin_transaction() as session:
        session.execute(update(Subscription).values(encrypted_receipt="unreadable"))
    expires_at = format_time_from_now(hours=1)
    other_device.submit_receipt(create_receipt(originalTransactionId="other", expiresAt=expires_at))

    verify_after(hours=2)

    assert get_entitlement(other_device)["pro"] is False


def test_lapse_is_followed_at_expiry(device, verify_after):
    device.submit_receipt(create_receipt(expiresAt=format_time_from_now(hours=1)))

    verify_after(hours=2)

    assert get_entitlement(device)["pro"] is False


def test_renewal_is_followed_at_expiry(device, runtime, monkeypatch, verify_after):
    device.submit_receipt(create_receipt(expiresAt=format_time_from_now(hours=1)))
    renewed_until = format_time_from_now(days=7)
    renewal = VerifiedPurchase("transaction-1", "weekly", datetime.fromisoformat(renewed_until))
    monkeypatch.setattr(runtime.receipt_verifier, "verify_receipt", lambda _: renewal)

    verify_after(hours=2)

    entitlement = get_entitlement(device)
    assert (entitlement["pro"], entitlement["expiresAt"]) == (True, renewed_until)


def test_refund_is_followed_by_the_daily_verification(device, runtime, verify_after):
    receipt = create_receipt()
    device.submit_receipt(receipt)
    runtime.receipt_verifier.refund_receipt(receipt)

    verify_after(hours=25)

    assert get_entitlement(device)["pro"] is False


def test_store_outage_during_verification_keeps_pro(device, runtime, monkeypatch, verify_after):
    device.submit_receipt(create_receipt())
    monkeypatch.setattr(runtime.receipt_verifier, "verify_receipt", fail_verification)

    verify_after(hours=25)

    assert get_entitlement(device)["pro"] is True


def test_receipt_refunded_by_the_dev_route_cannot_be_restored(client, device):
    receipt = create_receipt()
    device.submit_receipt(receipt)

    client.post("/dev/billing/refund", json={"originalTransactionId": "transaction-1"})

    assert get_error(device.submit_receipt(receipt)) == (422, "receipt_rejected")
    assert get_entitlement(device)["pro"] is False


def test_receipt_is_stored_encrypted(device, runtime):
    device.submit_receipt(create_receipt())

    assert "dev-receipt" not in str(dump_tables(runtime)["subscriptions"])
