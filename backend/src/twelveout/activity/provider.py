"""The HTTP client of the activity service."""

from contextlib import suppress
from datetime import datetime
from itertools import count
from typing import Any, TypeVar
from urllib.parse import urlencode

import httpx2
import structlog
from pydantic import BaseModel, HttpUrl, RootModel, ValidationError

from twelveout.activity.payloads import Activity, Fault, Grant, Tokens
from twelveout.activity.rate_limits import compute_reset_time, find_pause_end, pause_requests
from twelveout.activity.settings import ActivitySettings
from twelveout.clock import get_current_time
from twelveout.errors import NotFoundError
from twelveout.jobs.service import JobPostponedError
from twelveout.runtime import Runtime

logger = structlog.get_logger()

PRIVATE_READ_SCOPE = "activity:read_all"
READ_SCOPES = ("activity:read", PRIVATE_READ_SCOPE)
PAGE_SIZE = 200

ModelT = TypeVar("ModelT", bound=BaseModel)


class ProviderError(Exception):
    pass


class ProviderUnavailableError(ProviderError):
    """The service is down, rejects this application, or sent an unexpected response."""


class ProviderRateLimitedError(ProviderError, JobPostponedError):
    pass


class ActivityMalformedError(ProviderError):
    """One activity lacks a required field. The others may still be usable."""


class AccessDeniedError(ProviderError):
    """The service rejects the athlete's code or token."""


def get_activity_settings(runtime: Runtime) -> ActivitySettings:
    if runtime.settings.activity is None:
        raise NotFoundError("This server has no activity service.")
    return runtime.settings.activity


class ProviderClient:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._settings = get_activity_settings(runtime)

    def build_authorize_url(self, state: str) -> str:
        parameters = {
            "client_id": self._settings.client_id,
            "redirect_uri": f"{self._runtime.settings.public_url}/activity/callback",
            "response_type": "code",
            "approval_prompt": "force",
            "scope": ",".join(READ_SCOPES),
            "state": state,
        }
        return f"{_join_url(self._settings.oauth_url, '/authorize')}?{urlencode(parameters)}"

    def exchange_code(self, code: str) -> Grant:
        return _parse_body(self._request_tokens(grant_type="authorization_code", code=code), Grant)

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        """The new refresh token invalidates refresh_token."""
        response = self._request_tokens(grant_type="refresh_token", refresh_token=refresh_token)
        return _parse_body(response, Tokens)

    def revoke_token(self, token: str) -> None:
        response = self._send_request(
            "POST",
            _join_url(self._settings.oauth_url, "/revoke"),
            auth=(self._settings.client_id, self._settings.client_secret.get_secret_value()),
            data={"token": token},
        )
        _require_success(response)

    def verify_access(self, access_token: str) -> None:
        """Raises AccessDeniedError unless access_token can read activities."""
        self._get_page(access_token, per_page=1)

    def get_activity(self, access_token: str, activity_id: int) -> Activity | None:
        """Return None if the activity does not exist, or access_token's scope hides it."""
        response = self._request_resource(access_token, f"/activities/{activity_id}")
        if response.status_code != 404:
            return _parse_activity(_parse_body(response, RootModel[dict[str, Any]]).root)
        # A wrong api_url also gives 404, and must not look like a deletion.
        self.verify_access(access_token)
        return None

    def list_activities(self, access_token: str, after: datetime) -> list[Activity]:
        """Leaves out malformed activities, so that one of them does not fail an import."""
        activities: dict[int, Activity] = {}
        for page in count(1):
            items = self._get_page(
                access_token, after=int(after.timestamp()), page=page, per_page=PAGE_SIZE
            )
            # A page that is not full may still be followed by another.
            if not items:
                break
            for item in items:
                with suppress(ActivityMalformedError):
                    activity = _parse_activity(item)
                    activities[activity.id] = activity
        return list(activities.values())

    def _get_page(self, access_token: str, **parameters: int) -> list[Any]:
        response = self._request_resource(access_token, "/athlete/activities", **parameters)
        return _parse_body(response, RootModel[list[Any]]).root

    def _request_resource(self, access_token: str, path: str, **parameters: int) -> httpx2.Response:
        if pause_end := find_pause_end(self._runtime):
            raise ProviderRateLimitedError(pause_end)
        response = self._send_request(
            "GET",
            _join_url(self._settings.api_url, path),
            params=parameters,
            headers={"Authorization": f"Bearer {access_token}"},
        )
        if response.status_code == 401:
            raise AccessDeniedError("The access token is invalid or lacks a scope.")
        return response

    def _request_tokens(self, **form: str) -> httpx2.Response:
        credentials = {
            "client_id": self._settings.client_id,
            "client_secret": self._settings.client_secret.get_secret_value(),
        }
        url = _join_url(self._settings.oauth_url, "/token")
        response = self._send_request("POST", url, data=form | credentials)
        if response.status_code == 400 and not _is_client_rejected(response):
            raise AccessDeniedError("The code or the refresh token is invalid.")
        return response

    def _send_request(self, method: str, url: str, **options: Any) -> httpx2.Response:
        try:
            response = self._runtime.adapters.activity_http_client.request(method, url, **options)
        except httpx2.HTTPError as error:
            raise ProviderUnavailableError("The activity service did not answer.") from error
        if response.status_code == 429:
            reset_time = compute_reset_time(response.headers, get_current_time())
            pause_requests(self._runtime, reset_time)
            raise ProviderRateLimitedError(reset_time)
        return response


def _join_url(base_url: HttpUrl, path: str) -> str:
    return str(base_url).rstrip("/") + path


def _require_success(response: httpx2.Response) -> None:
    if not response.is_success:
        logger.warning("activity_request_failed", status=response.status_code)
        raise ProviderUnavailableError(f"The activity service answered {response.status_code}.")


def _parse_body(response: httpx2.Response, model: type[ModelT]) -> ModelT:
    _require_success(response)
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise ProviderUnavailableError(f"The response is not a valid {model.__name__}.") from error


def _parse_activity(item: object) -> Activity:
    try:
        return Activity.model_validate(item)
    except ValidationError as error:
        logger.warning("activity_malformed")
        raise ActivityMalformedError from error


def _is_client_rejected(response: httpx2.Response) -> bool:
    """Tell wrong client credentials from an athlete's revocation: both give 400."""
    try:
        fault = Fault.model_validate_json(response.content)
    except ValidationError:
        return False
    return any(error.resource == "Application" for error in fault.errors)
