"""JSON logs that hold no tokens, client addresses or run data."""

import logging
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

logger = structlog.get_logger()


def _format_exception(exc_info: ExcInfo) -> str:
    """Omit the exception's message: database and HTTP errors quote values and URLs."""
    error_type, _, error_traceback = exc_info
    frames = "".join(traceback.format_tb(error_traceback))
    return f"{frames}{error_type.__module__}.{error_type.__qualname__}"


def configure_logging(level: str = "INFO") -> None:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors, processor=structlog.processors.JSONRenderer()
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # At INFO, this one logs the client address of each WebSocket.
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)
    # These two log query strings.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx2").setLevel(logging.WARNING)


class AccessLogMiddleware:
    """Logs each response with its path, without the query string."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self._app(scope, receive, log_and_send)
