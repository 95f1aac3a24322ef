"""The life cycle of a data export: request, upload, mail and expiry."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Row, delete, select, update
from sqlalchemy.orm import Session

from twelveout.account.archive import build_archive
from twelveout.account.models import Account, Export, ExportStatus
from twelveout.clock import get_current_time
from twelveout.errors import NotFoundError
from twelveout.jobs.service import JobType, enqueue_job
from twelveout.mail.service import MAX_MAIL_ATTEMPTS, send_mail
from twelveout.runtime import Runtime
from twelveout.sync.store import lock_account

EXPORT_RETENTION = timedelta(hours=24)
LINK_LIFETIME_MINUTES = 60


def request_export(runtime: Runtime, session: Session, account_id: UUID) -> Export:
    """Start an export, or return the one that is pending."""
    runtime.rate_limiter.enforce_limit(runtime.settings.export_rate_limit, f"export:{account_id}")
    lock_account(session, account_id)
    export = session.scalar(
        select(Export).where(Export.account_id == account_id, Export.status == "pending")
    )
    if export is None:
        expires_at = get_current_time() + EXPORT_RETENTION
        export = Export(id=uuid4(), account_id=account_id, status="pending", expires_at=expires_at)
        session.add(export)
        enqueue_job(session, BUILD_EXPORT, {"export_id": str(export.id)}, account_id)
    return export


def get_account_export(session: Session, account_id: UUID, export_id: UUID) -> Export:
    export = session.get(Export, export_id)
    if export is None or export.account_id != account_id or export.expires_at < get_current_time():
        raise NotFoundError(f"Export {export_id} does not exist or has expired.")
    return export


def create_download_url(runtime: Runtime, export: Export) -> str:
    lifetime = timedelta(minutes=LINK_LIFETIME_MINUTES)
    return runtime.storage.create_download_url(_get_file_key(export), lifetime)


def delete_expired_exports(runtime: Runtime) -> None:
    with runtime.begin_transaction() as session:
        is_expired = Export.expires_at < get_current_time()
        for export in session.scalars(select(Export).where(is_expired)):
            runtime.storage.delete_files(_get_file_key(export))
        # Last, so that no row is locked while the store is slow.
        session.execute(delete(Export).where(is_expired))


def get_file_prefix(account_id: UUID) -> str:
    return f"exports/{account_id}/"


def _get_file_key(export: Export) -> str:
    return f"{get_file_prefix(export.account_id)}{export.id}/twelve-out-export.zip"


def _find_export(session: Session, export_id: str) -> Row[Export, Account] | None:
    statement = select(Export, Account).join(Account).where(Export.id == export_id)
    return session.execute(statement).one_or_none()


def _set_status(session: Session, export_id: str, status: ExportStatus) -> None:
    session.execute(update(Export).where(Export.id == export_id).values(status=status))


def _build_export(runtime: Runtime, session: Session, export_id: str) -> None:
    if found := _find_export(session, export_id):
        export, account = found
        archive = build_archive(session, account)
        runtime.storage.upload_file(_get_file_key(export), archive, "application/zip")
        _set_status(session, export_id, "ready")
        enqueue_job(session, MAIL_EXPORT_LINK, {"export_id": export_id}, account.id)


def _mark_export_failed(_: Runtime, session: Session, export_id: str) -> None:
    _set_status(session, export_id, "failed")


def _mail_export_link(runtime: Runtime, session: Session, export_id: str) -> None:
    if found := _find_export(session, export_id):
        export, account = found
        if account.email:
            send_mail(
                runtime.settings,
                account.email,
                subject="Your Twelve Out data is ready",
                template_name="export_ready.txt",
                download_url=create_download_url(runtime, export),
                lifetime_minutes=LINK_LIFETIME_MINUTES,
            )


BUILD_EXPORT = JobType(
    "build_export", _build_export, max_attempts=5, on_failure=_mark_export_failed
)
MAIL_EXPORT_LINK = JobType("mail_export_link", _mail_export_link, max_attempts=MAX_MAIL_ATTEMPTS)
