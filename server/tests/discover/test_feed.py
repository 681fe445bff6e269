import pytest

from tests.support.factories import (
    create_list,
    create_tasks,
    generate_id,
    read_json,
    update_list,
)
from tests.support.social import (
    create_comment,
    create_public_list,
    favorite_list,
    follow_user,
    get_items,
    get_paged_values,
    get_values,
    react_to_list,
)


@pytest.fixture(autouse=True)
async def follow_maya(maya, jonas):
    await follow_user(jonas, maya)


async def test_feed_has_only_the_lists_of_followees(maya, jonas, priya):
    await create_public_list(maya, title="Followed")
    await create_public_list(priya, title="Not followed")
    await create_public_list(jonas, title="Own")

    assert await get_values(jonas, "/discover", "title") == ["Followed"]


async def test_feed_is_ordered_by_when_a_list_became_public(maya, jonas):
    older_list = await create_list(maya, title="Published last")
    newer_list = await create_public_list(maya, title="Published first")
    await update_list(maya, older_list, visibility="public")
    await update_list(maya, newer_list, description="An edit is not a publication")

    assert await get_values(jonas, "/discover", "title") == ["Published last", "Published first"]


async def test_unfollowing_empties_the_feed(maya, jonas):
    await create_public_list(maya)

    await jonas.delete(f"/users/{maya.id}/follow")

    assert await get_items(jonas, "/discover") == []


async def test_card_has_the_owner_counts_and_first_three_tasks(maya, jonas):
    todo_list = await create_public_list(maya)
    await create_tasks(maya, todo_list, [{"title": title} for title in "PQRS"])
    await create_comment(jonas, todo_list)
    await react_to_list(jonas, todo_list)
    await favorite_list(jonas, todo_list)

    [card] = await get_items(jonas, "/discover")

    assert card["owner"]["handle"] == "maya"
    assert [task["title"] for task in card["previewTasks"]] == ["P", "Q", "R"]
    assert (card["taskCount"], card["commentCount"], card["upCount"]) == (4, 1, 1)
    assert (card["myReaction"], card["isFavorite"], card["role"]) == (1, True, None)


async def test_pages_have_no_repeats_or_gaps_when_times_are_equal(maya, jonas, admin):
    list_ids = [(await create_public_list(maya))["id"] for _ in range(7)]
    await admin.execute("UPDATE lists SET published_at = now()")

    paged_ids = await get_paged_values(jonas, "/discover", "id", limit=2)

    assert paged_ids == sorted(list_ids, reverse=True)


async def test_new_list_does_not_shift_the_next_page(maya, jonas):
    for title in ("First", "Second", "Third"):
        await create_public_list(maya, title=title)
    cursor = read_json(await jonas.get("/discover?limit=2"))["nextCursor"]

    await create_public_list(maya, title="Fourth")

    assert await get_values(jonas, "/discover", "title", cursor=cursor) == ["First"]


@pytest.mark.parametrize("was_public", [False, True])
@pytest.mark.parametrize("is_member", [False, True])
async def test_private_list_reaches_no_feed_profile_or_search(maya, jonas, is_member, was_public):
    todo_list = await create_list(
        maya,
        [jonas] if is_member else [],
        title="Secret",
        visibility="public" if was_public else "private",
    )

    await update_list(maya, todo_list, visibility="private")

    assert await get_items(jonas, "/discover") == []
    assert await get_items(jonas, f"/users/{maya.id}/lists") == []
    assert await get_items(jonas, "/discover/search", query="secret") == []


async def test_list_that_turned_private_cannot_be_copied(maya, jonas):
    todo_list = await create_public_list(maya)
    await update_list(maya, todo_list, visibility="private")

    response = await jonas.post(f"/lists/{todo_list['id']}/copies", json={"id": generate_id()})

    assert response.status_code == 404


async def test_profile_lists_are_those_that_the_user_owns(maya, jonas, priya):
    await create_public_list(maya, title="Owned")
    await create_public_list(priya, [maya], title="Edited")

    assert await get_values(jonas, f"/users/{maya.id}/lists", "title") == ["Owned"]
