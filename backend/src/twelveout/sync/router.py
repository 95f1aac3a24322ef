from typing import Annotated

from fastapi import APIRouter, Query

from twelveout.auth.dependencies import SESSION_ERRORS, CurrentAccount, CurrentClaims
from twelveout.auth.sessions import get_auth_session
from twelveout.dependencies import CurrentRuntime, DatabaseSession
from twelveout.errors import CursorInvalidError, RecordLimitExceededError, describe_errors
from twelveout.sync.pull import pull_page
from twelveout.sync.push import apply_changes
from twelveout.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("", responses=describe_errors(*SESSION_ERRORS, CursorInvalidError))
def pull_changes(
    claims: CurrentClaims, session: DatabaseSession, since: Annotated[int, Query(ge=0)] = 0
) -> PullResponse:
    # Not CurrentAccount: on the most frequent route, that dependency's thread switch is measurable.
    return pull_page(session, get_auth_session(session, claims), since)


@router.post("", responses=describe_errors(*SESSION_ERRORS, RecordLimitExceededError))
def push_changes(
    body: PushRequest, account: CurrentAccount, runtime: CurrentRuntime, session: DatabaseSession
) -> PushResponse:
    max_record_count = runtime.settings.max_records_per_account
    return PushResponse(results=apply_changes(session, account.id, body.changes, max_record_count))
