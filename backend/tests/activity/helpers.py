from sqlalchemy import update

from tests.support.factories import EARLIER, create_receipt, format_time_from_now
from tests.support.jobs import run_due_jobs
from twelveout.activity.models import ActivityLink
from twelveout.activity.tasks import enqueue_due_reconciliations


def list_live_runs(device):
    return [run for run in device.pull_records("run") if run["deletedAt"] is None]


def list_live_activity_ids(device):
    return {int(run["externalId"]) for run in list_live_runs(device)}


def get_connection(device):
    [connection] = device.pull_records("connection")
    return connection


def expire_pro(device):
    device.submit_receipt(create_receipt(expiresAt=format_time_from_now(days=-1)))


def update_links(runtime, **values):
    with runtime.begin_transaction() as session:
        session.execute(update(ActivityLink).values(values))


def run_due_reconciliations(runtime):
    enqueue_due_reconciliations(runtime)
    run_due_jobs(runtime)


def reconcile_now(runtime):
    update_links(runtime, reconcile_at=EARLIER)
    run_due_reconciliations(runtime)
