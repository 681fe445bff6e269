import pytest

from duely.lists.schemas import ListDetail, ListSummaryPage, ListUpdateResult
from tests.support.factories import (
    create_list,
    create_task,
    create_tasks,
    generate_id,
    get_list,
    read_json,
    update_list,
)


async def get_summaries(user):
    return read_json(await user.get("/lists"))["items"]


async def test_new_user_has_no_lists(maya):
    assert read_json(await maya.get("/lists")) == {"items": [], "nextCursor": None}


async def test_new_list_is_private_with_its_owner_as_only_member(maya):
    response = await maya.post("/lists", json={"id": generate_id(), "title": "Trip"})

    assert response.status_code == 201
    todo_list = response.json()
    assert (todo_list["visibility"], todo_list["role"]) == ("private", "owner")
    assert [(member["id"], member["role"]) for member in todo_list["members"]] == [
        (maya.id, "owner")
    ]


async def test_summaries_hold_owned_shared_and_favorited_lists_newest_first(maya, jonas):
    await create_list(maya, title="Owned")
    await create_list(jonas, members=[maya], title="Shared")
    favorited = await create_list(jonas, title="Favorited", visibility="public")
    await create_list(jonas, title="Unrelated", visibility="public")
    await maya.put(f"/lists/{favorited['id']}/favorite")

    summaries = await get_summaries(maya)

    assert [(item["title"], item["role"], item["isFavorite"]) for item in summaries] == [
        ("Favorited", None, True),
        ("Shared", "editor", False),
        ("Owned", "owner", False),
    ]


async def test_summary_counts_the_tasks_of_each_list(maya):
    await create_tasks(maya, await create_list(maya), [{"done": True}, {}, {}])
    await create_task(maya, await create_list(maya))

    summaries = await get_summaries(maya)

    assert [(item["doneCount"], item["taskCount"]) for item in summaries] == [(0, 1), (1, 3)]


async def test_summary_names_four_members_and_counts_all(maya, create_user):
    editors = [await create_user(f"editor{index}") for index in range(5)]
    await create_list(maya, members=editors)

    [summary] = await get_summaries(maya)

    assert summary["memberCount"] == 6
    handles = [member["handle"] for member in summary["members"]]
    assert handles == ["maya", "editor0", "editor1", "editor2"]


@pytest.mark.parametrize(
    ("method", "path", "schema"),
    [
        ("GET", "/lists", ListSummaryPage),
        ("GET", "/lists/{id}", ListDetail),
        ("PATCH", "/lists/{id}", ListUpdateResult),
    ],
)
async def test_json_built_by_postgresql_equals_the_schema_output(maya, jonas, method, path, schema):
    todo_list = await create_list(maya, members=[jonas], description="d", deadline="2027-06-10")
    full_task = {"notes": '"a"\n\\', "dueDate": "2027-06-05", "assigneeId": jonas.id, "done": True}
    await create_tasks(maya, todo_list, [full_task, {}])

    response = await maya.request(method, path.format(**todo_list), json={})

    parsed = schema.model_validate_json(response.content, strict=True)
    assert response.json() == parsed.model_dump(mode="json", by_alias=True)


async def test_patch_changes_only_the_fields_present(maya):
    todo_list = await create_list(maya, description="For Sunday", deadline="2027-06-10")

    updated = await update_list(maya, todo_list, title="Market")

    assert (updated["title"], updated["description"]) == ("Market", "For Sunday")
    assert updated["deadline"] == "2027-06-10"


@pytest.mark.parametrize("empty_value", [None, "", "  "])
async def test_empty_description_clears_it(maya, empty_value):
    todo_list = await create_list(maya, description="For Sunday")

    updated = await update_list(maya, todo_list, description=empty_value)

    assert updated["description"] is None


async def test_older_edit_loses_only_the_field_with_a_newer_edit(maya):
    todo_list = await create_list(maya)
    await update_list(maya, todo_list, title="Newer", updatedAt="2020-01-02T00:00:00Z")

    updated = await update_list(
        maya, todo_list, title="Older", description="Kept", updatedAt="2020-01-01T00:00:00Z"
    )

    assert (updated["title"], updated["description"]) == ("Newer", "Kept")
    assert updated["rejectedFields"] == ["title"]


async def test_each_write_increments_the_version_by_one(maya, jonas):
    todo_list = await create_list(maya)

    await update_list(maya, todo_list, title="Market")
    await create_task(maya, todo_list)
    await maya.put(f"/lists/{todo_list['id']}/members/{jonas.id}")

    assert (await get_list(maya, todo_list))["version"] == todo_list["version"] + 3


async def test_refused_write_leaves_the_version(maya, jonas):
    todo_list = await create_list(maya, members=[jonas])

    await jonas.patch(f"/lists/{todo_list['id']}", json={"title": "Mine"})

    assert (await get_list(maya, todo_list))["version"] == todo_list["version"]


async def test_deleting_a_list_deletes_its_tasks(maya, jonas, admin):
    todo_list = await create_list(maya, members=[jonas])
    await create_task(maya, todo_list, assigneeId=jonas.id)

    await maya.delete(f"/lists/{todo_list['id']}")

    assert await get_summaries(jonas) == []
    assert await admin.fetchval("SELECT count(*) FROM tasks") == 0


async def test_id_of_another_users_list_is_a_conflict(maya, jonas):
    todo_list = await create_list(maya, title="Secret")

    response = await jonas.post("/lists", json={"id": todo_list["id"], "title": "Mine"})

    assert response.status_code == 409
    assert "Secret" not in response.text
