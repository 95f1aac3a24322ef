from uuid import UUID

from sqlalchemy.orm import Session

from twelveout.account.exports import get_file_prefix
from twelveout.account.models import AccountTombstone
from twelveout.activity.links import revoke_link
from twelveout.auth.apple import REVOKE_APPLE_TOKEN
from twelveout.jobs.service import JobType, cancel_jobs, enqueue_job
from twelveout.mail.service import MAX_MAIL_ATTEMPTS, send_mail
from twelveout.outbox import notify_after_commit
from twelveout.runtime import Runtime
from twelveout.sync.store import lock_account


def erase_account(session: Session, account_id: UUID) -> None:
    """Delete the account's rows by cascade, and leave one job per external service.

    The jobs are separate so that one service's outage neither delays nor repeats the others.
    """
    account = lock_account(session, account_id)
    enqueue_job(session, CLEAN_UP_ACCOUNT, {"account_id": str(account_id)})
    if account.encrypted_apple_token:
        enqueue_job(session, REVOKE_APPLE_TOKEN, {"encrypted_token": account.encrypted_apple_token})
    revoke_link(session, account_id)
    if account.email:
        enqueue_job(session, MAIL_DELETION_NOTICE, {"recipient": account.email})
    session.delete(account)
    session.add(AccountTombstone(id=account_id))
    notify_after_commit(session, account_id)


def _clean_up_account(runtime: Runtime, session: Session, account_id: str) -> None:
    # First, so that an export that is being uploaded finishes before the files are listed.
    cancel_jobs(session, UUID(account_id))
    runtime.storage.delete_files(get_file_prefix(UUID(account_id)))


def _mail_deletion_notice(runtime: Runtime, _: Session, recipient: str) -> None:
    send_mail(
        runtime.settings,
        recipient,
        subject="Your Twelve Out account has been deleted",
        template_name="account_deleted.txt",
    )


CLEAN_UP_ACCOUNT = JobType("clean_up_account", _clean_up_account)
MAIL_DELETION_NOTICE = JobType(
    "mail_deletion_notice", _mail_deletion_notice, max_attempts=MAX_MAIL_ATTEMPTS
)
