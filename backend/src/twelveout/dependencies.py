from collections.abc import Callable, Iterator
from typing import Annotated, Any

from fastapi import BackgroundTasks, Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from twelveout.database import REQUEST_CONNECTION_COUNT
from twelveout.outbox import get_outbox
from twelveout.runtime import Runtime

PROVIDER_THREAD_COUNT = 5


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


def get_session(runtime: CurrentRuntime, background_tasks: BackgroundTasks) -> Iterator[Session]:
    with runtime.session_factory.begin() as session:
        yield session
    outbox = get_outbox(session)
    if not outbox.is_empty:
        background_tasks.add_task(runtime.send_outbox, outbox)


# scope="function" commits before the response is sent, so a failed commit is never answered 200.
DatabaseSession = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=REQUEST_CONNECTION_COUNT)
]


def depend_on_provider(call_provider: Callable[..., object]) -> Any:
    """Declare a dependency that calls an external service. List it before the database session.

    A slow service then holds no connection or lock, and at most PROVIDER_THREAD_COUNT threads.
    """
    return Depends(call_provider, max_concurrency=PROVIDER_THREAD_COUNT)
