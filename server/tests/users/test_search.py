import pytest

from tests.support.factories import read_json


async def search_handles(user, query):
    page = read_json(await user.get("/users", params={"query": query}))
    return [person["handle"] for person in page["items"]]


@pytest.mark.parametrize(
    ("query", "expected_handles"),
    [
        ("Sam_", ["sam_1"]),
        (" @sam_1 ", ["sam_1"]),
        ("\u202a@sam_1\u202c\u200b", ["sam_1"]),
        ("\uff20\uff53am_1", ["sam_1"]),
        ("sam", ["sam_1", "samx1"]),
        ("%", []),
        ("_", []),
        ("@", []),
        ("", []),
        ("сам", []),
    ],
)
async def test_search_matches_a_literal_handle_prefix(maya, create_user, query, expected_handles):
    await create_user("sam_1")
    await create_user("samx1")

    assert await search_handles(maya, query) == expected_handles


async def test_exact_match_comes_first(maya, create_user):
    for handle in ("sam0", "sam", "sam_"):
        await create_user(handle)

    assert (await search_handles(maya, "sam"))[0] == "sam"


async def test_result_shows_the_direction_of_a_follow(maya, jonas):
    await maya.put(f"/users/{jonas.id}/follow")

    [person] = read_json(await maya.get("/users?query=jonas"))["items"]

    assert (person["isFollowing"], person["isFollower"]) == (True, False)


async def test_nul_in_the_query_is_422(maya):
    response = await maya.get("/users?query=a%00")

    assert response.json()["fieldErrors"] == {"query": "invalid_characters"}
