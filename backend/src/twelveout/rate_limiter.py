import structlog
from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from twelveout.errors import RateLimitedError

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, redis: Redis, namespace: str) -> None:
        storage = RedisStorage(
            "redis://", connection_pool=redis.connection_pool, key_prefix=f"{namespace}:limits"
        )
        self._limiter = FixedWindowRateLimiter(storage)

    def enforce_limit(self, limit: str, key: str) -> None:
        """Count one request for key. A Redis outage allows it, so that sign-in keeps working."""
        try:
            is_allowed = self._limiter.hit(parse(limit), key)
        except RedisError:
            logger.warning("rate_limiter_unavailable")
            return
        if not is_allowed:
            raise RateLimitedError(f"The limit of {limit} was exceeded.")
