from dataclasses import dataclass

import httpx2
from jwt import PyJWKClient

from twelveout.billing.verifier import ReceiptVerifier


@dataclass(frozen=True)
class Adapters:
    """Clients of external services, supplied by the entry point."""

    apple_jwks_client: PyJWKClient
    google_jwks_client: PyJWKClient
    apple_http_client: httpx2.Client
    activity_http_client: httpx2.Client
    receipt_verifier: ReceiptVerifier
