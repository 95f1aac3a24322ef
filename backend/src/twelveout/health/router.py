from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from twelveout.dependencies import CurrentRuntime, DatabaseSession
from twelveout.errors import describe_errors
from twelveout.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/ready", responses=describe_errors())
def get_readiness(runtime: CurrentRuntime, session: DatabaseSession) -> HealthResponse:
    """503 without PostgreSQL. `degraded` without Redis, since sync and sign-in still work."""
    session.execute(select(1))
    try:
        runtime.redis.ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
