from typing import Literal

from duely.errors import ErrorCode
from duely.schemas import ApiModel


class SocketAuth(ApiModel):
    """The `auth` object of the Socket.IO handshake."""

    token: str


class SocketError(ApiModel):
    """The `error` of an acknowledgement, and the `data` of a refused handshake."""

    status: int
    code: ErrorCode
    message: str
    retry_after_seconds: int | None
    """Set when `status` is 429."""


class ErrorAck(ApiModel):
    error: SocketError


class OkAck(ApiModel):
    ok: Literal[True] = True
