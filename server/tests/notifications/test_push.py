import asyncio
from datetime import timedelta
from uuid import UUID

import httpx
import pytest

from dev.app import create_dev_app
from duely.notifications.schemas import NotificationPayload, NotificationType
from duely.notifications.service import notify_users
from tests.support.api_user import sign_in
from tests.support.factories import create_list, get_notifications, read_json

PREFERENCE_NAMES = {
    NotificationType.SHARE: "share",
    NotificationType.COMMENT: "comment",
    NotificationType.DUE_CHANGE: "dueChange",
    NotificationType.FOLLOW: "follow",
    NotificationType.REACTION: "reaction",
    NotificationType.CHAT: "chat",
}


@pytest.fixture
async def todo_list(maya):
    return await create_list(maya, visibility="public")


@pytest.fixture
def notify(app):
    """Call the notification service as a request of `actor` would."""

    async def run_request(actor, notification_type, recipient, todo_list):
        payload = NotificationPayload(list_id=todo_list["id"], list_title=todo_list["title"])
        async with app.state.resources.open_context(actor.token) as context:
            await notify_users(context, notification_type, [UUID(recipient.id)], payload)
        await context.outbox.deliver()

    return run_request


async def put_push_token(user, token):
    await user.put("/me/push-token", json={"token": token, "platform": "ios"})


async def get_push_tokens(admin):
    return [tuple(row) for row in await admin.fetch("SELECT user_id::text, token FROM push_tokens")]


async def test_share_sends_one_push_with_the_feed_item(maya, jonas, push_sender):
    await create_list(maya, members=[jonas])

    [push] = push_sender.pushes
    [item] = await get_notifications(jonas)
    assert (push.user_id, push.type, str(push.payload.id)) == (jonas.id, "share", item["id"])


async def test_preferences_are_on_until_turned_off(maya):
    await maya.patch("/me/notification-prefs", json={"chat": False})
    await maya.patch("/me/notification-prefs", json={"dueChange": False})

    prefs = read_json(await maya.get("/me/notification-prefs"))

    assert prefs == dict.fromkeys(PREFERENCE_NAMES.values(), True) | {
        "chat": False,
        "dueChange": False,
    }


@pytest.mark.parametrize("muted_type", NotificationType)
async def test_preference_stops_only_its_own_push_and_no_feed_item(
    maya, jonas, todo_list, notify, push_sender, muted_type
):
    await maya.patch("/me/notification-prefs", json={PREFERENCE_NAMES[muted_type]: False})

    for notification_type in NotificationType:
        await notify(jonas, notification_type, maya, todo_list)

    assert {push.type for push in push_sender.pushes} == set(NotificationType) - {muted_type}
    assert len(await get_notifications(maya)) == len(NotificationType)


async def test_muted_notification_arrives_live_without_should_push(maya, jonas, connect_socket):
    await jonas.patch("/me/notification-prefs", json={"share": False})
    socket = await connect_socket(jonas)

    await create_list(maya, members=[jonas])

    assert (await socket.wait_for("notification:new"))["shouldPush"] is False


async def test_failing_sender_leaves_the_feed_item(maya, jonas, push_sender):
    push_sender.error = ConnectionError("the push service is down")

    await create_list(maya, members=[jonas])

    assert len(await get_notifications(jonas)) == 1


async def test_recipient_who_cannot_see_the_list_is_skipped(maya, jonas, notify):
    await notify(maya, NotificationType.REACTION, jonas, await create_list(maya))

    assert await get_notifications(jonas) == []


async def test_collapse_window_starts_at_the_last_push(
    maya, jonas, todo_list, notify, push_sender, admin
):
    push_counts = []
    for _ in range(3):
        await notify(jonas, NotificationType.REACTION, maya, todo_list)
        push_counts.append(len(push_sender.pushes))
        await admin.execute(
            "UPDATE notifications SET created_at = created_at - $1::interval", timedelta(minutes=6)
        )

    assert push_counts == [1, 1, 2]


async def test_concurrent_reactions_on_one_target_send_one_push(
    maya, jonas, todo_list, notify, push_sender
):
    await asyncio.gather(
        *(notify(jonas, NotificationType.REACTION, maya, todo_list) for _ in range(5))
    )

    assert len(push_sender.pushes) == 1
    assert len(await get_notifications(maya)) == 5


async def test_default_sender_records_the_intent_for_its_recipient(client, settings):
    app = create_dev_app(settings)
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://duely"
        ) as dev_client,
    ):
        maya, jonas = [await sign_in(dev_client, name) for name in ("maya", "jonas")]

        await create_list(maya, members=[jonas], title="Trip")

        [intent] = read_json(await jonas.get("/dev/push-intents"))["items"]
        assert (intent["type"], intent["payload"]["listTitle"]) == ("share", "Trip")
        assert read_json(await maya.get("/dev/push-intents"))["items"] == []


async def test_push_token_moves_to_the_user_who_signed_in_last(maya, jonas, admin):
    await put_push_token(maya, "phone-1")

    await put_push_token(jonas, "phone-1")

    assert await get_push_tokens(admin) == [(jonas.id, "phone-1")]


async def test_new_push_token_replaces_the_sessions_old_one(maya, admin):
    await put_push_token(maya, "old")

    await put_push_token(maya, "new")

    assert await get_push_tokens(admin) == [(maya.id, "new")]


async def test_sign_out_deletes_only_that_sessions_push_token(client, maya, admin):
    await put_push_token(maya, "phone-1")
    await put_push_token(await sign_in(client, "maya"), "phone-2")

    await maya.delete("/auth/session")

    assert await get_push_tokens(admin) == [(maya.id, "phone-2")]
