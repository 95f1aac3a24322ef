import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.openapi import OPENAPI_PATH, render_openapi
from tests.support.device import sign_in
from tests.support.factories import create_receipt

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:api`."


def test_validation_error_does_not_echo_the_request(client):
    response = client.post("/auth/google", json={"identityToken": "secret-token"})

    assert response.json() == {"code": "invalid_request", "message": "body.nonce: Field required"}


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, client, activity_server):
    # A new session each time, since some operations revoke it.
    device = sign_in(client, "runner")
    # With Pro, requests to the activity routes get past that check.
    device.submit_receipt(create_receipt()).raise_for_status()
    case.call_and_validate(
        base_url=activity_server,
        headers={"Authorization": f"Bearer {device.session_token}"},
        allow_redirects=False,
        checks=[not_a_server_error, response_schema_conformance],
    )
