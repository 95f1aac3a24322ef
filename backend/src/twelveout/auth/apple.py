"""Apple's token endpoints. The refresh token is kept only to revoke it at account deletion."""

from datetime import timedelta

import httpx2
import jwt
import structlog
from sqlalchemy.orm import Session

from twelveout.clock import get_current_time
from twelveout.errors import ServiceUnavailableError, UnauthorizedError
from twelveout.jobs.service import JobType
from twelveout.runtime import Runtime
from twelveout.settings import Settings

logger = structlog.get_logger()

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def exchange_authorization_code(runtime: Runtime, authorization_code: str) -> str:
    """Return the refresh token for authorization_code."""
    form = {
        "grant_type": "authorization_code",
        "code": authorization_code,
        "redirect_uri": f"{runtime.settings.public_url}/auth/apple/callback",
    }
    try:
        response = _post_form(runtime, "/auth/token", form)
        if _find_error_code(response) == "invalid_grant":
            raise UnauthorizedError("authorizationCode is invalid.")
        return str(response.raise_for_status().json()["refresh_token"])
    except (httpx2.HTTPError, KeyError, ValueError) as error:
        raise ServiceUnavailableError("Apple did not exchange authorizationCode.") from error


def _revoke_refresh_token(runtime: Runtime, _: Session, encrypted_token: str) -> None:
    token = runtime.cipher.decrypt_token(encrypted_token)
    form = {"token": token, "token_type_hint": "refresh_token"}
    _post_form(runtime, "/auth/revoke", form).raise_for_status()


REVOKE_APPLE_TOKEN = JobType("revoke_apple_token", _revoke_refresh_token)


def _post_form(runtime: Runtime, path: str, form: dict[str, str]) -> httpx2.Response:
    credentials = {
        "client_id": runtime.settings.apple_client_id,
        "client_secret": _create_client_secret(runtime.settings),
    }
    response = runtime.adapters.apple_http_client.post(APPLE_ISSUER + path, data=form | credentials)
    if not response.is_success:
        error_code = _find_error_code(response)
        logger.warning("apple_request_failed", status=response.status_code, error=error_code)
    return response


def _find_error_code(response: httpx2.Response) -> str | None:
    try:
        return str(response.json()["error"])
    except (KeyError, TypeError, ValueError):
        return None


def _create_client_secret(settings: Settings) -> str:
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, key, headers={"kid": settings.apple_key_id})
