import asyncio

import pytest

from tests.support.factories import (
    create_list,
    generate_id,
    get_list,
    get_notifications,
    update_list,
)
from tests.support.social import (
    create_comment,
    create_public_list,
    get_comment_bodies,
    get_paged_values,
    post_comment,
)


@pytest.mark.parametrize(
    ("visibility", "is_member", "expected_status"),
    [
        ("private", True, 201),
        ("private", False, 404),
        ("public", True, 201),
        ("public", False, 201),
    ],
)
async def test_whoever_sees_a_list_may_comment(maya, jonas, visibility, is_member, expected_status):
    todo_list = await create_list(maya, [jonas] if is_member else [], visibility=visibility)

    assert (await post_comment(jonas, todo_list)).status_code == expected_status


async def test_thread_of_a_private_list_is_not_found_for_a_former_commenter(maya, jonas):
    todo_list = await create_public_list(maya)
    await create_comment(jonas, todo_list)
    await update_list(maya, todo_list, visibility="private")

    assert (await jonas.get(f"/lists/{todo_list['id']}/comments")).status_code == 404


@pytest.mark.parametrize("body", ["x", "🎉" * 1000, "<b>x</b>", "مرحبا", "two\nlines"])
async def test_body_is_stored_as_typed(maya, body):
    todo_list = await create_list(maya)

    await create_comment(maya, todo_list, body=f" {body}\n")

    assert await get_comment_bodies(maya, todo_list) == [body]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [("  ", "required"), ("🎉" * 1001, "too_long"), ("a\x00b", "invalid_characters")],
    ids=["blank", "too long", "NUL"],
)
async def test_invalid_body_is_refused(maya, body, expected_code):
    response = await post_comment(maya, await create_list(maya), body=body)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"body": expected_code})


async def test_thread_is_paged_newest_first(maya):
    todo_list = await create_list(maya)
    for body in "12345":
        await create_comment(maya, todo_list, body=body)

    bodies = await get_paged_values(maya, f"/lists/{todo_list['id']}/comments", "body", limit=2)

    assert bodies == list("54321")


async def test_repeated_id_gives_one_comment_and_one_notification(maya, jonas):
    todo_list = await create_public_list(maya)
    comment = await create_comment(jonas, todo_list)

    repeated_comment = await create_comment(jonas, todo_list, id=comment["id"])

    assert repeated_comment == comment
    assert len(await get_notifications(maya, "comment")) == 1


async def test_id_of_another_users_comment_is_a_conflict(maya, jonas):
    todo_list = await create_public_list(maya)
    comment = await create_comment(maya, todo_list)

    assert (await post_comment(jonas, todo_list, id=comment["id"])).status_code == 409


async def test_replayed_request_does_not_restore_a_deleted_comment(maya):
    todo_list = await create_list(maya)
    path, comment = f"/lists/{todo_list['id']}/comments", {"id": generate_id(), "body": "Hi"}
    headers = {"Idempotency-Key": generate_id()}
    await maya.post(path, json=comment, headers=headers)
    await maya.delete(f"/comments/{comment['id']}")

    await maya.post(path, json=comment, headers=headers)

    assert await get_comment_bodies(maya, todo_list) == []


async def test_comment_notifies_the_other_members(maya, jonas, priya):
    todo_list = await create_list(maya, [jonas, priya])

    await create_comment(jonas, todo_list, body="Who has boxes?")

    for member in (maya, priya):
        [notification] = await get_notifications(member, "comment")
        assert notification["payload"]["excerpt"] == "Who has boxes?"
    assert await get_notifications(jonas, "comment") == []


async def test_disabled_preference_gives_a_feed_item_without_a_push(maya, jonas, push_sender):
    todo_list = await create_public_list(maya)
    await maya.patch("/me/notification-prefs", json={"comment": False})

    await create_comment(jonas, todo_list)

    assert len(await get_notifications(maya, "comment")) == 1
    assert push_sender.pushes == []


async def test_deletion_removes_the_comment_its_count_and_its_notification(maya, jonas):
    todo_list = await create_public_list(maya)
    comment = await create_comment(jonas, todo_list)

    await jonas.delete(f"/comments/{comment['id']}")

    assert await get_comment_bodies(maya, todo_list) == []
    assert (await get_list(maya, todo_list))["commentCount"] == 0
    assert await get_notifications(maya) == []


async def test_list_owner_cannot_delete_another_users_comment(maya, jonas):
    comment = await create_comment(jonas, await create_public_list(maya))

    assert (await maya.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_viewer_of_a_public_list_receives_each_change(maya, jonas, connect_socket):
    todo_list = await create_public_list(maya)
    socket = await connect_socket(jonas)
    await socket.call("list:join", {"listId": todo_list["id"]})

    comment = await create_comment(maya, todo_list)
    await maya.delete(f"/comments/{comment['id']}")

    ids = {"listId": todo_list["id"], "commentId": comment["id"]}
    assert await socket.get_events("comment:changed") == [
        {**ids, "isDeleted": False},
        {**ids, "isDeleted": True},
    ]


async def test_removed_member_receives_no_comment_event(maya, jonas, connect_socket):
    todo_list = await create_list(maya, [jonas])
    socket = await connect_socket(jonas)
    await socket.call("list:join", {"listId": todo_list["id"]})
    await maya.delete(f"/lists/{todo_list['id']}/members/{jonas.id}")

    await create_comment(maya, todo_list)

    assert await socket.get_events("comment:changed") == []


async def test_count_stays_exact_under_concurrent_comments(maya, jonas, priya):
    todo_list = await create_public_list(maya)

    await asyncio.gather(*(create_comment(user, todo_list) for user in [maya, jonas, priya] * 5))

    assert (await get_list(maya, todo_list))["commentCount"] == 15


async def test_comment_leaves_the_list_version_unchanged(maya):
    todo_list = await create_list(maya)

    await create_comment(maya, todo_list)

    assert (await get_list(maya, todo_list))["version"] == todo_list["version"]
