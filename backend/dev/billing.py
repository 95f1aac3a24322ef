"""Stands in for an app store. A subscription's state is the latest receipt posted for it."""

from pydantic import ValidationError
from redis import Redis, RedisError

from twelveout.billing.verifier import VerifiedPurchase
from twelveout.errors import ReceiptRejectedError, ServiceUnavailableError
from twelveout.schemas import Identifier, Schema, Timestamp
from twelveout.sync.records import Plan

RECEIPT_PREFIX = "dev-receipt:"


class DevReceipt(Schema):
    original_transaction_id: Identifier
    plan: Plan
    expires_at: Timestamp


class FakeReceiptVerifier:
    """Keeps refunds in Redis, so that API processes and the worker agree."""

    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._refunds_key = f"{namespace}:refunded-receipts"

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise ReceiptRejectedError(f"receipt does not start with {RECEIPT_PREFIX}")
        try:
            content = DevReceipt.model_validate_json(receipt.removeprefix(RECEIPT_PREFIX))
            is_refunded = self._redis.sismember(self._refunds_key, receipt)
        except ValidationError as error:
            raise ReceiptRejectedError("receipt is malformed.") from error
        except RedisError as error:
            raise ServiceUnavailableError("The fake store is unavailable.") from error
        if is_refunded:
            raise ReceiptRejectedError("receipt was refunded.")
        return VerifiedPurchase(content.original_transaction_id, content.plan, content.expires_at)

    def refund_receipt(self, receipt: str) -> None:
        self._redis.sadd(self._refunds_key, receipt)
