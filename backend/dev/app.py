"""The real API, plus the routes that control the stand-ins and CORS for the browser preview."""

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.activity_consent import router as consent_router
from dev.activity_runs import router as runs_router
from dev.benchmark import router as benchmark_router
from dev.runtime import CurrentDevRuntime, DevRuntime
from dev.settings import ACTIVITY_PROVIDER_PATH
from tests.fakes.activity_api import create_provider_app
from twelveout.app import create_app
from twelveout.auth.schemas import Provider
from twelveout.billing.models import Subscription
from twelveout.billing.service import verify_subscription
from twelveout.dependencies import DatabaseSession
from twelveout.errors import NotFoundError
from twelveout.schemas import Identifier, Schema

router = APIRouter(prefix="/dev", include_in_schema=False)


class IdentityTokenRequest(Schema):
    provider: Provider
    subject: Identifier
    email: Identifier | None
    nonce: Identifier


class IdentityTokenResponse(Schema):
    identity_token: str
    authorization_code: str


class RefundRequest(Schema):
    original_transaction_id: Identifier


@router.post("/identity-tokens")
def create_identity_token(
    body: IdentityTokenRequest, runtime: CurrentDevRuntime
) -> IdentityTokenResponse:
    provider = runtime.identity_provider
    claims = provider.create_claims(body.provider, body.subject, body.email, body.nonce)
    return IdentityTokenResponse(
        identity_token=provider.sign_claims(claims),
        authorization_code=provider.create_authorization_code(),
    )


@router.post("/billing/refund", status_code=204)
def refund_subscription(
    body: RefundRequest, runtime: CurrentDevRuntime, session: DatabaseSession
) -> None:
    subscription = session.get(Subscription, body.original_transaction_id)
    if subscription is None:
        raise NotFoundError("No receipt was posted for originalTransactionId.")
    receipt = runtime.cipher.decrypt_token(subscription.encrypted_receipt)
    runtime.receipt_verifier.refund_receipt(receipt)
    verify_subscription(runtime, body.original_transaction_id)


def create_dev_app(runtime: DevRuntime) -> FastAPI:
    app = create_app(runtime)
    for dev_router in (benchmark_router, router, consent_router, runs_router):
        app.include_router(dev_router)
    app.mount(ACTIVITY_PROVIDER_PATH, create_provider_app(runtime.activity_provider))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
