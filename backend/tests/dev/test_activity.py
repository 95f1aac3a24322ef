import pytest

from tests.support.athlete import parse_query, post_connection, start_authorization
from tests.support.factories import create_receipt
from tests.support.jobs import run_due_jobs

RUN = {"subject": "runner-a", "distanceM": 10_000, "durationS": 2900}


@pytest.fixture
def device(device, activity_server):
    device.submit_receipt(create_receipt())
    return device


@pytest.fixture
def run_path(runtime, client, device, athlete):
    athlete.connect(device)
    activity_id = client.post("/dev/activity/runs", json=RUN).json()["id"]
    run_due_jobs(runtime)
    return f"/dev/activity/runs/{activity_id}"


def answer_authorization(device, **fields):
    body = {"authorizeUrl": start_authorization(device)} | fields
    return device.client.post("/dev/activity/authorizations", json=body).json()["redirectUrl"]


def test_consent_page_leads_a_phone_to_the_callback(client, device):
    authorize_url = start_authorization(device)
    assert "Authorize" in client.get(authorize_url).text

    response = client.post(authorize_url, data={"decision": "approve"}, follow_redirects=False)

    assert post_connection(device, parse_query(response.headers["location"])).status_code == 204


def test_preview_gets_the_redirect_to_the_app(device):
    redirect_url = answer_authorization(device)

    assert redirect_url.startswith("twelveout://activity?")
    assert post_connection(device, parse_query(redirect_url)).status_code == 204


def test_preview_can_deny(device):
    assert parse_query(answer_authorization(device, decision="deny"))["error"] == "access_denied"


def test_logged_run_is_imported(device, run_path):
    assert [run["durationS"] for run in device.pull_records("run")] == [2900]


def test_edit_is_imported(runtime, client, device, run_path):
    client.put(run_path, json=RUN | {"distanceM": 9000, "kind": "race"})
    run_due_jobs(runtime)

    [run] = device.pull_records("run")
    assert (run["distanceM"], run["kind"]) == (9000, "race")


def test_deletion_is_imported(runtime, client, device, run_path):
    client.delete(run_path, params={"subject": "runner-a"})
    run_due_jobs(runtime)

    [run] = device.pull_records("run")
    assert run["deletedAt"] is not None


def test_deauthorization_revokes_the_connection(runtime, client, device, run_path):
    client.post("/dev/activity/deauthorizations", json={"subject": "runner-a"})
    run_due_jobs(runtime)

    assert [connection["status"] for connection in device.pull_records("connection")] == ["revoked"]
