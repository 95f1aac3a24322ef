from sqlalchemy import select, update
from sqlalchemy.orm import Session

from twelveout.account.models import Account
from twelveout.auth.models import AuthSession
from twelveout.errors import CursorInvalidError
from twelveout.sync.record_types import RECORD_TYPES, create_change
from twelveout.sync.schemas import PullResponse

PAGE_SIZE = 1000


def pull_page(session: Session, auth_session: AuthSession, since: int) -> PullResponse:
    """Return the page after since, which must be a cursor that auth_session was given.

    Restoring a backup lowers issued_cursor, and no other device can raise it again. So a device
    that has pulled since the backup is always refused, whatever the account's revision is by then.
    """
    if since > auth_session.issued_cursor:
        raise CursorInvalidError(f"since={since} was not issued to this session.")
    page = _read_page(session, auth_session.account, since)
    if page.cursor > auth_session.issued_cursor:
        session.execute(
            update(AuthSession)
            .where(AuthSession.id == auth_session.id, AuthSession.issued_cursor < page.cursor)
            .values(issued_cursor=page.cursor)
        )
    return page


def _read_page(session: Session, account: Account, since: int) -> PullResponse:
    """Return the first page of records with a revision above since.

    Every query is bounded by account.revision, which was read first. Without that bound, a push
    that commits between two queries could move the cursor past records of the earlier table.
    """
    if since == account.revision:
        return PullResponse(changes=[], cursor=since, has_more=False)

    candidates = []
    for schema, record_type in RECORD_TYPES.items():
        table = record_type.table
        rows = session.execute(
            select(table)
            .where(
                table.c.account_id == account.id,
                table.c.revision.between(since + 1, account.revision),
            )
            .order_by(table.c.revision)
            .limit(PAGE_SIZE + 1)
        ).mappings()
        candidates += [(row["revision"], schema, row) for row in rows]

    page = sorted(candidates, key=lambda candidate: candidate[0])[:PAGE_SIZE]
    has_more = len(candidates) > PAGE_SIZE
    return PullResponse(
        changes=[create_change(schema.model_validate(dict(row))) for _, schema, row in page],
        cursor=page[-1][0] if has_more else account.revision,
        has_more=has_more,
    )
