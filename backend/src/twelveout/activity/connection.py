"""Connects and disconnects an account.

The app completes the OAuth flow with its own session, and the callback only relays the code to it.
So an authorization URL that is sent to another person cannot link their athlete to its creator.
"""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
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
    READ_SCOPES,
    AccessDeniedError,
    ProviderClient,
    ProviderError,
)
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
            account_id=account_id, state_hash=hash_state(state), expires_at=expires_at
        )
    )
    return provider.build_authorize_url(state)


def complete_authorization(
    runtime: Runtime, session: Session, account_id: UUID, *, code: str, state: str, scope: str
) -> None:
    provider = ProviderClient(runtime)
    require_pro(session, account_id)
    if not set(READ_SCOPES) & set(scope.split(",")):
        raise ScopeMissingError(f"scope must include one of {', '.join(READ_SCOPES)}.")
    # Before the state's row, as in an account deletion.
    lock_account(session, account_id)
    _consume_state(session, account_id, state)
    try:
        grant = provider.exchange_code(code)
    except AccessDeniedError as error:
        raise AuthorizationInvalidError("The activity service rejected code.") from error
    except ProviderError as error:
        raise ServiceUnavailableError("The activity service did not exchange code.") from error
    _create_link(runtime, session, account_id, grant)


def disconnect_account(session: Session, account_id: UUID) -> None:
    """Stop imports. The imported runs stay."""
    lock_account(session, account_id)
    if revoke_link(session, account_id):
        write_connection(session, account_id, "revoked")


def hash_state(state: str) -> str:
    return hashlib.sha256(state.encode()).hexdigest()


def _consume_state(session: Session, account_id: UUID, state: str) -> None:
    consumed_account_id = session.scalar(
        delete(ActivityAuthorization)
        .where(
            ActivityAuthorization.account_id == account_id,
            ActivityAuthorization.state_hash == hash_state(state),
            ActivityAuthorization.expires_at > get_current_time(),
        )
        .returning(ActivityAuthorization.account_id)
    )
    if consumed_account_id is None:
        raise AuthorizationInvalidError("state is expired, used, or belongs to another account.")


def _create_link(runtime: Runtime, session: Session, locked_account_id: UUID, grant: Grant) -> None:
    """An athlete has one set of tokens, so it leaves any account that it was linked to."""
    athlete_id = grant.athlete.id
    acquire_advisory_lock(session, f"activity-athlete:{athlete_id}")
    previous_link = find_link(session, ActivityLink.athlete_id == athlete_id)
    if previous_link and lock_link_account(session, previous_link):
        remove_link(session, previous_link.account_id)
        write_connection(session, previous_link.account_id, "revoked")
    revoke_link(session, locked_account_id)

    link = ActivityLink(id=uuid4(), account_id=locked_account_id, athlete_id=athlete_id)
    store_tokens(runtime, link, grant)
    enqueue_reconciliation(runtime, session, link)
    session.add(link)
    write_connection(session, locked_account_id, "connected")
