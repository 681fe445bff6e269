from dataclasses import dataclass

from duely.notifications.schemas import Notification, NotificationType


@dataclass(frozen=True)
class Push:
    user_id: str
    type: NotificationType
    payload: Notification


class FakePushSender:
    """Collects the pushes that were sent. Set `error` to make sending fail."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.pushes = []
        self.error = None

    async def send(self, user_id, type, payload):  # noqa: A002
        if self.error:
            raise self.error
        self.pushes.append(Push(str(user_id), type, payload))
