from fastapi import APIRouter

from twelveout.auth.dependencies import SESSION_ERRORS, CurrentAccount
from twelveout.billing.service import redeem_receipt
from twelveout.dependencies import CurrentRuntime, DatabaseSession
from twelveout.errors import ReceiptRejectedError, describe_errors
from twelveout.schemas import Schema, Token
from twelveout.sync.records import Entitlement

router = APIRouter(prefix="/billing", tags=["billing"])


class ReceiptRequest(Schema):
    receipt: Token


@router.post("/receipts", responses=describe_errors(*SESSION_ERRORS, ReceiptRejectedError))
def submit_receipt(
    body: ReceiptRequest, account: CurrentAccount, runtime: CurrentRuntime, session: DatabaseSession
) -> Entitlement:
    return redeem_receipt(runtime, session, account.id, body.receipt)
