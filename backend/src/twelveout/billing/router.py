from typing import Annotated

from fastapi import APIRouter, Depends

from twelveout.auth.dependencies import SESSION_ERRORS, CurrentAccount, verify_session
from twelveout.billing.service import redeem_purchase
from twelveout.billing.verifier import VerifiedPurchase
from twelveout.dependencies import CurrentRuntime, DatabaseSession, depend_on_provider
from twelveout.errors import ReceiptInUseError, ReceiptRejectedError, describe_errors
from twelveout.schemas import Schema, Token
from twelveout.sync.records import Entitlement

router = APIRouter(prefix="/billing", tags=["billing"])


class ReceiptRequest(Schema):
    receipt: Token
    # True after a purchase or a restore: takes the subscription from another account.
    should_transfer: bool = False


def verify_receipt_request(body: ReceiptRequest, runtime: CurrentRuntime) -> VerifiedPurchase:
    return runtime.adapters.receipt_verifier.verify_receipt(body.receipt)


@router.post(
    "/receipts",
    dependencies=[Depends(verify_session)],
    responses=describe_errors(*SESSION_ERRORS, ReceiptRejectedError, ReceiptInUseError),
)
def submit_receipt(
    body: ReceiptRequest,
    purchase: Annotated[VerifiedPurchase, depend_on_provider(verify_receipt_request)],
    account: CurrentAccount,
    runtime: CurrentRuntime,
    session: DatabaseSession,
) -> Entitlement:
    encrypted_receipt = runtime.cipher.encrypt_token(body.receipt)
    return redeem_purchase(
        session, account.id, purchase, encrypted_receipt, should_transfer=body.should_transfer
    )
