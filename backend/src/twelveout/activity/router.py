import secrets
from typing import Annotated, Literal
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Depends, Query
from fastapi.responses import RedirectResponse

from twelveout.activity.connection import (
    complete_authorization,
    disconnect_account,
    request_grant,
    start_authorization,
)
from twelveout.activity.links import find_link
from twelveout.activity.models import ActivityLink
from twelveout.activity.payloads import Grant, WebhookEvent
from twelveout.activity.provider import get_activity_settings
from twelveout.activity.schemas import (
    ActivityServiceResponse,
    AuthorizationResponse,
    CallbackQuery,
    ConnectRequest,
    ImportSummaryResponse,
)
from twelveout.activity.tasks import enqueue_event
from twelveout.auth.dependencies import (
    SESSION_ERRORS,
    CurrentAccount,
    CurrentClaims,
    verify_session,
)
from twelveout.dependencies import CurrentRuntime, DatabaseSession, depend_on_provider
from twelveout.errors import (
    AuthorizationInvalidError,
    NotFoundError,
    ProRequiredError,
    RateLimitedError,
    ScopeMissingError,
    UnauthorizedError,
    describe_errors,
)
from twelveout.schemas import Token

RETURN_URL = "twelveout://activity"
CONNECT_ERRORS = (*SESSION_ERRORS, NotFoundError, ProRequiredError)

router = APIRouter(prefix="/activity", tags=["activity"])


@router.get("/service")
async def get_activity_service(runtime: CurrentRuntime) -> ActivityServiceResponse:
    settings = runtime.settings.activity
    return ActivityServiceResponse(display_name=settings.display_name if settings else None)


@router.post("/authorizations", responses=describe_errors(*CONNECT_ERRORS))
def create_activity_authorization(
    account: CurrentAccount, runtime: CurrentRuntime, session: DatabaseSession
) -> AuthorizationResponse:
    authorize_url = start_authorization(runtime, session, account.id)
    return AuthorizationResponse(authorize_url=authorize_url, return_url=RETURN_URL)


@router.get(
    "/callback", status_code=303, response_class=RedirectResponse, responses=describe_errors()
)
async def relay_activity_callback(query: Annotated[CallbackQuery, Query()]) -> str:
    """Relay the service's redirect to the app, which posts it to /activity/connection."""
    return f"{RETURN_URL}?{urlencode(query.model_dump(exclude_none=True), quote_via=quote)}"


def exchange_activity_code(
    body: ConnectRequest, claims: CurrentClaims, runtime: CurrentRuntime
) -> Grant:
    return request_grant(runtime, claims.account_id, body)


@router.post(
    "/connection",
    status_code=204,
    dependencies=[Depends(verify_session)],
    responses=describe_errors(*CONNECT_ERRORS, AuthorizationInvalidError, ScopeMissingError),
)
def connect_activity_service(
    body: ConnectRequest,
    grant: Annotated[Grant, depend_on_provider(exchange_activity_code)],
    account: CurrentAccount,
    runtime: CurrentRuntime,
    session: DatabaseSession,
) -> None:
    complete_authorization(runtime, session, account.id, body, grant)


@router.delete("/connection", status_code=204, responses=describe_errors(*SESSION_ERRORS))
def disconnect_activity_service(account: CurrentAccount, session: DatabaseSession) -> None:
    disconnect_account(session, account.id)


@router.get("/summary", responses=describe_errors(*SESSION_ERRORS))
def get_activity_summary(
    account: CurrentAccount, session: DatabaseSession
) -> ImportSummaryResponse:
    link = find_link(session, ActivityLink.account_id == account.id)
    if link is None:
        return ImportSummaryResponse(run_count=0, skipped_count=0)
    return ImportSummaryResponse(run_count=link.run_count, skipped_count=link.skipped_count)


@router.get("/webhook", responses=describe_errors(NotFoundError, UnauthorizedError))
async def confirm_activity_webhook(
    runtime: CurrentRuntime,
    _mode: Annotated[Literal["subscribe"], Query(alias="hub.mode")],
    verify_token: Annotated[Token, Query(alias="hub.verify_token")],
    challenge: Annotated[Token, Query(alias="hub.challenge")],
) -> dict[str, str]:
    expected_token = get_activity_settings(runtime).verify_token.get_secret_value()
    if not secrets.compare_digest(verify_token.encode(), expected_token.encode()):
        raise UnauthorizedError("hub.verify_token does not match.")
    return {"hub.challenge": challenge}


def limit_event_rate(event: WebhookEvent, runtime: CurrentRuntime) -> WebhookEvent:
    """Each event costs an API request, and anybody can send one."""
    limit = f"{get_activity_settings(runtime).max_athlete_events_per_hour}/hour"
    key = f"activity-event:{event.subscription_id}:{event.owner_id}"
    runtime.rate_limiter.enforce_limit(limit, key)
    return event


@router.post("/webhook", responses=describe_errors(NotFoundError, RateLimitedError))
def receive_activity_event(
    event: Annotated[WebhookEvent, Depends(limit_event_rate)],
    runtime: CurrentRuntime,
    session: DatabaseSession,
) -> None:
    enqueue_event(runtime, session, event)
