"""Socket.IO client managers for which closing a room disconnects its sockets.

`disconnect` needs a socket id, which only the socket's own process knows, whereas `close_room`
reaches every process. Revoking a session is therefore closing its room.
"""

import socketio

REDIS_CONNECT_TIMEOUT_SECONDS = 1


class DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class DisconnectingRedisManager(socketio.AsyncRedisManager, DisconnectingManager):  # type: ignore[misc]
    """The Redis manager runs `DisconnectingManager.close_room` on each process."""


def create_client_manager(redis_url: str | None) -> socketio.AsyncManager:
    if redis_url is None:
        return DisconnectingManager()
    return DisconnectingRedisManager(
        redis_url,
        channel="duely",
        # The subscription is idle for long periods, so reads have no timeout.
        redis_options={
            "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": None,
            "socket_keepalive": True,
        },
    )
