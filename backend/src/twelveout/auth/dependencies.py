from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from twelveout.account.models import Account
from twelveout.auth.sessions import SessionClaims, decode_session_token, get_auth_session
from twelveout.dependencies import CurrentRuntime, DatabaseSession
from twelveout.errors import AccountDeletedError, UnauthorizedError

SESSION_ERRORS = (UnauthorizedError, AccountDeletedError)


async def get_session_claims(
    runtime: CurrentRuntime,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> SessionClaims:
    if bearer is None:
        raise UnauthorizedError("The Authorization header has no Bearer token.")
    return decode_session_token(runtime.settings, bearer.credentials)


CurrentClaims = Annotated[SessionClaims, Depends(get_session_claims)]


def get_current_account(claims: CurrentClaims, session: DatabaseSession) -> Account:
    return get_auth_session(session, claims).account


CurrentAccount = Annotated[Account, Depends(get_current_account)]


def verify_session(claims: CurrentClaims, runtime: CurrentRuntime) -> None:
    """Unlike CurrentAccount, releases its database connection before it returns."""
    with runtime.begin_transaction() as session:
        get_auth_session(session, claims)
