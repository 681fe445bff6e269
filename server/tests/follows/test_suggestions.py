from tests.support.api_user import sign_in
from tests.support.factories import create_list
from tests.support.social import create_public_list, favorite_list, follow_user, get_items


async def get_suggestions(user):
    items = await get_items(user, "/me/suggestions")
    return [(item["handle"], item["reason"], item["count"]) for item in items]


async def test_fellow_member_is_suggested(maya, jonas):
    await create_list(maya, [jonas])
    await create_list(jonas, [maya])

    assert await get_suggestions(maya) == [("jonas", "shared_lists", 2)]


async def test_follower_is_suggested(maya, jonas):
    await follow_user(jonas, maya)

    assert await get_suggestions(maya) == [("jonas", "follows_you", 1)]


async def test_followee_of_followees_is_suggested(maya, jonas, priya, create_user):
    tomas = await create_user("tomas")
    for followee in (jonas, priya):
        await follow_user(maya, followee)
        await follow_user(followee, tomas)

    assert await get_suggestions(maya) == [("tomas", "followed_by_followees", 2)]


async def test_owners_of_public_lists_are_ranked_by_favorites(maya, jonas, priya):
    await favorite_list(jonas, await create_public_list(priya))
    await create_public_list(jonas)
    await create_public_list(jonas)

    assert await get_suggestions(maya) == [
        ("priya", "public_lists", 1),
        ("jonas", "public_lists", 2),
    ]


async def test_user_appears_once_with_the_strongest_reason(maya, jonas):
    await create_public_list(jonas, [maya])
    await follow_user(jonas, maya)

    assert await get_suggestions(maya) == [("jonas", "shared_lists", 1)]


async def test_caller_and_followees_are_not_suggested(maya, jonas):
    await create_public_list(maya, [jonas])
    await create_public_list(jonas)
    await follow_user(jonas, maya)
    await follow_user(maya, jonas)

    assert await get_suggestions(maya) == []


async def test_private_lists_of_others_suggest_nobody(maya, jonas, priya):
    await follow_user(maya, jonas)
    await favorite_list(jonas, await create_list(priya, [jonas]))

    assert await get_suggestions(maya) == []


async def test_user_without_a_handle_is_not_suggested(maya, client):
    await follow_user(await sign_in(client, "newcomer"), maya)

    assert await get_suggestions(maya) == []
