from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from duely.notifications.schemas import Notification, NotificationType

RECORD_INTENT = select(
    func.record_push_intent(bindparam("user_id"), bindparam("type"), bindparam("notification_id"))
)


class PushSender(Protocol):
    async def send(self, user_id: UUID, type: NotificationType, payload: Notification) -> None:  # noqa: A002
        """Deliver a push to the user's phones. Called after the commit; an error is logged."""


class RecordingPushSender:
    """Records each push in `push_intents`. It delivers nothing: no push vendor is integrated."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    async def send(self, user_id: UUID, type: NotificationType, payload: Notification) -> None:  # noqa: A002
        async with self._engine.connect() as connection:
            await connection.execute(
                RECORD_INTENT, {"user_id": user_id, "type": type, "notification_id": payload.id}
            )
