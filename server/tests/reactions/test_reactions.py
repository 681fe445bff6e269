import asyncio
from dataclasses import dataclass
from datetime import timedelta

import pytest

from tests.support.factories import (
    create_list,
    get_list,
    get_notifications,
    read_json,
    update_list,
)
from tests.support.social import (
    create_comment,
    create_public_list,
    get_items,
    react_to_comment,
    react_to_list,
)


@dataclass
class Target:
    """A public list of Maya's, or her comment on it."""

    todo_list: dict
    comment: dict | None

    @property
    def path(self):
        if self.comment:
            return f"/comments/{self.comment['id']}/reaction"
        return f"/lists/{self.todo_list['id']}/reaction"

    async def set_reaction(self, user, value):
        if value is None:
            return read_json(await user.delete(self.path))
        return read_json(await user.put(self.path, json={"value": value}))

    async def get_totals(self, user):
        if self.comment:
            [item] = await get_items(user, f"/lists/{self.todo_list['id']}/comments")
            return extract_totals(item)
        return extract_totals(await get_list(user, self.todo_list))


def extract_totals(item):
    return item["upCount"], item["downCount"], item["myReaction"]


@pytest.fixture(params=["list", "comment"])
async def target(request, maya):
    todo_list = await create_public_list(maya)
    comment = await create_comment(maya, todo_list) if request.param == "comment" else None
    return Target(todo_list, comment)


@pytest.mark.parametrize(
    ("values", "expected_totals"),
    [
        ([1], (1, 0, 1)),
        ([1, 1], (1, 0, 1)),
        ([1, -1], (0, 1, -1)),
        ([-1, None], (0, 0, None)),
        ([None], (0, 0, None)),
    ],
)
async def test_user_has_one_reaction_per_target(target, jonas, values, expected_totals):
    results = [await target.set_reaction(jonas, value) for value in values]

    assert extract_totals(results[-1]) == expected_totals
    assert await target.get_totals(jonas) == expected_totals


async def test_reaction_on_a_comment_leaves_the_list_totals(maya, jonas):
    todo_list = await create_public_list(maya)
    comment = await create_comment(maya, todo_list)
    await react_to_list(jonas, todo_list, -1)

    await react_to_comment(jonas, comment, 1)

    assert extract_totals(await get_list(jonas, todo_list)) == (0, 1, -1)


@pytest.mark.parametrize("value", [0, 2, "1", True, None])
async def test_other_values_are_refused(maya, value):
    assert (await react_to_list(maya, await create_list(maya), value)).status_code == 422


async def test_target_in_a_private_list_is_not_found(target, maya, jonas):
    await update_list(maya, target.todo_list, visibility="private")

    assert (await jonas.put(target.path, json={"value": 1})).status_code == 404


async def test_only_new_and_switched_reactions_notify(target, maya, jonas):
    for value in (1, 1, -1, None):
        await target.set_reaction(jonas, value)

    notifications = await get_notifications(maya, "reaction")
    assert [item["payload"]["reactionValue"] for item in notifications] == [-1, 1]


async def test_reaction_on_a_comment_notifies_only_its_author(maya, jonas, priya):
    comment = await create_comment(jonas, await create_public_list(maya))

    await react_to_comment(priya, comment)

    assert [item["targetId"] for item in await get_notifications(jonas)] == [comment["id"]]
    assert await get_notifications(maya, "reaction") == []


async def test_own_reaction_notifies_nobody(target, maya):
    await target.set_reaction(maya, 1)

    assert await get_notifications(maya) == []


@pytest.mark.parametrize(
    ("elapsed", "expected_push_count"),
    [(timedelta(minutes=9, seconds=50), 1), (timedelta(minutes=10, seconds=1), 2)],
    ids=["inside", "outside"],
)
async def test_pushes_collapse_for_ten_minutes(
    target, maya, jonas, priya, admin, push_sender, elapsed, expected_push_count
):
    await target.set_reaction(jonas, 1)
    await admin.execute("UPDATE notifications SET created_at = now() - $1::interval", elapsed)

    await target.set_reaction(priya, 1)

    assert len(push_sender.pushes) == expected_push_count
    assert len(await get_notifications(maya, "reaction")) == 2


async def test_pushes_for_different_targets_do_not_collapse(maya, jonas, push_sender):
    todo_list = await create_public_list(maya)
    comment = await create_comment(maya, todo_list)

    await react_to_list(jonas, todo_list)
    await react_to_comment(jonas, comment)

    assert len(push_sender.pushes) == 2


async def test_ten_toggles_give_one_push(target, jonas, push_sender):
    for value in [1, None] * 10:
        await target.set_reaction(jonas, value)

    assert len(push_sender.pushes) == 1


async def test_concurrent_reactions_give_exact_totals_and_one_push(
    target, maya, create_user, push_sender
):
    users = [await create_user(f"user{index}") for index in range(6)]
    taps = [(user, value) for value in (1, -1, None, 1, -1) for user in users]
    await asyncio.gather(*(target.set_reaction(user, value) for user, value in taps))

    own_values = [(await target.get_totals(user))[2] for user in users]
    assert await target.get_totals(maya) == (own_values.count(1), own_values.count(-1), None)
    assert len(push_sender.pushes) == 1


async def test_revisions_order_concurrent_totals(target, maya, create_user, connect_socket):
    users = [await create_user(f"user{index}") for index in range(6)]
    socket = await connect_socket(maya)

    await asyncio.gather(*(target.set_reaction(user, 1) for user in users))

    events = sorted(await socket.get_events("reaction:changed"), key=lambda item: item["revision"])
    assert [event["upCount"] for event in events] == [1, 2, 3, 4, 5, 6]


async def test_viewer_receives_only_the_totals(target, jonas, priya, connect_socket):
    socket = await connect_socket(priya)
    await socket.call("list:join", {"listId": target.todo_list["id"]})

    result = await target.set_reaction(jonas, -1)

    del result["myReaction"]
    assert await socket.get_events("reaction:changed") == [result]
    assert await socket.get_events("reaction:saved") == []


async def test_reaction_reaches_the_users_other_device(target, jonas, connect_socket):
    socket = await connect_socket(jonas)

    result = await target.set_reaction(jonas, -1)

    assert await socket.get_events("reaction:saved") == [result]
