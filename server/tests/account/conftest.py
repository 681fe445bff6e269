import pytest

from tests.support.api_user import sign_in
from tests.support.factories import create_list, create_task, generate_id, update_list
from tests.support.social import (
    block_user,
    create_comment,
    create_public_list,
    favorite_list,
    follow_user,
    react_to_comment,
    react_to_list,
    send_message,
)


@pytest.fixture
async def active_maya(maya, jonas, priya, create_user, client, admin, connect_socket):
    """Maya, after she has used every feature, both on her own list and on one of Jonas's."""
    for owner, editor in ((maya, jonas), (jonas, maya)):
        todo_list = await create_public_list(owner, [editor], deadline="2027-06-10")
        await create_task(owner, todo_list, assigneeId=editor.id, dueDate="2027-06-05")
        await update_list(owner, todo_list, deadline="2027-06-13")
        await react_to_comment(owner, await create_comment(editor, todo_list))
        await react_to_list(editor, todo_list)
        await favorite_list(editor, todo_list)
        await follow_user(editor, owner)
        await send_message(await connect_socket(editor), owner)
        report = {"targetType": "list", "targetId": todo_list["id"], "reason": "spam"}
        await editor.post("/reports", json=report, headers={"Idempotency-Key": generate_id()})

    await create_list(maya)
    await block_user(maya, priya)
    await block_user(await create_user("tomas"), maya)
    await sign_in(client, "maya")
    await maya.patch("/me/notification-prefs", json={"follow": False})
    await maya.put("/me/push-token", json={"token": "device-token", "platform": "ios"})
    # The tests' push sender collects pushes instead of recording them.
    await admin.execute(
        "INSERT INTO push_intents (user_id, notification_id, type)"
        " SELECT recipient_id, id, type FROM notifications"
    )
    return maya
