from http import HTTPStatus

from fastapi import APIRouter

from duely.dependencies import Context
from duely.notifications import preferences, service
from duely.notifications.schemas import (
    NotificationPage,
    NotificationPrefs,
    NotificationPrefsUpdate,
    NotificationRead,
    NotificationSelection,
    PushTokenRegistration,
)
from duely.paging import PageQuery

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def get_notifications(page: PageQuery, context: Context) -> NotificationPage:
    return await service.get_feed(context, page)


@router.post("/notifications/read")
async def mark_notifications_read(
    context: Context, body: NotificationSelection | None = None
) -> NotificationRead:
    return await service.mark_read(context, body.ids if body else None)


@router.get("/me/notification-prefs")
async def get_notification_prefs(context: Context) -> NotificationPrefs:
    return await preferences.get_prefs(context)


@router.patch("/me/notification-prefs")
async def update_notification_prefs(
    body: NotificationPrefsUpdate, context: Context
) -> NotificationPrefs:
    return await preferences.update_prefs(context, body)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(body: PushTokenRegistration, context: Context) -> None:
    await preferences.register_push_token(context, body)
