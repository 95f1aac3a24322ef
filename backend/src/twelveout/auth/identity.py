"""Verification of Apple and Google identity tokens."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta

from authlib.oauth2.claims import ClaimsOption
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey
from jwt import PyJWKClient, PyJWKClientConnectionError, PyJWTError
from pydantic import AwareDatetime, BaseModel

from twelveout.auth.apple import APPLE_ISSUER
from twelveout.auth.schemas import Provider
from twelveout.errors import ServiceUnavailableError, UnauthorizedError
from twelveout.hashing import hash_secret
from twelveout.runtime import Runtime
from twelveout.schemas import Identifier

GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
CLOCK_LEEWAY_S = 60
# One plain address: nothing that a mail header would read as a list, a name or a new line.
EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[\w.-]{1,255}", re.ASCII)


@dataclass(frozen=True)
class Identity:
    provider: Provider
    subject: str
    email: str | None
    nonce_hash: str
    expires_at: datetime


class _Claims(BaseModel):
    sub: Identifier
    exp: AwareDatetime
    email: str = ""
    email_verified: bool = False


@dataclass(frozen=True)
class _ProviderConfig:
    jwks_client: PyJWKClient
    issuers: list[str]
    audiences: list[str]


def verify_identity_token(
    runtime: Runtime, provider: Provider, identity_token: str, nonce: str
) -> Identity:
    """Check signature, issuer, audience, expiry and nonce. The caller checks for a replay."""
    nonce_hash = hash_secret(nonce)
    try:
        claims = _decode_claims(_get_provider_config(runtime, provider), identity_token, nonce_hash)
    except PyJWKClientConnectionError as error:
        raise ServiceUnavailableError(f"The signing keys of {provider} are unavailable.") from error
    except (PyJWTError, JoseError, ValueError) as error:
        raise UnauthorizedError("identityToken is invalid.") from error
    has_usable_email = claims.email_verified and EMAIL_PATTERN.fullmatch(claims.email)
    return Identity(
        provider=provider,
        subject=claims.sub,
        email=claims.email if has_usable_email else None,
        nonce_hash=nonce_hash,
        expires_at=claims.exp + timedelta(seconds=CLOCK_LEEWAY_S),
    )


def _get_provider_config(runtime: Runtime, provider: Provider) -> _ProviderConfig:
    adapters, settings = runtime.adapters, runtime.settings
    if provider == "apple":
        return _ProviderConfig(
            adapters.apple_jwks_client, [APPLE_ISSUER], [settings.apple_client_id]
        )
    return _ProviderConfig(adapters.google_jwks_client, GOOGLE_ISSUERS, settings.google_client_ids)


def _decode_claims(config: _ProviderConfig, identity_token: str, nonce_hash: str) -> _Claims:
    signing_key = config.jwks_client.get_signing_key_from_jwt(identity_token)
    token = jwt.decode(identity_token, RSAKey.import_key(signing_key.key), algorithms=["RS256"])
    options: dict[str, ClaimsOption] = {
        "iss": {"essential": True, "values": config.issuers},
        "aud": {"essential": True, "values": config.audiences},
    }
    id_token = CodeIDToken(token.claims, token.header, options, {"nonce": nonce_hash})
    id_token.validate(leeway=CLOCK_LEEWAY_S)
    return _Claims.model_validate(token.claims)
