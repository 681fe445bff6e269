import asyncio

import pytest

from tests.support.factories import create_list, get_list, get_notifications
from tests.support.social import (
    block_user,
    create_comment,
    create_public_list,
    emit_message,
    follow_user,
    get_comment_bodies,
    get_error,
    get_items,
    get_profile,
    get_values,
    post_comment,
    react_to_comment,
    react_to_list,
    send_message,
)

BLOCKED = (403, "blocked")


@pytest.fixture(params=["maya blocks jonas", "jonas blocks maya"])
def create_block(request, maya, jonas):
    """For the effects that are the same in both directions."""
    users = (maya, jonas) if request.param == "maya blocks jonas" else (jonas, maya)
    return lambda: block_user(*users)


async def test_block_ends_follows_both_ways(maya, jonas):
    await follow_user(maya, jonas)
    await follow_user(jonas, maya)

    await block_user(maya, jonas)

    profile = await get_profile(maya, maya)
    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


async def test_no_follow_survives_a_concurrent_block(maya, create_user):
    users = [await create_user(f"user{index}") for index in range(8)]

    for user in users:
        await asyncio.gather(user.put(f"/users/{maya.id}/follow"), block_user(maya, user))

    assert (await get_profile(maya, maya))["followerCount"] == 0


async def test_block_stops_following(maya, jonas, create_block):
    await create_block()

    assert get_error(await jonas.put(f"/users/{maya.id}/follow")) == BLOCKED


async def test_block_stops_sharing(maya, jonas, create_block):
    todo_list = await create_list(jonas)
    await create_block()

    assert get_error(await jonas.put(f"/lists/{todo_list['id']}/members/{maya.id}")) == BLOCKED


@pytest.mark.parametrize("has_conversation", [False, True])
async def test_block_stops_messages(maya, jonas, create_block, connect_socket, has_conversation):
    socket = await connect_socket(jonas)
    if has_conversation:
        await send_message(socket, maya)
    await create_block()

    error = (await emit_message(socket, maya))["error"]

    assert (error["status"], error["code"]) == BLOCKED


@pytest.mark.parametrize("write", [post_comment, react_to_list])
async def test_block_stops_writes_on_the_others_public_list(maya, jonas, create_block, write):
    todo_list = await create_public_list(maya)
    await create_block()

    assert get_error(await write(jonas, todo_list)) == BLOCKED


async def test_block_stops_switching_an_earlier_reaction(maya, jonas, create_block):
    todo_list = await create_public_list(maya)
    await react_to_list(jonas, todo_list, 1)
    await create_block()

    assert get_error(await react_to_list(jonas, todo_list, -1)) == BLOCKED


async def test_block_stops_reactions_to_the_blockers_comments(maya, jonas, priya):
    comment = await create_comment(maya, await create_public_list(priya))
    await block_user(maya, jonas)

    assert get_error(await react_to_comment(jonas, comment)) == BLOCKED


@pytest.mark.parametrize(
    "path",
    [
        "/users?query=maya",
        "/discover",
        "/discover/search?query=groceries",
        "/me/suggestions",
        "/users/{maya_id}/lists",
        "/users/{priya_id}/followers",
    ],
)
async def test_users_leave_each_others_collections(maya, jonas, priya, create_block, path):
    await create_public_list(maya, title="Groceries")
    await follow_user(maya, priya)
    if path == "/discover":
        await follow_user(jonas, maya)
    url = path.format(maya_id=maya.id, priya_id=priya.id)
    assert len((await jonas.get(url)).json()["items"]) == 1

    await create_block()

    assert (await jonas.get(url)).json()["items"] == []


async def test_blocked_users_comments_are_hidden_from_the_blocker(maya, jonas, priya):
    todo_list = await create_public_list(priya)
    await create_comment(jonas, todo_list, body="Hi")

    await block_user(maya, jonas)

    assert await get_comment_bodies(maya, todo_list) == []
    assert await get_comment_bodies(priya, todo_list) == ["Hi"]


async def test_comment_page_counts_only_what_its_reader_sees(maya, jonas, priya):
    todo_list = await create_public_list(priya)
    await create_comment(jonas, todo_list)
    await create_comment(priya, todo_list)
    await block_user(maya, jonas)

    path = f"/lists/{todo_list['id']}/comments?limit=1"
    counts = [(await user.get(path)).json()["commentCount"] for user in (maya, priya)]

    assert counts == [1, 2]


async def test_blocked_users_comments_are_hidden_on_the_blockers_public_list(maya, jonas, priya):
    todo_list = await create_public_list(maya)
    await create_comment(jonas, todo_list)

    await block_user(maya, jonas)

    assert await get_comment_bodies(priya, todo_list) == []
    assert (await get_list(priya, todo_list))["commentCount"] == 0


async def test_hidden_comment_does_not_notify_the_blocker(maya, jonas, priya):
    todo_list = await create_public_list(priya, [maya])
    await block_user(maya, jonas)

    await create_comment(jonas, todo_list)

    assert await get_notifications(maya, "comment") == []
    assert len(await get_notifications(priya, "comment")) == 1


async def test_hidden_comment_leaves_the_feeds_of_other_members(maya, jonas, priya):
    await create_comment(jonas, await create_public_list(maya, [priya]))

    await block_user(maya, jonas)

    assert await get_notifications(priya, "comment") == []


async def test_block_deletes_the_blocked_users_notifications(maya, jonas):
    await follow_user(jonas, maya)
    await create_comment(jonas, await create_public_list(maya))

    await block_user(maya, jonas)

    assert await get_notifications(maya) == []


@pytest.mark.parametrize("visibility", ["private", "public"])
async def test_list_of_both_users_works_as_before(maya, jonas, create_block, visibility):
    todo_list = await create_list(maya, [jonas], visibility=visibility)
    await create_block()

    await create_comment(jonas, todo_list, body="Hi")
    await react_to_list(jonas, todo_list)

    assert await get_comment_bodies(maya, todo_list) == ["Hi"]
    assert [item["type"] for item in await get_notifications(maya)] == ["reaction", "comment"]


async def test_block_applies_to_a_list_once_one_user_leaves(maya, jonas):
    todo_list = await create_public_list(maya, [jonas])
    await block_user(maya, jonas)
    await create_comment(jonas, todo_list)

    await jonas.delete(f"/lists/{todo_list['id']}/members/{jonas.id}")

    assert await get_comment_bodies(maya, todo_list) == []
    assert await get_notifications(maya, "comment") == []
    assert get_error(await post_comment(jonas, todo_list)) == BLOCKED


async def test_only_the_blocker_sees_the_block(maya, jonas):
    await block_user(maya, jonas)

    assert await get_values(maya, "/me/blocks", "handle") == ["jonas"]
    assert (await get_profile(maya, jonas))["isBlocked"] is True
    assert await get_items(jonas, "/me/blocks") == []
    assert (await get_profile(jonas, maya))["isBlocked"] is False


async def test_unblocking_shows_the_comments_again(maya, jonas):
    todo_list = await create_public_list(maya)
    await create_comment(jonas, todo_list, body="Hi")
    await block_user(maya, jonas)

    await maya.delete(f"/users/{jonas.id}/block")

    assert await get_comment_bodies(maya, todo_list) == ["Hi"]


async def test_blocked_user_cannot_lift_the_block(maya, jonas):
    await block_user(maya, jonas)

    await jonas.delete(f"/users/{maya.id}/block")

    assert get_error(await jonas.put(f"/users/{maya.id}/follow")) == BLOCKED


async def test_blocking_oneself_is_refused(maya):
    assert (await maya.put(f"/users/{maya.id}/block")).status_code == 422
