import asyncio

import pytest

from tests.support.factories import (
    add_member,
    create_list,
    create_task,
    generate_id,
    get_list,
    get_task_values,
    read_json,
    update_list,
)


async def remove_member(user, todo_list, member):
    return await user.delete(f"/lists/{todo_list['id']}/members/{member.id}")


async def count_favorites(admin):
    return await admin.fetchval("SELECT count(*) FROM favorites")


async def test_shared_user_becomes_an_editor(maya, jonas):
    todo_list = await create_list(maya)

    await add_member(maya, todo_list, jonas)

    assert (await get_list(jonas, todo_list))["role"] == "editor"


async def test_sharing_with_oneself_keeps_the_owner_role(maya):
    todo_list = await create_list(maya)

    await add_member(maya, todo_list, maya)

    assert (await get_list(maya, todo_list))["role"] == "owner"


async def test_sharing_with_an_unknown_user_is_404(maya):
    todo_list = await create_list(maya)

    response = await maya.put(f"/lists/{todo_list['id']}/members/{generate_id()}")

    assert response.status_code == 404


async def test_editor_who_leaves_loses_access(maya, jonas):
    todo_list = await create_list(maya, members=[jonas])

    await remove_member(jonas, todo_list, jonas)

    assert (await jonas.get(f"/lists/{todo_list['id']}")).status_code == 404


async def test_owner_cannot_leave(maya):
    response = await remove_member(maya, await create_list(maya), maya)

    assert (response.status_code, response.json()["code"]) == (403, "owner_cannot_leave")


async def test_removal_unassigns_only_that_lists_tasks(maya, jonas):
    left_list = await create_list(maya, members=[jonas])
    kept_list = await create_list(maya, members=[jonas])
    await create_task(maya, left_list, assigneeId=jonas.id)
    await create_task(maya, kept_list, assigneeId=jonas.id)

    await remove_member(maya, left_list, jonas)

    assert await get_task_values(maya, left_list, "assigneeId") == [None]
    assert await get_task_values(maya, kept_list, "assigneeId") == [jonas.id]


@pytest.mark.parametrize(("visibility", "expected_count"), [("private", 0), ("public", 1)])
async def test_removal_deletes_the_favorite_of_a_private_list_only(
    maya, jonas, admin, visibility, expected_count
):
    todo_list = await create_list(maya, members=[jonas], visibility=visibility)
    await jonas.put(f"/lists/{todo_list['id']}/favorite")

    await remove_member(maya, todo_list, jonas)

    assert await count_favorites(admin) == expected_count


async def test_turning_private_deletes_only_non_members_favorites(maya, jonas, priya, admin):
    todo_list = await create_list(maya, members=[jonas], visibility="public")
    for user in (jonas, priya):
        await user.put(f"/lists/{todo_list['id']}/favorite")

    await update_list(maya, todo_list, visibility="private")

    assert await count_favorites(admin) == 1
    assert (await get_list(jonas, todo_list))["isFavorite"] is True


async def test_removed_favorite_leaves_the_summaries(maya, jonas):
    todo_list = await create_list(maya, visibility="public")
    await jonas.put(f"/lists/{todo_list['id']}/favorite")

    await jonas.delete(f"/lists/{todo_list['id']}/favorite")

    assert read_json(await jonas.get("/lists"))["items"] == []


async def test_write_that_waited_for_the_lock_sees_the_removal(maya, jonas, sql_as, wait_for_lock):
    todo_list = await create_list(maya, members=[jonas])
    task = await create_task(maya, todo_list)

    async with sql_as(maya) as removal:
        await removal.execute("SELECT FROM increment_list_version($1)", todo_list["id"])
        await removal.execute("DELETE FROM memberships WHERE user_id = $1", jonas.id)
        write = asyncio.create_task(jonas.patch(f"/tasks/{task['id']}", json={"done": True}))
        await wait_for_lock()
        await removal.execute("COMMIT")

    assert (await write).status_code == 404
