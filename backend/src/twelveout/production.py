import httpx2
from jwt import PyJWKClient

from twelveout.adapters import Adapters
from twelveout.billing.verifier import RejectingReceiptVerifier
from twelveout.runtime import Runtime
from twelveout.settings import Settings

APPLE_JWKS_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
HTTP_TIMEOUT_S = 5
# A page of 200 activities is slow to produce.
ACTIVITY_TIMEOUT_S = 10


def create_production_runtime() -> Runtime:
    """Raises ValidationError, naming the variables, if a required setting is missing."""
    adapters = Adapters(
        apple_jwks_client=PyJWKClient(APPLE_JWKS_URL, timeout=HTTP_TIMEOUT_S),
        google_jwks_client=PyJWKClient(GOOGLE_JWKS_URL, timeout=HTTP_TIMEOUT_S),
        apple_http_client=httpx2.Client(timeout=HTTP_TIMEOUT_S),
        activity_http_client=httpx2.Client(timeout=ACTIVITY_TIMEOUT_S),
        receipt_verifier=RejectingReceiptVerifier(),
    )
    return Runtime(Settings(), adapters)
