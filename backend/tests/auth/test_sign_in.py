import time
from urllib.parse import parse_qs, urlsplit

import httpx2
import jwt
import pytest

from dev.identity import KEY_ID, FakeIdentityProvider
from dev.keys import generate_keys
from tests.support.device import create_sign_in_body, get_error, sign_in
from tests.support.factories import create_baseline, create_user
from tests.support.inspection import dump_tables
from twelveout.hashing import hash_secret

NONCE = "secret-nonce"
UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.fixture
def claims(runtime, provider):
    return runtime.identity_provider.create_claims(
        provider, "runner", "a@example.com", hash_secret(NONCE)
    )


@pytest.fixture
def post_token(client, runtime, provider):
    def post(identity_token):
        code = runtime.identity_provider.create_authorization_code()
        body = {"identityToken": identity_token, "nonce": NONCE, "authorizationCode": code}
        return client.post(f"/auth/{provider}", json=body)

    return post


@pytest.fixture
def post_claims(runtime, post_token):
    return lambda claims: post_token(runtime.identity_provider.sign_claims(claims))


def test_valid_token_creates_an_empty_account(post_claims, claims, provider):
    body = post_claims(claims).json()

    assert (body["account"]["provider"], body["account"]["email"]) == (provider, "a@example.com")
    assert (body["user"], body["baseline"]) == (None, None)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"exp": int(time.time()) - 600}, id="expired"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"aud": "another-app", "azp": "dev-google-client"}, id="only azp matches"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"nonce": hash_secret("another")}, id="wrong nonce"),
        pytest.param({"nonce": NONCE}, id="unhashed nonce"),
    ],
)
def test_invalid_claim_is_refused(post_claims, claims, overrides):
    assert get_error(post_claims(claims | overrides)) == UNAUTHORIZED


@pytest.mark.parametrize("name", ["nonce", "exp", "sub"])
def test_missing_claim_is_refused(post_claims, claims, name):
    del claims[name]

    assert get_error(post_claims(claims)) == UNAUTHORIZED


def test_replayed_token_is_refused(post_claims, claims):
    post_claims(claims).raise_for_status()

    assert get_error(post_claims(claims)) == UNAUTHORIZED


def test_unsigned_token_is_refused(post_token, claims):
    token = jwt.encode(claims, None, algorithm="none", headers={"kid": KEY_ID})

    assert get_error(post_token(token)) == UNAUTHORIZED


def test_token_signed_by_another_key_is_refused(runtime, post_token, claims):
    token = FakeIdentityProvider(runtime.settings, generate_keys()).sign_claims(claims)

    assert get_error(post_token(token)) == UNAUTHORIZED


def test_token_of_the_other_provider_is_refused(client):
    body = create_sign_in_body(client, "runner", "apple")

    assert get_error(client.post("/auth/google", json=body)) == UNAUTHORIZED


@pytest.mark.parametrize(
    "overrides", [{"email_verified": "false"}, {"email": "a@example.com\nBcc: b@example.com"}]
)
def test_unusable_email_is_not_stored(post_claims, claims, overrides):
    assert post_claims(claims | overrides).json()["account"]["email"] is None


def test_email_is_kept_when_a_later_token_has_none(client, device):
    response = client.post("/auth/google", json=create_sign_in_body(client, "runner-a"))

    assert response.json()["account"]["email"] == "a@example.com"


def test_returning_runner_gets_the_stored_user_and_baseline(client, device):
    user, baseline = create_user(), create_baseline()
    device.push(user, baseline)

    body = client.post("/auth/google", json=create_sign_in_body(client, "runner-a")).json()

    assert body["account"]["id"] == device.account_id
    assert (body["user"], body["baseline"]) == (user["record"], baseline["record"])


def test_same_subject_at_two_providers_is_two_accounts(client):
    assert sign_in(client, "1", "apple").account_id != sign_in(client, "1", "google").account_id


def test_unreachable_signing_keys_are_an_outage(client, runtime, monkeypatch):
    def fail_to_fetch(_token):
        raise jwt.PyJWKClientConnectionError

    jwks_client = runtime.adapters.google_jwks_client
    monkeypatch.setattr(jwks_client, "get_signing_key_from_jwt", fail_to_fetch)

    response = client.post("/auth/google", json=create_sign_in_body(client, "runner"))

    assert get_error(response) == (503, "service_unavailable")


def test_invalid_apple_code_is_refused(client):
    body = create_sign_in_body(client, "runner", "apple") | {"authorizationCode": "invalid"}

    assert get_error(client.post("/auth/apple", json=body)) == UNAUTHORIZED


def test_sign_in_can_be_repeated_after_an_apple_outage(client, runtime, monkeypatch):
    def time_out(*_, **__):
        raise httpx2.ConnectTimeout("timeout")

    body = create_sign_in_body(client, "runner", "apple")
    with monkeypatch.context() as outage:
        outage.setattr(runtime.adapters.apple_http_client, "post", time_out)
        assert client.post("/auth/apple", json=body).status_code == 503

    assert client.post("/auth/apple", json=body).status_code == 200


def test_apple_refresh_token_is_stored_encrypted(client, runtime):
    sign_in(client, "runner", "apple")

    [account] = dump_tables(runtime)["accounts"]
    refresh_token = runtime.cipher.decrypt_token(account.encrypted_apple_token)
    assert refresh_token.startswith("refresh-")
    assert refresh_token not in str(account)


@pytest.mark.parametrize(
    "form",
    [
        {"code": "c", "id_token": "a.b.c", "state": "x &state=y#z"},
        {"error": "user_cancelled_authorize", "state": "s"},
    ],
)
def test_apple_callback_is_relayed_to_the_app(client, form):
    response = client.post(
        "/auth/apple/callback", data=form | {"user": "{}"}, follow_redirects=False
    )

    location = urlsplit(response.headers["location"])
    assert (response.status_code, location[:3]) == (303, ("twelveout", "auth", "/apple"))
    assert parse_qs(location.query) == {name: [value] for name, value in form.items()}


def test_sign_in_rate_is_limited(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "sign_in_rate_limit", "1/day")
    sign_in(client, "runner")

    response = client.post("/auth/google", json=create_sign_in_body(client, "runner"))

    assert get_error(response) == (429, "rate_limited")


def test_sign_in_works_while_redis_is_down(proxied_client, redis_proxy):
    redis_proxy.is_available = False

    assert sign_in(proxied_client, "runner").pull()["changes"] == []
