import pytest

from tests.support.factories import read_json


async def test_profile_is_trimmed_and_saved(maya):
    await maya.patch("/me", json={"displayName": " Maya O. ", "handle": " maya_1\n"})

    assert read_json(await maya.get("/me")) == {
        "id": maya.id,
        "displayName": "Maya O.",
        "handle": "maya_1",
        "avatarUrl": None,
    }


@pytest.mark.parametrize(
    "body",
    [
        {"handle": "abc"},
        {"handle": "a" * 20},
        {"displayName": "Al"},
        {"displayName": "🎉" * 40},
        {},
    ],
)
async def test_profile_at_the_limits_is_accepted(maya, body):
    assert (await maya.patch("/me", json=body)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("handle", "ab", "too_short"),
        ("handle", "a" * 21, "too_long"),
        ("handle", "Maya", "invalid_characters"),
        ("handle", "maya o", "invalid_characters"),
        ("handle", None, "invalid"),
        ("displayName", " ", "required"),
        ("displayName", "M", "too_short"),
        ("displayName", "M" * 41, "too_long"),
    ],
)
async def test_invalid_profile_names_the_field_and_cause(maya, field, value, expected_code):
    response = await maya.patch("/me", json={field: value})

    assert (response.status_code, response.json()["fieldErrors"]) == (422, {field: expected_code})


async def test_taken_handle_is_a_conflict(maya, jonas):
    response = await jonas.patch("/me", json={"handle": "maya"})

    assert (response.status_code, response.json()["fieldErrors"]) == (409, {"handle": "taken"})


@pytest.mark.parametrize("handle", ["unused", "maya"])
async def test_unused_or_own_handle_is_available(maya, handle):
    availability = read_json(await maya.get(f"/handles/{handle}"))

    assert availability == {"isAvailable": True, "suggestions": []}


async def test_taken_handle_gets_available_suggestions(maya, jonas, create_user):
    await create_user("maya2")

    availability = read_json(await jonas.get("/handles/maya"))

    assert availability == {"isAvailable": False, "suggestions": ["maya1", "maya3", "maya4"]}


async def test_suggestions_fit_the_length_limit(maya, create_user):
    await create_user("a" * 20)

    availability = read_json(await maya.get(f"/handles/{'a' * 20}"))

    assert availability["suggestions"][0] == "a" * 19 + "1"
