from typing import Annotated

import httpx2
from fastapi import Depends

from dev.billing import FakeReceiptVerifier
from dev.identity import FakeIdentityProvider, LocalJwksClient
from dev.keys import DevKeys
from tests.fakes.activity_provider import FakeActivityProvider
from twelveout.adapters import Adapters
from twelveout.dependencies import get_runtime
from twelveout.runtime import Runtime
from twelveout.settings import Settings


class DevRuntime(Runtime):
    """The real runtime, with stand-ins as its adapters."""

    def __init__(self, settings: Settings, keys: DevKeys) -> None:
        self.identity_provider = FakeIdentityProvider(settings, keys)
        self.receipt_verifier = FakeReceiptVerifier(settings)
        self.activity_provider = FakeActivityProvider(settings)
        jwks_client = LocalJwksClient(keys)
        apple_transport = httpx2.MockTransport(self.identity_provider.handle_apple_request)
        adapters = Adapters(
            apple_jwks_client=jwks_client,
            google_jwks_client=jwks_client,
            apple_http_client=httpx2.Client(transport=apple_transport),
            activity_http_client=httpx2.Client(trust_env=False),
            receipt_verifier=self.receipt_verifier,
        )
        super().__init__(settings, adapters)


CurrentDevRuntime = Annotated[DevRuntime, Depends(get_runtime)]
