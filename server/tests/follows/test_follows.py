import asyncio

import pytest

from tests.support.factories import create_list, generate_id, get_notifications
from tests.support.social import (
    create_public_list,
    follow_user,
    get_items,
    get_paged_values,
    get_profile,
    send_message,
)


async def test_follow_appears_in_both_profiles(maya, jonas):
    await follow_user(jonas, maya)

    maya_profile, jonas_profile = await get_profile(jonas, maya), await get_profile(maya, jonas)
    assert (maya_profile["followerCount"], maya_profile["isFollowing"]) == (1, True)
    assert (jonas_profile["followingCount"], jonas_profile["isFollower"]) == (1, True)


async def test_follow_notifies_the_followee(maya, jonas, push_sender):
    await follow_user(jonas, maya)

    [notification] = await get_notifications(maya, "follow")
    assert (notification["targetType"], notification["targetId"]) == ("user", jonas.id)
    assert [push.user_id for push in push_sender.pushes] == [maya.id]


async def test_following_twice_has_no_effect(maya, jonas):
    await follow_user(jonas, maya)

    await follow_user(jonas, maya)

    assert (await get_profile(jonas, maya))["followerCount"] == 1
    assert len(await get_notifications(maya)) == 1


async def test_each_new_follow_records_a_feed_item(maya, jonas):
    for _ in range(10):
        await follow_user(jonas, maya)
        await jonas.delete(f"/users/{maya.id}/follow")

    notifications = await get_notifications(maya, "follow")
    assert [item["targetId"] for item in notifications] == [jonas.id] * 10


async def test_following_oneself_is_refused(maya):
    response = await maya.put(f"/users/{maya.id}/follow")

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {"userId": "invalid"})


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("GET", "/followers"),
        ("GET", "/following"),
        ("GET", "/lists"),
        ("PUT", "/follow"),
    ],
)
async def test_unknown_user_is_not_found(maya, method, suffix):
    response = await maya.request(method, f"/users/{generate_id()}{suffix}")

    assert response.status_code == 404


async def test_unfollow_keeps_the_other_direction(maya, jonas):
    await follow_user(jonas, maya)
    await follow_user(maya, jonas)

    await jonas.delete(f"/users/{maya.id}/follow")

    profile = await get_profile(jonas, maya)
    assert (profile["isFollowing"], profile["isFollower"]) == (False, True)


async def test_removing_a_follower_keeps_the_other_direction(maya, jonas):
    await follow_user(jonas, maya)
    await follow_user(maya, jonas)

    await maya.delete(f"/me/followers/{jonas.id}")

    profile = await get_profile(maya, jonas)
    assert (profile["isFollowing"], profile["isFollower"]) == (True, False)


async def test_replayed_follow_does_not_restore_a_removed_follower(maya, jonas):
    headers = {"Idempotency-Key": generate_id()}
    await jonas.put(f"/users/{maya.id}/follow", headers=headers)
    await maya.delete(f"/me/followers/{jonas.id}")

    await jonas.put(f"/users/{maya.id}/follow", headers=headers)

    assert (await get_profile(maya, maya))["followerCount"] == 0


async def test_counts_stay_exact_under_concurrent_follows(maya, create_user):
    followers = [await create_user(f"user{index}") for index in range(8)]

    await asyncio.gather(*(follow_user(follower, maya) for follower in followers * 3))

    assert (await get_profile(maya, maya))["followerCount"] == 8
    assert len(await get_notifications(maya, "follow")) == 8


async def test_followers_are_paged_newest_first(maya, create_user):
    for index in range(5):
        await follow_user(await create_user(f"user{index}"), maya)

    handles = await get_paged_values(maya, f"/users/{maya.id}/followers", "handle", limit=2)

    assert handles == ["user4", "user3", "user2", "user1", "user0"]


async def test_following_rows_show_the_relation_to_the_viewer(maya, jonas, priya):
    await follow_user(jonas, priya)
    await follow_user(priya, maya)

    [row] = await get_items(maya, f"/users/{jonas.id}/following")

    assert (row["id"], row["isFollowing"], row["isFollower"]) == (priya.id, False, True)


async def test_profile_counts_no_private_list_even_for_a_member(maya, jonas):
    await create_public_list(maya)
    await create_list(maya, [jonas])

    assert (await get_profile(jonas, maya))["publicListCount"] == 1


async def test_profile_names_only_the_viewers_conversation(maya, jonas, priya, connect_socket):
    message = await send_message(await connect_socket(maya), jonas)

    assert (await get_profile(jonas, maya))["conversationId"] == message["conversationId"]
    assert (await get_profile(priya, maya))["conversationId"] is None
