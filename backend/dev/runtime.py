from typing import Annotated

import httpx2
from fastapi import Depends
from redis import Redis

from dev.billing import FakeReceiptVerifier
from dev.identity import FakeIdentityProvider, LocalJwksClient
from dev.keys import DevKeys
from dev.statements import add_statement_listener
from tests.fakes.activity_provider import FakeActivityProvider
from twelveout.adapters import Adapters
from twelveout.dependencies import get_runtime
from twelveout.runtime import REDIS_TIMEOUTS, Runtime
from twelveout.settings import Settings


class DevRuntime(Runtime):
    """The real runtime, with stand-ins as its adapters."""

    def __init__(
        self, settings: Settings, keys: DevKeys, stand_in_redis_url: str | None = None
    ) -> None:
        redis_url = stand_in_redis_url or settings.redis_url.get_secret_value()
        stand_in_redis = Redis.from_url(redis_url, **REDIS_TIMEOUTS)
        self.identity_provider = FakeIdentityProvider(settings, keys)
        self.receipt_verifier = FakeReceiptVerifier(stand_in_redis, settings.redis_namespace)
        self.activity_provider = FakeActivityProvider(stand_in_redis, settings.redis_namespace)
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
        self.statement_count = 0
        add_statement_listener(self.engine, self._count_statement)

    def _count_statement(self, _statement: str) -> None:
        self.statement_count += 1


CurrentDevRuntime = Annotated[DevRuntime, Depends(get_runtime)]
