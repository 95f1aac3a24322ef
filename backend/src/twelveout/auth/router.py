from typing import Annotated
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import RedirectResponse

from twelveout.auth.apple import exchange_authorization_code
from twelveout.auth.dependencies import SESSION_ERRORS, CurrentClaims, get_current_account
from twelveout.auth.identity import Identity, verify_identity_token
from twelveout.auth.schemas import (
    AppleCallbackForm,
    AppleSignInRequest,
    GoogleSignInRequest,
    SessionResponse,
    SignInResponse,
)
from twelveout.auth.service import sign_in
from twelveout.auth.sessions import extend_session, revoke_session
from twelveout.dependencies import CurrentRuntime, DatabaseSession, depend_on_provider
from twelveout.errors import RateLimitedError, UnauthorizedError, describe_errors

APPLE_RETURN_URL = "twelveout://auth/apple"
SIGN_IN_RESPONSES = describe_errors(UnauthorizedError, RateLimitedError)

router = APIRouter(prefix="/auth", tags=["auth"])


def limit_sign_in_rate(request: Request, runtime: CurrentRuntime) -> None:
    address = request.client.host if request.client else "unknown"
    runtime.rate_limiter.enforce_limit(runtime.settings.sign_in_rate_limit, f"sign-in:{address}")


def verify_google_request(body: GoogleSignInRequest, runtime: CurrentRuntime) -> Identity:
    return verify_identity_token(runtime, "google", body.identity_token, body.nonce)


def verify_apple_request(body: AppleSignInRequest, runtime: CurrentRuntime) -> tuple[Identity, str]:
    identity = verify_identity_token(runtime, "apple", body.identity_token, body.nonce)
    return identity, exchange_authorization_code(runtime, body.authorization_code)


@router.post("/google", dependencies=[Depends(limit_sign_in_rate)], responses=SIGN_IN_RESPONSES)
def sign_in_with_google(
    body: GoogleSignInRequest,
    identity: Annotated[Identity, depend_on_provider(verify_google_request)],
    runtime: CurrentRuntime,
    session: DatabaseSession,
) -> SignInResponse:
    return sign_in(runtime, session, identity, body.previous_account_id)


@router.post("/apple", dependencies=[Depends(limit_sign_in_rate)], responses=SIGN_IN_RESPONSES)
def sign_in_with_apple(
    body: AppleSignInRequest,
    grant: Annotated[tuple[Identity, str], depend_on_provider(verify_apple_request)],
    runtime: CurrentRuntime,
    session: DatabaseSession,
) -> SignInResponse:
    identity, refresh_token = grant
    return sign_in(runtime, session, identity, body.previous_account_id, refresh_token)


@router.post(
    "/apple/callback", status_code=303, response_class=RedirectResponse, responses=describe_errors()
)
async def relay_apple_callback(form: Annotated[AppleCallbackForm, Form()]) -> str:
    """Relay Apple's form post to the app, which checks `state`."""
    return f"{APPLE_RETURN_URL}?{urlencode(form.model_dump(exclude_none=True), quote_via=quote)}"


@router.post(
    "/renew",
    dependencies=[Depends(get_current_account)],
    responses=describe_errors(*SESSION_ERRORS),
)
def renew_session(
    claims: CurrentClaims, runtime: CurrentRuntime, session: DatabaseSession
) -> SessionResponse:
    return extend_session(session, runtime.settings, claims)


@router.delete(
    "/session",
    status_code=204,
    dependencies=[Depends(get_current_account)],
    responses=describe_errors(*SESSION_ERRORS),
)
def sign_out(claims: CurrentClaims, session: DatabaseSession) -> None:
    revoke_session(session, claims)
