"""Tells a device when to pull. docs/api.md describes the protocol."""

import asyncio

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from twelveout.auth.dependencies import SESSION_ERRORS
from twelveout.auth.sessions import decode_session_token, get_auth_session
from twelveout.database import WEBSOCKET_CONNECTION_COUNT
from twelveout.dependencies import CurrentRuntime
from twelveout.runtime import Runtime
from twelveout.schemas import Schema, Token
from twelveout.websocket.subscriber import ChangeSubscriber

AUTHENTICATION_TIMEOUT_S = 10
CLOSE_UNAUTHORIZED = 4401
CLOSE_TRY_AGAIN_LATER = 1013

router = APIRouter()
_database_limiter = CapacityLimiter(WEBSOCKET_CONNECTION_COUNT)


class AuthenticationMessage(Schema):
    session_token: Token


@router.websocket("/ws")
async def stream_changes(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await websocket.accept()
    try:
        try:
            await _serve_socket(websocket, runtime)
        except* (*SESSION_ERRORS, ValidationError):
            await websocket.close(CLOSE_UNAUTHORIZED)
        except* (OperationalError, TimeoutError):
            await websocket.close(CLOSE_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def _serve_socket(websocket: WebSocket, runtime: Runtime) -> None:
    text = await asyncio.wait_for(_receive_text(websocket), AUTHENTICATION_TIMEOUT_S)
    session_token = AuthenticationMessage.model_validate_json(text).session_token
    claims = decode_session_token(runtime.settings, session_token)

    subscriber: ChangeSubscriber = websocket.app.state.subscriber
    with subscriber.watch_account(claims.account_id) as changed:
        await _verify_session(runtime, session_token)
        await websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_raise_on_disconnect(websocket))
            while True:
                await changed.wait()
                changed.clear()
                await websocket.send_json({"type": "changed"})
                # Sign-out and account deletion are published as changes too.
                await _verify_session(runtime, session_token)


async def _receive_text(websocket: WebSocket) -> str:
    """Like WebSocket.receive_text, but a binary message gives an empty string, not a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _verify_session(runtime: Runtime, session_token: str) -> None:
    """Hold a database connection for one query only, since a socket stays open for hours."""

    def query_session() -> None:
        with runtime.session_factory() as session:
            get_auth_session(session, decode_session_token(runtime.settings, session_token))

    await to_thread.run_sync(query_session, limiter=_database_limiter)
