from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import structlog
from celery import Celery
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError
from sqlalchemy.orm import Session, sessionmaker

from twelveout.adapters import Adapters
from twelveout.database import create_engine
from twelveout.encryption import TokenCipher
from twelveout.outbox import Outbox, get_outbox
from twelveout.rate_limiter import RateLimiter
from twelveout.settings import Settings
from twelveout.storage import FileStorage

logger = structlog.get_logger()

RUN_JOB_TASK = "run_job"
REDIS_TIMEOUTS: dict[str, Any] = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


class Runtime:
    """The settings and clients of one process. Opens no connection, so a worker can fork."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings.database_url.get_secret_value())
        self.session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self.redis = Redis.from_url(settings.redis_url.get_secret_value(), **REDIS_TIMEOUTS)
        self.change_channel = f"{settings.redis_namespace}:changes"
        self.celery = _create_celery(settings)
        self.rate_limiter = RateLimiter(self.redis, settings.redis_namespace)
        self.cipher = TokenCipher(settings.token_encryption_key.get_secret_value())
        self.storage = FileStorage(settings)

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on exit, then send the outbox. Routes use DatabaseSession instead."""
        with self.session_factory.begin() as session:
            yield session
        self.send_outbox(get_outbox(session))

    def send_outbox(self, outbox: Outbox) -> None:
        """Tolerates a Redis outage: jobs are re-queued, and sockets notified on resubscription."""
        try:
            for account_id in outbox.changed_account_ids:
                self.redis.publish(self.change_channel, str(account_id))
            for job_id in outbox.job_ids:
                self.celery.send_task(RUN_JOB_TASK, args=(str(job_id),))
        except (RedisError, BrokerError):
            logger.warning("outbox_not_sent")


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("twelveout", broker=settings.redis_url.get_secret_value())
    celery.conf.update(
        broker_transport_options={
            **REDIS_TIMEOUTS,
            "max_retries": 0,
            "global_keyprefix": f"{settings.redis_namespace}:",
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery
