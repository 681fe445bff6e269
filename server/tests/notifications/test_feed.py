import pytest

from tests.support.api_user import sign_in
from tests.support.factories import (
    create_list,
    create_task,
    get_notifications,
    read_json,
    update_list,
)


@pytest.fixture
async def notifications(maya, jonas):
    """Three unread notifications for Jonas, newest first."""
    for title in ("First", "Second", "Third"):
        await create_list(maya, members=[jonas], title=title)
    return await get_notifications(jonas)


async def get_unread_count(user):
    return read_json(await user.get("/notifications?limit=1"))["unreadCount"]


async def test_feed_is_newest_first(notifications):
    assert [item["payload"]["listTitle"] for item in notifications] == ["Third", "Second", "First"]


async def test_unread_count_covers_all_pages(jonas, notifications):
    assert await get_unread_count(jonas) == 3


async def test_named_notifications_are_marked_read(jonas, notifications):
    response = await jonas.post("/notifications/read", json={"ids": [notifications[1]["id"]]})

    assert response.json() == {"unreadCount": 2}
    assert [bool(item["readAt"]) for item in await get_notifications(jonas)] == [False, True, False]


@pytest.mark.parametrize(("body", "expected_count"), [(None, 0), ({}, 0), ({"ids": []}, 3)])
async def test_only_absent_ids_mark_all_read(jonas, notifications, body, expected_count):
    await jonas.post("/notifications/read", json=body)

    assert await get_unread_count(jonas) == expected_count


async def test_user_cannot_mark_another_users_notification(maya, jonas, notifications):
    await maya.post("/notifications/read", json={"ids": [notifications[0]["id"]]})

    assert await get_unread_count(jonas) == 3


async def test_reading_updates_the_badge_on_another_device(
    client, jonas, notifications, connect_socket
):
    other_phone = await connect_socket(await sign_in(client, "jonas"))

    await jonas.post("/notifications/read")

    assert await other_phone.wait_for("notification:read") == {"unreadCount": 0}


async def test_live_notification_equals_its_feed_item(maya, jonas, connect_socket):
    await jonas.put(f"/users/{maya.id}/follow")
    todo_list = await create_list(maya, members=[jonas], deadline="2027-06-10")
    await create_task(maya, todo_list, dueDate="2027-06-05", assigneeId=jonas.id)
    socket = await connect_socket(jonas)

    await update_list(maya, todo_list, deadline="2027-06-13")

    [item] = await get_notifications(jonas, "due_change")
    assert await socket.get_events("notification:new") == [
        {"notification": item, "shouldPush": True, "unreadCount": 2}
    ]
