"""Session rows and the tokens that name them."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from twelveout.account.models import AccountTombstone
from twelveout.auth.models import AuthSession
from twelveout.auth.schemas import SessionResponse
from twelveout.clock import get_current_time
from twelveout.errors import AccountDeletedError, UnauthorizedError
from twelveout.outbox import notify_after_commit
from twelveout.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"

# Built once, since every authenticated request runs it.
_SELECT_AUTH_SESSION = select(AuthSession).where(AuthSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class SessionClaims:
    session_id: UUID
    account_id: UUID


def create_session(session: Session, settings: Settings, account_id: UUID) -> SessionResponse:
    claims = SessionClaims(session_id=uuid4(), account_id=account_id)
    response = _issue_token(settings, claims)
    session.add(
        AuthSession(id=claims.session_id, account_id=account_id, expires_at=response.expires_at)
    )
    return response


def extend_session(session: Session, settings: Settings, claims: SessionClaims) -> SessionResponse:
    """Earlier tokens stay valid until their own expiry, so the response may be lost."""
    response = _issue_token(settings, claims)
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == claims.session_id)
        .values(expires_at=response.expires_at)
    )
    return response


def revoke_session(session: Session, claims: SessionClaims) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))
    notify_after_commit(session, claims.account_id)


def decode_session_token(settings: Settings, session_token: str) -> SessionClaims:
    key = _load_key(settings.session_secret)
    try:
        payload = jwt.decode(
            session_token, key, [ALGORITHM], options={"require": ["exp", "sub", "sid"]}
        )
    except jwt.PyJWTError as error:
        raise UnauthorizedError("The session token is invalid or expired.") from error
    return SessionClaims(session_id=UUID(payload["sid"]), account_id=UUID(payload["sub"]))


def get_auth_session(session: Session, claims: SessionClaims) -> AuthSession:
    """Only a tombstone means deletion: an empty or restored database must not erase phones."""
    auth_session = session.scalar(_SELECT_AUTH_SESSION, {"session_id": claims.session_id})
    if auth_session is not None:
        return auth_session
    if session.get(AccountTombstone, claims.account_id):
        raise AccountDeletedError
    raise UnauthorizedError("The session is unknown or revoked.")


def _issue_token(settings: Settings, claims: SessionClaims) -> SessionResponse:
    expires_at = get_current_time().replace(microsecond=0) + SESSION_LIFETIME
    payload = {"sub": str(claims.account_id), "sid": str(claims.session_id), "exp": expires_at}
    session_token = jwt.encode(payload, _load_key(settings.session_secret))
    return SessionResponse(session_token=session_token, expires_at=expires_at)


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
