import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

import structlog
from redis import RedisError
from redis.asyncio import Redis

from twelveout.runtime import REDIS_TIMEOUTS, Runtime

logger = structlog.get_logger()

RECONNECT_DELAY_S = 0.5
HEALTH_CHECK_INTERVAL_S = 10


class ChangeSubscriber:
    """The one Redis subscription of an API process, shared by all of its WebSockets."""

    def __init__(self, runtime: Runtime) -> None:
        self._redis_url = runtime.settings.redis_url.get_secret_value()
        self._channel = runtime.change_channel
        self._events: dict[UUID, set[asyncio.Event]] = defaultdict(set)
        self.is_subscribed = False

    @contextmanager
    def watch_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        self._events[account_id].add(event)
        try:
            yield event
        finally:
            self._events[account_id].remove(event)
            if not self._events[account_id]:
                del self._events[account_id]

    async def receive_changes(self) -> None:
        """Run until cancelled, resubscribing after each Redis failure."""
        while True:
            try:
                await self._receive_until_failure()
            except (RedisError, OSError):
                if self.is_subscribed:
                    logger.warning("change_subscription_lost")
                self.is_subscribed = False
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _receive_until_failure(self) -> None:
        redis = Redis.from_url(
            self._redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_S, **REDIS_TIMEOUTS
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                match await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_S):
                    case {"type": "subscribe"}:
                        # Changes published while there was no subscription are lost.
                        self.is_subscribed = True
                        _set_events(chain.from_iterable(self._events.values()))
                    case {"type": "message", "data": bytes(account_id)}:
                        _set_events(self._events.get(UUID(account_id.decode()), ()))


def _set_events(events: Iterable[asyncio.Event]) -> None:
    for event in events:
        event.set()
