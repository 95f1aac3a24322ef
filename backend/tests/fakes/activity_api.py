"""Serves the fake activity service's OAuth endpoints and API in the real wire format."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Form, Header, Request, Response
from fastapi.responses import JSONResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials

from tests.fakes.activity_provider import (
    CLIENT_ID,
    CLIENT_SECRET,
    DAILY_READ_LIMIT,
    SHORT_READ_LIMIT,
    FakeActivityProvider,
    Json,
)

# Smaller than the requested size, since a client must not stop at a page that is not full.
MAX_PAGE_SIZE = 30


class FaultError(Exception):
    def __init__(self, status_code: int, resource: str, field: str, code: str = "invalid") -> None:
        self.status_code = status_code
        self.errors = [{"resource": resource, "field": field, "code": code}]


def get_provider(request: Request) -> FakeActivityProvider:
    provider: FakeActivityProvider = request.app.state.provider
    return provider


Provider = Annotated[FakeActivityProvider, Depends(get_provider)]


def simulate_failure(request: Request, provider: Provider) -> None:
    path = request.url.path.removeprefix(request.scope["root_path"])
    if status_code := provider.find_failure(path):
        code = "Inactive" if status_code == 403 else "unavailable"
        raise FaultError(status_code, "Application", "Status", code)


def authenticate_athlete(provider: Provider, authorization: Annotated[str, Header()]) -> int:
    short_usage, daily_usage = provider.get_read_usage()
    if short_usage >= SHORT_READ_LIMIT or daily_usage >= DAILY_READ_LIMIT:
        raise FaultError(429, "Application", "read rate limit", "exceeded")
    athlete_id = provider.authenticate_token(authorization.removeprefix("Bearer "))
    if athlete_id is None:
        raise FaultError(401, "Athlete", "access_token")
    return athlete_id


AthleteId = Annotated[int, Depends(authenticate_athlete)]

router = APIRouter(dependencies=[Depends(simulate_failure)])


@router.post("/oauth/token")
def issue_tokens(
    provider: Provider,
    client_id: Annotated[str, Form()],
    client_secret: Annotated[str, Form()],
    grant_type: Annotated[str, Form()],
    code: Annotated[str, Form()] = "",
    refresh_token: Annotated[str, Form()] = "",
) -> Json:
    if (client_id, client_secret) != (CLIENT_ID, CLIENT_SECRET):
        raise FaultError(400, "Application", "client_id")
    if grant_type == "authorization_code":
        if grant := provider.exchange_code(code):
            return grant
        raise FaultError(400, "AuthorizationCode", "code")
    if grant_type == "refresh_token" and (tokens := provider.refresh_tokens(refresh_token)):
        return tokens
    raise FaultError(400, "RefreshToken", "refresh_token")


@router.post("/oauth/revoke")
def revoke_token(
    provider: Provider,
    credentials: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
    token: Annotated[str, Form()],
) -> Response:
    if (credentials.username, credentials.password) != (CLIENT_ID, CLIENT_SECRET):
        raise FaultError(401, "Application", "client_id")
    provider.revoke_token(token)
    return Response()


@router.get("/api/v3/activities/{activity_id}")
def get_activity(provider: Provider, athlete_id: AthleteId, activity_id: int) -> Json:
    activity = provider.find_activity(activity_id)
    if activity and provider.is_readable(activity, athlete_id):
        return activity
    raise FaultError(404, "Activity", "id")


@router.get("/api/v3/athlete/activities")
def list_activities(
    provider: Provider,
    athlete_id: AthleteId,
    after: int = 0,
    page: int = 1,
    per_page: int = MAX_PAGE_SIZE,
) -> list[Json]:
    page_size = min(per_page, MAX_PAGE_SIZE)
    activities = provider.list_activities(athlete_id, datetime.fromtimestamp(after, UTC))
    return activities[(page - 1) * page_size : page * page_size]


def create_provider_app(provider: FakeActivityProvider) -> FastAPI:
    app = FastAPI(docs=None)
    app.state.provider = provider
    app.include_router(router)

    @app.exception_handler(FaultError)
    def handle_fault(_: Request, error: FaultError) -> JSONResponse:
        headers = {
            "X-ReadRateLimit-Limit": f"{SHORT_READ_LIMIT},{DAILY_READ_LIMIT}",
            "X-ReadRateLimit-Usage": ",".join(map(str, provider.get_read_usage())),
        }
        body = {"message": "Request failed", "errors": error.errors}
        return JSONResponse(body, error.status_code, headers)

    return app
