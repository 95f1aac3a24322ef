import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from twelveout.account.router import router as account_router
from twelveout.activity.router import router as activity_router
from twelveout.auth.router import router as auth_router
from twelveout.billing.router import router as billing_router
from twelveout.errors import add_error_handlers
from twelveout.health.router import router as health_router
from twelveout.logs import AccessLogMiddleware
from twelveout.runtime import Runtime
from twelveout.sync.router import router as sync_router
from twelveout.websocket.router import router as websocket_router
from twelveout.websocket.subscriber import ChangeSubscriber

MAX_BODY_BYTES = 2 * 1024 * 1024
ROUTERS = (
    health_router,
    auth_router,
    sync_router,
    billing_router,
    activity_router,
    account_router,
    websocket_router,
)


@asynccontextmanager
async def _run_subscriber(app: FastAPI) -> AsyncIterator[None]:
    app.state.subscriber = ChangeSubscriber(app.state.runtime)
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(app.state.subscriber.receive_changes())
        yield
        task.cancel()


def define_api() -> FastAPI:
    """Return the routes without a runtime, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Twelve Out",
        version="1.0.0",
        lifespan=_run_subscriber,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        docs=None,
    )
    app.add_middleware(AccessLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = define_api()
    app.state.runtime = runtime
    return app
