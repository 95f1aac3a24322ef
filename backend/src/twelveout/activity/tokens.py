"""Stores, refreshes and revokes an athlete's tokens."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from twelveout.activity.models import ActivityLink
from twelveout.activity.payloads import Tokens
from twelveout.activity.provider import AccessDeniedError, ProviderClient
from twelveout.clock import get_current_time
from twelveout.jobs.service import JobType, enqueue_job
from twelveout.runtime import Runtime

EXPIRY_MARGIN = timedelta(minutes=5)
# About two days of retries. The job holds a token, so it does not stay for ever.
MAX_REVOCATION_ATTEMPTS = 58

ResultT = TypeVar("ResultT")


def store_tokens(runtime: Runtime, link: ActivityLink, tokens: Tokens) -> None:
    link.encrypted_access_token = runtime.cipher.encrypt_token(tokens.access_token)
    link.encrypted_refresh_token = runtime.cipher.encrypt_token(tokens.refresh_token)
    link.access_token_expires_at = tokens.expires_at


def call_with_access_token(
    runtime: Runtime, link: ActivityLink, send_request: Callable[[str], ResultT]
) -> ResultT:
    """Call send_request(access_token), refreshing the token if it expired or is rejected.

    The caller's transaction must not hold a lock on link.
    """
    if link.access_token_expires_at > get_current_time() + EXPIRY_MARGIN:
        try:
            return send_request(runtime.cipher.decrypt_token(link.encrypted_access_token))
        except AccessDeniedError:
            pass  # Only the refresh tells a revocation from an outdated access token.
    return send_request(_refresh_access_token(runtime, link))


def _refresh_access_token(runtime: Runtime, stale_link: ActivityLink) -> str:
    """Commits by itself: a rollback of the caller must not lose the only valid refresh token."""
    with runtime.begin_transaction() as session:
        link = session.get(ActivityLink, stale_link.id, with_for_update=True)
        if link is None:
            raise AccessDeniedError("The link was removed.")
        # Otherwise, another process has refreshed the tokens in the meantime.
        if link.encrypted_access_token == stale_link.encrypted_access_token:
            refresh_token = runtime.cipher.decrypt_token(link.encrypted_refresh_token)
            store_tokens(runtime, link, ProviderClient(runtime).refresh_tokens(refresh_token))
        return runtime.cipher.decrypt_token(link.encrypted_access_token)


def enqueue_revocation(session: Session, removed_link: ActivityLink) -> None:
    arguments = {
        "athlete_id": removed_link.athlete_id,
        "encrypted_token": removed_link.encrypted_refresh_token,
    }
    enqueue_job(session, REVOKE_ACTIVITY_TOKEN, arguments)


def _revoke_token(
    runtime: Runtime, session: Session, athlete_id: int, encrypted_token: str
) -> None:
    # A revocation ends all of the athlete's tokens, those of a newer link too.
    if not session.scalar(select(exists().where(ActivityLink.athlete_id == athlete_id))):
        ProviderClient(runtime).revoke_token(runtime.cipher.decrypt_token(encrypted_token))


REVOKE_ACTIVITY_TOKEN = JobType(
    "revoke_activity_token", _revoke_token, max_attempts=MAX_REVOCATION_ATTEMPTS
)
