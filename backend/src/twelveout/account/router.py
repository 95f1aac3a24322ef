from uuid import UUID

from fastapi import APIRouter

from twelveout.account.deletion import erase_account
from twelveout.account.exports import create_download_url, get_account_export, request_export
from twelveout.account.models import Export, ExportStatus
from twelveout.auth.dependencies import SESSION_ERRORS, CurrentAccount
from twelveout.dependencies import CurrentRuntime, DatabaseSession
from twelveout.errors import NotFoundError, RateLimitedError, describe_errors
from twelveout.runtime import Runtime
from twelveout.schemas import Schema

router = APIRouter(prefix="/account", tags=["account"])


class ExportResponse(Schema):
    id: UUID
    status: ExportStatus
    download_url: str | None


def _describe_export(runtime: Runtime, export: Export) -> ExportResponse:
    download_url = create_download_url(runtime, export) if export.status == "ready" else None
    return ExportResponse(id=export.id, status=export.status, download_url=download_url)


@router.post(
    "/exports", status_code=202, responses=describe_errors(*SESSION_ERRORS, RateLimitedError)
)
def create_export(
    account: CurrentAccount, runtime: CurrentRuntime, session: DatabaseSession
) -> ExportResponse:
    return _describe_export(runtime, request_export(runtime, session, account.id))


@router.get("/exports/{id}", responses=describe_errors(*SESSION_ERRORS, NotFoundError))
def get_export(
    id: UUID, account: CurrentAccount, runtime: CurrentRuntime, session: DatabaseSession
) -> ExportResponse:
    return _describe_export(runtime, get_account_export(session, account.id, id))


@router.delete("", status_code=204, responses=describe_errors(*SESSION_ERRORS))
def delete_account(account: CurrentAccount, session: DatabaseSession) -> None:
    erase_account(session, account.id)
