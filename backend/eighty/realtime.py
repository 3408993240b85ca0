"""Socket.IO: tells a player's phones that something changed. They then sync over HTTP."""

from collections.abc import Iterable
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from eighty.auth.tokens import authenticate_token
from eighty.errors import ApiError
from eighty.settings import Settings

MAX_MESSAGE_BYTES = 4096

socketio = SocketIO()


def notify_users(user_ids: Iterable[UUID]) -> None:
    """Emit `changed` to each user's sockets. Call it after the commit."""
    rooms = [str(user_id) for user_id in user_ids]
    # An empty list of rooms would broadcast to every socket.
    if rooms:
        socketio.emit("changed", to=rooms)  # type: ignore[arg-type]


@socketio.on("connect")
def join_user_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        device_token = authenticate_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise SocketRefusedError(error.code) from None
    join_room(str(device_token.user_id))


def configure_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode=settings.socket_async_mode,
        message_queue=settings.redis_url,
        # Long polling would need sticky sessions across workers.
        transports=["websocket"],
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
