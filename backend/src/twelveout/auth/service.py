from uuid import UUID, uuid4

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from twelveout.account.models import Account, AccountTombstone
from twelveout.auth.identity import Identity
from twelveout.auth.models import AuthSession, UsedNonce
from twelveout.auth.schemas import AccountSummary, SignInResponse
from twelveout.auth.sessions import create_session
from twelveout.clock import get_current_time
from twelveout.errors import UnauthorizedError
from twelveout.runtime import Runtime
from twelveout.sync.records import Baseline, User
from twelveout.sync.store import find_record


def sign_in(
    runtime: Runtime,
    session: Session,
    identity: Identity,
    previous_account_id: UUID | None,
    apple_refresh_token: str | None = None,
) -> SignInResponse:
    _consume_nonce(session, identity)
    account = _upsert_account(session, identity)
    if apple_refresh_token:
        account.encrypted_apple_token = runtime.cipher.encrypt_token(apple_refresh_token)
    new_session = create_session(session, runtime.settings, account.id)
    return SignInResponse(
        session_token=new_session.session_token,
        expires_at=new_session.expires_at,
        account=AccountSummary(id=account.id, provider=identity.provider, email=account.email),
        user=find_record(session, account.id, User),
        baseline=find_record(session, account.id, Baseline),
        lost_account_id=_find_lost_account_id(session, previous_account_id),
    )


def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    with runtime.begin_transaction() as session:
        session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
        session.execute(delete(UsedNonce).where(UsedNonce.expires_at < now))


def _find_lost_account_id(session: Session, account_id: UUID | None) -> UUID | None:
    """Return account_id if it has left no row, as when it is newer than a restored backup."""
    if account_id is None:
        return None
    is_known = session.get(Account, account_id) or session.get(AccountTombstone, account_id)
    return None if is_known else account_id


def _consume_nonce(session: Session, identity: Identity) -> None:
    inserted_hash = session.scalar(
        insert(UsedNonce)
        .values(nonce_hash=identity.nonce_hash, expires_at=identity.expires_at)
        .on_conflict_do_nothing()
        .returning(UsedNonce.nonce_hash)
    )
    if inserted_hash is None:
        raise UnauthorizedError("nonce was already used.")


def _upsert_account(session: Session, identity: Identity) -> Account:
    statement = insert(Account).values(
        id=uuid4(), provider=identity.provider, subject=identity.subject, email=identity.email
    )
    # Apple may omit the address after the first sign-in.
    email = func.coalesce(statement.excluded.email, Account.email)
    return session.scalars(
        statement.on_conflict_do_update(
            index_elements=[Account.provider, Account.subject], set_={"email": email}
        ).returning(Account)
    ).one()
