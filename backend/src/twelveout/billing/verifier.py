from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from twelveout.errors import ReceiptRejectedError
from twelveout.sync.records import Plan


@dataclass(frozen=True)
class VerifiedPurchase:
    original_transaction_id: str
    plan: Plan
    expires_at: datetime


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the store's current state of the subscription, renewals included.

        Raises ReceiptRejectedError if receipt is invalid or refunded, and
        ServiceUnavailableError if the store cannot answer.
        """


class RejectingReceiptVerifier:
    """The production verifier while the app is integrated with no store."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise ReceiptRejectedError("This server accepts no receipts.")
