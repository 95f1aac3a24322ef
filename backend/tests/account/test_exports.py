import csv
import io
import json
import re
from urllib.parse import parse_qs, urlsplit
from zipfile import ZipFile

import httpx2
import pytest
from sqlalchemy import update

from dev.mail import get_mail_text
from tests.support.device import get_error, sign_in
from tests.support.factories import (
    EARLIER,
    create_forecast,
    create_imported_run,
    create_one_of_each,
    create_receipt,
    create_run,
    create_run_override,
)
from tests.support.inspection import list_files
from tests.support.jobs import list_jobs, retry_jobs, run_due_jobs
from twelveout.account.exports import BUILD_EXPORT, delete_expired_exports
from twelveout.account.models import Export


def complete_export(runtime, device):
    export_id = device.request_export()["id"]
    run_due_jobs(runtime)
    return device.get_export(export_id).json()


def download_archive(url):
    return ZipFile(io.BytesIO(httpx2.get(url, trust_env=False).raise_for_status().content))


def export_file(runtime, device, file_name):
    return (
        download_archive(complete_export(runtime, device)["downloadUrl"]).read(file_name).decode()
    )


def export_csv(runtime, device, file_name):
    return list(csv.DictReader(io.StringIO(export_file(runtime, device, file_name))))


def test_new_export_is_pending(device):
    response = device.request("POST", "/account/exports")

    body = response.json()
    assert (response.status_code, body["status"], body["downloadUrl"]) == (202, "pending", None)


def test_repeated_request_returns_the_pending_export(device):
    assert device.request_export() == device.request_export()


def test_json_holds_every_record_of_the_account_and_no_other(runtime, device, other_device):
    changes = create_one_of_each()
    device.push(*changes)
    other_device.push(*create_one_of_each())

    data = json.loads(export_file(runtime, device, "data.json"))

    expected = {change["type"]: [change["record"]] for change in changes} | {"entitlement": []}
    assert data["records"] == expected
    assert data["account"]["email"] == "a@example.com"


@pytest.mark.parametrize(
    ("file_name", "column", "expected"),
    [("runs.csv", "distanceM", "10000.0"), ("forecasts.csv", "week12S", "2850.0")],
)
def test_csv_has_a_row_per_record(runtime, device, file_name, column, expected):
    device.push(create_run(), create_forecast())

    assert [row[column] for row in export_csv(runtime, device, file_name)] == [expected]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1"])
def test_csv_cell_is_never_a_formula(runtime, device, text):
    device.push(create_imported_run("health", text))

    assert export_csv(runtime, device, "runs.csv")[0]["externalId"] == f"'{text}"


def test_link_expires_after_an_hour(runtime, device):
    url = complete_export(runtime, device)["downloadUrl"]

    assert parse_qs(urlsplit(url).query)["X-Amz-Expires"] == ["3600"]


def test_mail_holds_a_working_link(runtime, device, mailbox):
    complete_export(runtime, device)

    [message] = mailbox
    url = re.search(r"http\S+", get_mail_text(message)).group()
    assert message["To"] == "a@example.com"
    assert download_archive(url).namelist() == ["data.json", "runs.csv", "forecasts.csv"]


def test_account_without_an_address_gets_no_mail(runtime, client, mailbox):
    export = complete_export(runtime, sign_in(client, "runner"))

    assert (export["status"], mailbox, list_jobs(runtime)) == ("ready", [], [])


def test_mail_outage_does_not_delay_the_export(runtime, device, simulate_mail_outage):
    with simulate_mail_outage():
        assert complete_export(runtime, device)["status"] == "ready"


def test_export_completes_after_a_storage_outage(runtime, device, simulate_storage_outage):
    with simulate_storage_outage():
        export = complete_export(runtime, device)
    retry_jobs(runtime)

    assert export["status"] == "pending"
    assert device.get_export(export["id"]).json()["status"] == "ready"


def test_export_fails_after_its_last_attempt(runtime, device, simulate_storage_outage):
    export_id = device.request_export()["id"]
    with simulate_storage_outage():
        for _ in range(BUILD_EXPORT.max_attempts):
            retry_jobs(runtime)

    assert device.get_export(export_id).json()["status"] == "failed"


def test_only_expired_exports_are_deleted(runtime, device):
    expired_id = complete_export(runtime, device)["id"]
    with runtime.begin_transaction() as session:
        session.execute(update(Export).values(expires_at=EARLIER))
    current_id = complete_export(runtime, device)["id"]

    delete_expired_exports(runtime)

    [remaining_file] = list_files(runtime, device.account_id)
    assert current_id in remaining_file
    assert get_error(device.get_export(expired_id)) == (404, "not_found")


def test_export_rate_is_limited(runtime, device, monkeypatch):
    monkeypatch.setattr(runtime.settings, "export_rate_limit", "1/day")
    device.request_export()

    assert get_error(device.request("POST", "/account/exports")) == (429, "rate_limited")


def test_json_holds_the_athlete_id_and_its_runs_but_no_token(runtime, device, athlete):
    device.submit_receipt(create_receipt())
    activity = athlete.save_activity()
    athlete.connect(device)

    data = json.loads(export_file(runtime, device, "data.json"))

    assert data["account"]["activityAthleteId"] == str(athlete.id)
    assert [run["externalId"] for run in data["records"]["run"]] == [activity["id_str"]]
    assert "token" not in json.dumps(data).lower()


def test_csv_leaves_out_deleted_runs(runtime, device):
    device.push(create_run(id="live"), create_run(id="deleted", deletedAt=EARLIER))

    assert [row["id"] for row in export_csv(runtime, device, "runs.csv")] == ["live"]


def test_csv_applies_the_override_of_a_run(runtime, device):
    device.push(
        create_imported_run("health", "1", kind="easy"),
        create_run_override(runId="health:1", kind="hard", excluded=True),
    )

    [row] = export_csv(runtime, device, "runs.csv")
    assert (row["kind"], row["excluded"]) == ("hard", "True")


def test_csv_lists_the_copies_of_a_run_once(runtime, device):
    device.push(create_imported_run("health", "1"), create_run(id="official"))

    assert [row["id"] for row in export_csv(runtime, device, "runs.csv")] == ["official"]
