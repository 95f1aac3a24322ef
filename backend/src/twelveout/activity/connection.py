"""Connects and disconnects an account.

The app completes the OAuth flow with its own session, and the callback only relays the code to it.
So an authorization URL that is sent to another person cannot link their athlete to its creator.
"""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from twelveout.activity.links import (
    find_link,
    lock_link_account,
    remove_link,
    revoke_link,
    write_connection,
)
from twelveout.activity.models import ActivityAuthorization, ActivityLink
from twelveout.activity.payloads import Grant
from twelveout.activity.provider import (
    PRIVATE_READ_SCOPE,
    READ_SCOPES,
    AccessDeniedError,
    ProviderClient,
    ProviderError,
)
from twelveout.activity.schemas import ConnectRequest
from twelveout.activity.tasks import enqueue_reconciliation
from twelveout.activity.tokens import store_tokens
from twelveout.billing.access import require_pro
from twelveout.clock import get_current_time
from twelveout.database import acquire_advisory_lock
from twelveout.errors import (
    AuthorizationInvalidError,
    ScopeMissingError,
    ServiceUnavailableError,
)
from twelveout.hashing import hash_secret
from twelveout.runtime import Runtime
from twelveout.sync.store import lock_account

STATE_LIFETIME = timedelta(minutes=15)


def start_authorization(runtime: Runtime, session: Session, account_id: UUID) -> str:
    """Return the URL of the service's consent page. It replaces any earlier one."""
    provider = ProviderClient(runtime)
    require_pro(session, account_id)
    lock_account(session, account_id)
    state = secrets.token_urlsafe(32)
    expires_at = get_current_time() + STATE_LIFETIME
    session.merge(
        ActivityAuthorization(
            account_id=account_id, state_hash=hash_secret(state), expires_at=expires_at
        )
    )
    return provider.build_authorize_url(state)


def request_grant(runtime: Runtime, account_id: UUID, request: ConnectRequest) -> Grant:
    """Exchange the code outside any transaction. The state stays valid, so a retry can use it."""
    provider = ProviderClient(runtime)
    with runtime.begin_transaction() as session:
        require_pro(session, account_id)
        if not request.scopes.intersection(READ_SCOPES):
            raise ScopeMissingError(f"scope must include one of {', '.join(READ_SCOPES)}.")
        _get_authorization(session, account_id, request.state)
    try:
        return provider.exchange_code(request.code)
    except AccessDeniedError as error:
        raise AuthorizationInvalidError("The activity service rejected code.") from error
    except ProviderError as error:
        raise ServiceUnavailableError("The activity service did not exchange code.") from error


def complete_authorization(
    runtime: Runtime, session: Session, account_id: UUID, request: ConnectRequest, grant: Grant
) -> None:
    # The lock also keeps a concurrent request from using the same state.
    lock_account(session, account_id)
    session.delete(_get_authorization(session, account_id, request.state))
    _release_athlete(session, grant.athlete.id)
    revoke_link(session, account_id)

    link = ActivityLink(
        id=uuid4(),
        account_id=account_id,
        athlete_id=grant.athlete.id,
        has_private_scope=PRIVATE_READ_SCOPE in request.scopes,
    )
    store_tokens(runtime, link, grant)
    enqueue_reconciliation(runtime, session, link)
    session.add(link)
    write_connection(session, account_id, "connected")


def disconnect_account(session: Session, account_id: UUID) -> None:
    """Stop imports. The imported runs stay."""
    lock_account(session, account_id)
    if revoke_link(session, account_id):
        write_connection(session, account_id, "revoked")


def _get_authorization(session: Session, account_id: UUID, state: str) -> ActivityAuthorization:
    authorization = session.scalar(
        select(ActivityAuthorization).where(
            ActivityAuthorization.account_id == account_id,
            ActivityAuthorization.state_hash == hash_secret(state),
            ActivityAuthorization.expires_at > get_current_time(),
        )
    )
    if authorization is None:
        raise AuthorizationInvalidError("state is expired, used, or belongs to another account.")
    return authorization


def _release_athlete(session: Session, athlete_id: int) -> None:
    """An athlete has one set of tokens, so it leaves any account that it was linked to."""
    acquire_advisory_lock(session, f"activity-athlete:{athlete_id}")
    previous_link = find_link(session, ActivityLink.athlete_id == athlete_id)
    if previous_link and lock_link_account(session, previous_link):
        remove_link(session, previous_link.account_id)
        write_connection(session, previous_link.account_id, "revoked")
