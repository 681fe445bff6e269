import json

import pytest

from tests.support.factories import create_list, create_task, generate_id, get_task_values


@pytest.fixture
async def todo_list(maya):
    return await create_list(maya)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "🎉" * 120),
        ("title", "اشترِ الحليب"),
        ("title", "<b>x</b>"),
        ("title", "'); DROP TABLE tasks; -- 100% \\n"),
        ("title", "👨‍👩‍👧 e\u0301"),
        ("notes", "line 1\n\n  line 2"),
        ("notes", "🎉" * 5_000),
        ("dueDate", "1970-01-01"),
        ("dueDate", "2199-12-31"),
    ],
    ids=lambda value: value[:12],
)
async def test_value_is_stored_as_typed(maya, todo_list, field, value):
    await create_task(maya, todo_list, **{field: value})

    assert await get_task_values(maya, todo_list, field) == [value]


async def test_length_is_counted_after_trimming(maya, todo_list):
    task = await create_task(maya, todo_list, title="\ufeff " + "a" * 120 + "\u00a0\n")

    assert task["title"] == "a" * 120


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "🎉" * 121, "too_long"),
        ("title", "   ", "required"),
        ("title", "a\x00", "invalid_characters"),
        ("title", "a\ud83c", "invalid_characters"),
        ("title", None, "invalid"),
        ("title", 5, "invalid"),
        ("notes", "a" * 5_001, "too_long"),
        ("dueDate", "1969-12-31", "out_of_range"),
        ("dueDate", "2200-01-01", "out_of_range"),
        ("dueDate", "2027-02-29", "invalid"),
        ("dueDate", "2027-07-20T00:00:00Z", "invalid"),
        ("dueDate", 1_816_041_600, "invalid"),
        ("done", "yes", "invalid"),
        ("assigneeId", "maya", "invalid"),
    ],
    ids=lambda value: ascii(value)[:24],
)
async def test_invalid_value_names_its_task_and_field_and_saves_nothing(
    maya, todo_list, field, value, expected_code
):
    tasks = [{"id": generate_id(), "title": "a"}, {"id": generate_id(), "title": "b", field: value}]

    # `json.dumps` escapes a lone surrogate, which httpx could not encode.
    response = await maya.post(
        f"/lists/{todo_list['id']}/tasks",
        content=json.dumps({"tasks": tasks}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {f"tasks.1.{field}": expected_code}
    assert await get_task_values(maya, todo_list, "id") == []


@pytest.mark.parametrize("updated_at", ["2027-01-01T00:00:00", "yesterday", None])
async def test_edit_time_needs_a_time_zone(maya, todo_list, updated_at):
    task = await create_task(maya, todo_list)

    response = await maya.patch(f"/tasks/{task['id']}", json={"updatedAt": updated_at})

    assert response.json()["fieldErrors"] == {"updatedAt": "invalid"}


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
async def test_extreme_edit_time_is_clamped(maya, todo_list, updated_at):
    task = await create_task(maya, todo_list)

    await maya.patch(f"/tasks/{task['id']}", json={"done": True, "updatedAt": updated_at})

    assert await get_task_values(maya, todo_list, "done") == [True]
