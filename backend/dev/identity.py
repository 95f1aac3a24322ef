"""Stands in for Apple and Google: signs RS256 identity tokens and serves Apple's endpoints."""

import secrets
from collections import deque
from datetime import timedelta
from typing import Any
from urllib.parse import parse_qsl

import httpx2
import jwt
from joserfc.jwk import ECKey, RSAKey

from dev.keys import DevKeys
from twelveout.auth.apple import APPLE_ISSUER
from twelveout.auth.identity import GOOGLE_ISSUERS
from twelveout.auth.schemas import Provider
from twelveout.clock import get_current_time
from twelveout.settings import Settings

KEY_ID = "dev-identity-key"
TOKEN_LIFETIME = timedelta(minutes=10)
CODE_PREFIX = "dev-code-"


class LocalJwksClient(jwt.PyJWKClient):
    """Reads the key set from memory instead of a URL."""

    def __init__(self, keys: DevKeys) -> None:
        super().__init__("https://jwks.invalid")
        key = RSAKey.import_key(keys.identity_private_key, {"kid": KEY_ID, "use": "sig"})
        self._key_set = {"keys": [key.as_dict(private=False)]}

    def fetch_data(self) -> Any:
        return self._key_set


class FakeIdentityProvider:
    def __init__(self, settings: Settings, keys: DevKeys) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(keys.identity_private_key, "RS256")
        self._client_secret_key = jwt.Key.load(
            ECKey.import_key(keys.apple_private_key).as_pem(private=False), "ES256"
        )
        self.revoked_tokens: deque[str] = deque(maxlen=100)

    def create_claims(
        self, provider: Provider, subject: str, email: str | None, nonce_hash: str
    ) -> dict[str, Any]:
        now = get_current_time()
        is_apple = provider == "apple"
        claims = {
            "iss": APPLE_ISSUER if is_apple else GOOGLE_ISSUERS[0],
            "aud": self._settings.apple_client_id
            if is_apple
            else self._settings.google_client_ids[0],
            "sub": subject,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "nonce": nonce_hash,
        }
        # Apple may send this boolean as a string.
        email_claims = {"email": email, "email_verified": "true" if is_apple else True}
        return claims | email_claims if email else claims

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self._signing_key, headers={"kid": KEY_ID})

    def create_authorization_code(self) -> str:
        return CODE_PREFIX + secrets.token_hex(16)

    def handle_apple_request(self, request: httpx2.Request) -> httpx2.Response:
        form = dict(parse_qsl(request.content.decode()))
        if not self._is_valid_client(form):
            return httpx2.Response(400, json={"error": "invalid_client"})
        if request.url.path == "/auth/revoke":
            self.revoked_tokens.append(form["token"])
            return httpx2.Response(200)
        if not form["code"].startswith(CODE_PREFIX):
            return httpx2.Response(400, json={"error": "invalid_grant"})
        return httpx2.Response(200, json={"refresh_token": f"refresh-{form['code']}"})

    def _is_valid_client(self, form: dict[str, str]) -> bool:
        try:
            jwt.decode(
                form["client_secret"],
                self._client_secret_key,
                ["ES256"],
                audience=APPLE_ISSUER,
                issuer=self._settings.apple_team_id,
                subject=form["client_id"],
            )
        except jwt.PyJWTError:
            return False
        return True
