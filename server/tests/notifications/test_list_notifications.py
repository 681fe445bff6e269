import pytest

from tests.support.factories import (
    add_member,
    create_list,
    create_task,
    create_tasks,
    get_notifications,
    update_list,
    update_task,
)


async def get_due_change_payloads(user):
    """The payloads' non-null fields."""
    return [
        {name: value for name, value in item["payload"].items() if value is not None}
        for item in await get_notifications(user, "due_change")
    ]


async def test_share_notifies_only_the_added_user(maya, jonas, priya):
    todo_list = await create_list(maya, members=[priya], title="Trip")

    await add_member(maya, todo_list, jonas)

    [item] = await get_notifications(jonas)
    assert (item["type"], item["actor"]["id"], item["readAt"]) == ("share", maya.id, None)
    assert (item["targetType"], item["targetId"]) == ("list", todo_list["id"])
    assert item["payload"]["listTitle"] == "Trip"
    assert len(await get_notifications(priya)) == 1
    assert await get_notifications(maya) == []


async def test_shift_tells_each_other_member_what_moved(maya, jonas, priya):
    todo_list = await create_list(maya, [jonas, priya], title="Trip", deadline="2027-06-10")
    dated = {"dueDate": "2027-06-05"}
    assigned = {"assigneeId": jonas.id}
    tasks = await create_tasks(maya, todo_list, [dated | assigned, dated, assigned])

    await update_list(maya, todo_list, deadline="2027-06-13")

    [payload] = await get_due_change_payloads(jonas)
    assert set(payload.pop("movedTaskIds")) == {tasks[0]["id"], tasks[1]["id"]}
    assert payload == {
        "listId": todo_list["id"],
        "listTitle": "Trip",
        "oldDate": "2027-06-10",
        "newDate": "2027-06-13",
        "deltaDays": 3,
        "movedTaskCount": 2,
        "ownTaskCount": 1,
    }
    assert (await get_due_change_payloads(priya))[0]["ownTaskCount"] == 0
    assert await get_notifications(maya) == []


@pytest.mark.parametrize(("task_count", "has_ids"), [(500, True), (501, False)])
async def test_shift_names_at_most_500_tasks(maya, jonas, task_count, has_ids):
    todo_list = await create_list(maya, [jonas], deadline="2027-06-10")
    for count in (1, task_count - 1):
        await create_tasks(maya, todo_list, [{"dueDate": "2027-06-05"}] * count)

    await update_list(maya, todo_list, deadline="2027-06-13")

    [payload] = await get_due_change_payloads(jonas)
    assert (payload["movedTaskCount"], "movedTaskIds" in payload) == (task_count, has_ids)


@pytest.mark.parametrize(("old_date", "new_date"), [(None, "2027-06-10"), ("2027-06-10", None)])
async def test_setting_or_clearing_the_deadline_notifies(maya, jonas, old_date, new_date):
    todo_list = await create_list(maya, [jonas], deadline=old_date)

    await update_list(maya, todo_list, deadline=new_date)

    [payload] = await get_due_change_payloads(jonas)
    assert (payload.get("oldDate"), payload.get("newDate")) == (old_date, new_date)
    assert payload["movedTaskCount"] == 0


@pytest.mark.parametrize(
    ("old_date", "new_date"),
    [("2027-06-05", "2027-06-07"), (None, "2027-06-07"), ("2027-06-05", None)],
)
async def test_due_date_edit_names_the_task_and_both_dates(maya, jonas, old_date, new_date):
    task = await create_task(maya, await create_list(maya, [jonas]), title="Pack", dueDate=old_date)

    await update_task(jonas, task, dueDate=new_date)

    [payload] = await get_due_change_payloads(maya)
    assert (payload["taskId"], payload["taskTitle"]) == (task["id"], "Pack")
    assert (payload.get("oldDate"), payload.get("newDate")) == (old_date, new_date)


async def test_writes_that_change_no_date_notify_nobody(maya, jonas):
    todo_list = await create_list(maya, [jonas], deadline="2027-06-10")

    task = await create_task(maya, todo_list, dueDate="2027-06-05")
    await update_task(maya, task, title="Pack", dueDate="2027-06-05")
    await update_list(maya, todo_list, title="Trip", deadline="2027-06-10")

    assert await get_due_change_payloads(jonas) == []


@pytest.mark.parametrize(("visibility", "expected_count"), [("private", 0), ("public", 1)])
async def test_removed_member_keeps_notifications_only_of_a_public_list(
    maya, jonas, visibility, expected_count
):
    todo_list = await create_list(maya, [jonas], visibility=visibility)

    await maya.delete(f"/lists/{todo_list['id']}/members/{jonas.id}")

    assert len(await get_notifications(jonas)) == expected_count


async def test_turning_private_deletes_only_former_members_notifications(maya, jonas, priya):
    todo_list = await create_list(maya, [jonas, priya], visibility="public")
    await maya.delete(f"/lists/{todo_list['id']}/members/{jonas.id}")

    await update_list(maya, todo_list, visibility="private")

    assert await get_notifications(jonas) == []
    assert len(await get_notifications(priya)) == 1


async def test_notification_is_deleted_with_its_list(maya, jonas):
    todo_list = await create_list(maya, [jonas])

    await maya.delete(f"/lists/{todo_list['id']}")

    assert await get_notifications(jonas) == []
