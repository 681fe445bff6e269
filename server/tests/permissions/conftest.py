from types import SimpleNamespace

import pytest

from tests.support.factories import create_list, create_task


@pytest.fixture
async def scenario(create_user, visibility):
    """A list of the test's `visibility`, with one task and a user in each relation to it."""
    names = ("owner", "editor", "other_editor", "non_member", "invitee")
    users = {name: await create_user(name) for name in names}
    todo_list = await create_list(
        users["owner"], members=[users["editor"], users["other_editor"]], visibility=visibility
    )
    task = await create_task(users["owner"], todo_list)
    ids = {f"{name}_id": user.id for name, user in users.items()}
    return SimpleNamespace(
        users=users, ids={**ids, "list_id": todo_list["id"], "task_id": task["id"]}
    )
