from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from twelveout.billing.models import Subscription
from twelveout.billing.verifier import VerifiedPurchase
from twelveout.clock import get_current_time
from twelveout.database import acquire_advisory_lock
from twelveout.errors import (
    AccountDeletedError,
    ReceiptInUseError,
    ReceiptRejectedError,
    ServiceUnavailableError,
)
from twelveout.runtime import Runtime
from twelveout.sync.records import Entitlement
from twelveout.sync.store import list_records, lock_account, write_server_records

logger = structlog.get_logger()

VERIFICATION_INTERVAL = timedelta(days=1)


def redeem_purchase(
    session: Session,
    account_id: UUID,
    purchase: VerifiedPurchase,
    encrypted_receipt: str,
    *,
    should_transfer: bool,
) -> Entitlement:
    """Give the subscription to account_id. Only should_transfer takes it from another account."""
    transaction_id = purchase.original_transaction_id
    subscription = _lock_subscription(session, transaction_id) or Subscription(
        original_transaction_id=transaction_id, account_id=account_id
    )
    if subscription.account_id != account_id and not should_transfer:
        raise ReceiptInUseError("The subscription belongs to another account.")
    # Sorted, so that two opposite moves cannot deadlock.
    affected_account_ids = sorted({account_id, subscription.account_id})
    for affected_account_id in affected_account_ids:
        _lock_affected_account(session, affected_account_id, account_id)

    subscription.account_id = account_id
    subscription.encrypted_receipt = encrypted_receipt
    _apply_purchase(subscription, purchase)
    session.add(subscription)
    for affected_account_id in affected_account_ids:
        _update_entitlement(session, affected_account_id)
    return list_records(session, account_id, Entitlement)[0]


def verify_subscription(runtime: Runtime, transaction_id: str) -> None:
    """Verify the stored receipt again, to follow a renewal, an expiry or a refund."""
    with runtime.begin_transaction() as session:
        subscription = session.get(Subscription, transaction_id)
    if subscription is None:
        return
    encrypted_receipt = subscription.encrypted_receipt
    receipt = runtime.cipher.decrypt_token(encrypted_receipt)
    try:
        purchase = runtime.adapters.receipt_verifier.verify_receipt(receipt)
    except ReceiptRejectedError:
        purchase = None

    with runtime.begin_transaction() as session:
        subscription = _lock_subscription(session, transaction_id)
        # A receipt that was posted during the verification is newer than its result.
        if subscription is None or subscription.encrypted_receipt != encrypted_receipt:
            return
        lock_account(session, subscription.account_id)
        if purchase:
            _apply_purchase(subscription, purchase)
        else:
            session.delete(subscription)
        _update_entitlement(session, subscription.account_id)


def verify_due_subscriptions(runtime: Runtime) -> None:
    """A subscription whose verification fails stays due, and blocks no other."""
    with runtime.begin_transaction() as session:
        transaction_ids = session.scalars(
            select(Subscription.original_transaction_id)
            .where(Subscription.verify_at <= get_current_time())
            .order_by(Subscription.verify_at)
        ).all()
    for transaction_id in transaction_ids:
        try:
            verify_subscription(runtime, transaction_id)
        except Exception:
            logger.exception("subscription_not_verified")


def _lock_subscription(session: Session, transaction_id: str) -> Subscription | None:
    # An advisory lock, because the row may not exist yet.
    acquire_advisory_lock(session, f"subscription:{transaction_id}")
    return session.get(Subscription, transaction_id)


def _lock_affected_account(session: Session, account_id: UUID, caller_id: UUID) -> None:
    try:
        lock_account(session, account_id)
    except AccountDeletedError as error:
        if account_id == caller_id:
            raise
        # account_deleted would make the caller's phone erase its data.
        raise ServiceUnavailableError("The receipt's previous owner changed. Retry.") from error


def _apply_purchase(subscription: Subscription, purchase: VerifiedPurchase) -> None:
    now = get_current_time()
    subscription.plan = purchase.plan
    subscription.expires_at = purchase.expires_at
    subscription.verify_at = now + VERIFICATION_INTERVAL
    if now < purchase.expires_at < subscription.verify_at:
        subscription.verify_at = purchase.expires_at


def _update_entitlement(session: Session, account_id: UUID) -> None:
    now = get_current_time()
    latest = session.scalar(
        select(Subscription)
        .where(Subscription.account_id == account_id)
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    )
    entitlement = Entitlement(
        pro=latest is not None and latest.expires_at > now,
        plan=latest.plan if latest else None,
        expires_at=latest.expires_at if latest else None,
        updated_at=now,
    )
    write_server_records(session, account_id, [entitlement])
