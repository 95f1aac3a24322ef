import pytest
from sqlalchemy import update

from tests.activity.helpers import (
    expire_pro,
    get_connection,
    list_live_activity_ids,
    reconcile_now,
)
from tests.support.athlete import parse_query, post_connection, start_authorization
from tests.support.device import get_error
from tests.support.factories import EARLIER, create_receipt
from tests.support.inspection import dump_tables
from tests.support.jobs import run_due_jobs
from twelveout.activity.models import ActivityAuthorization
from twelveout.sync.models import EntitlementRow


@pytest.fixture
def callback(device, athlete):
    return athlete.approve(start_authorization(device))


def disconnect(device):
    device.request("DELETE", "/activity/connection").raise_for_status()


def test_service_name_needs_no_session(client):
    assert client.get("/activity/service").json() == {"displayName": "Test Tracker"}


def test_unconfigured_server_offers_no_service(runtime, client, device, monkeypatch):
    monkeypatch.setattr(runtime.settings, "activity", None)

    assert client.get("/activity/service").json() == {"displayName": None}
    assert get_error(device.request("POST", "/activity/authorizations")) == (404, "not_found")


def test_free_account_cannot_start(other_device):
    response = other_device.request("POST", "/activity/authorizations")

    assert get_error(response) == (403, "pro_required")


def test_expiry_applies_before_the_receipt_is_verified_again(runtime, device):
    with runtime.begin_transaction() as session:
        session.execute(update(EntitlementRow).values(expires_at=EARLIER))

    assert get_error(device.request("POST", "/activity/authorizations")) == (403, "pro_required")


def test_lapsed_account_cannot_complete(device, callback):
    expire_pro(device)

    assert get_error(post_connection(device, callback)) == (403, "pro_required")


def test_authorization_url_asks_for_activities_and_holds_no_secret(runtime, device):
    query = parse_query(start_authorization(device))

    assert len(query.pop("state")) >= 32
    assert query == {
        "client_id": runtime.settings.activity.client_id,
        "redirect_uri": f"{runtime.settings.public_url}/activity/callback",
        "response_type": "code",
        "approval_prompt": "force",
        "scope": "activity:read,activity:read_all",
    }


def test_callback_only_relays_to_the_app(client, device, callback):
    response = client.get("/activity/callback", params=callback, follow_redirects=False)

    assert response.headers["location"].startswith("twelveout://activity?")
    assert parse_query(response.headers["location"]) == callback
    assert device.pull_records("connection") == []


def test_completion_connects_before_the_backfill(device, callback):
    assert post_connection(device, callback).status_code == 204

    connection = get_connection(device)
    assert (connection["status"], connection["lastSyncAt"]) == ("connected", None)


def test_state_works_once(device, athlete):
    authorize_url = start_authorization(device)
    post_connection(device, athlete.approve(authorize_url)).raise_for_status()

    response = post_connection(device, athlete.approve(authorize_url))

    assert get_error(response) == (422, "authorization_invalid")


def test_state_expires(runtime, device, callback):
    with runtime.begin_transaction() as session:
        session.execute(update(ActivityAuthorization).values(expires_at=EARLIER))

    assert get_error(post_connection(device, callback)) == (422, "authorization_invalid")


@pytest.mark.parametrize("field", ["state", "code"])
def test_unknown_value_is_refused(device, callback, field):
    response = post_connection(device, callback | {field: "unknown"})

    assert get_error(response) == (422, "authorization_invalid")


@pytest.mark.parametrize("scope", ["", "read", "read,activity:write"])
def test_scope_without_activities_is_refused(device, callback, scope):
    assert get_error(post_connection(device, callback | {"scope": scope})) == (422, "scope_missing")


def test_scope_without_private_activities_is_accepted(device, callback):
    assert post_connection(device, callback | {"scope": "read,activity:read"}).status_code == 204


@pytest.mark.parametrize("status_code", [403, 429, 503])
def test_completion_can_be_repeated_after_an_outage(device, athlete, callback, status_code):
    athlete.provider.set_failure(status_code)
    assert get_error(post_connection(device, callback)) == (503, "service_unavailable")

    athlete.provider.set_failure(None)

    assert post_connection(device, callback).status_code == 204


def test_code_exchange_holds_no_database_connection(runtime, device, callback, monkeypatch):
    connection_counts = []
    event_hooks = runtime.adapters.activity_http_client.event_hooks
    hooks = [lambda _: connection_counts.append(runtime.engine.pool.checkedout())]
    monkeypatch.setitem(event_hooks, "request", hooks)

    post_connection(device, callback).raise_for_status()

    assert connection_counts == [0]


def test_unknown_state_reaches_no_service(device, callback, sent_requests):
    post_connection(device, callback | {"state": "unknown"})

    assert sent_requests == []


def test_tokens_are_not_stored_in_plain_text(runtime, linked_athlete):
    grant = linked_athlete.provider.find_grant(linked_athlete.id)

    stored_text = str([tuple(row) for row in dump_tables(runtime)["activity_links"]])

    assert grant["access_token"] not in stored_text
    assert grant["refresh_token"] not in stored_text


def test_disconnecting_revokes_the_tokens(runtime, device, linked_athlete):
    disconnect(device)
    run_due_jobs(runtime)

    assert linked_athlete.provider.find_grant(linked_athlete.id) is None
    assert get_connection(device)["status"] == "revoked"


def test_disconnecting_keeps_runs_and_the_last_import_time(device, linked_athlete):
    activity = linked_athlete.log_activity()
    last_sync_at = get_connection(device)["lastSyncAt"]

    disconnect(device)

    assert list_live_activity_ids(device) == {activity["id"]}
    assert get_connection(device)["lastSyncAt"] == last_sync_at


def test_disconnecting_drops_a_pending_event(runtime, device, linked_athlete):
    linked_athlete.post_event(linked_athlete.create_event(linked_athlete.save_activity()))

    disconnect(device)
    run_due_jobs(runtime)

    assert device.pull_records("run") == []


def test_disconnecting_without_a_link_changes_nothing(device):
    disconnect(device)

    assert device.pull_records("connection") == []


def test_delayed_revocation_spares_a_newer_link(device, linked_athlete, sent_requests):
    disconnect(device)

    linked_athlete.connect(device)

    assert not any(request.url.path.endswith("/revoke") for request in sent_requests)
    assert get_connection(device)["status"] == "connected"


def test_connecting_another_athlete_revokes_the_first(device, linked_athlete, other_athlete):
    other_athlete.connect(device)

    assert linked_athlete.provider.find_grant(linked_athlete.id) is None


def test_connecting_another_athlete_keeps_the_runs_of_the_first(
    runtime, device, linked_athlete, other_athlete
):
    activity = linked_athlete.log_activity()
    other_athlete.connect(device)

    linked_athlete.provider.delete_activity(linked_athlete.id, activity["id"])
    other_athlete.deliver_event(other_athlete.create_event(activity, "delete"))
    reconcile_now(runtime)

    assert list_live_activity_ids(device) == {activity["id"]}


def test_athlete_moves_to_the_account_that_connected_last(device, other_device, linked_athlete):
    other_device.submit_receipt(create_receipt(originalTransactionId="other"))

    linked_athlete.connect(other_device)
    activity = linked_athlete.log_activity()

    assert (get_connection(device)["status"], device.pull_records("run")) == ("revoked", [])
    assert list_live_activity_ids(other_device) == {activity["id"]}
