"""Create and read data through the API. Keyword arguments are camelCase JSON fields."""

from uuid import uuid4


def generate_id():
    return str(uuid4())


def read_json(response):
    assert response.is_success, response.text
    return response.json()


async def add_member(owner, todo_list, user):
    response = await owner.put(f"/lists/{todo_list['id']}/members/{user.id}")
    assert response.is_success, response.text


async def create_list(owner, members=(), **fields):
    body = {"id": generate_id(), "title": "Groceries", **fields}
    todo_list = read_json(await owner.post("/lists", json=body))
    for member in members:
        await add_member(owner, todo_list, member)
    return await get_list(owner, todo_list) if members else todo_list


async def create_tasks(user, todo_list, tasks):
    body = {"tasks": [{"id": generate_id(), "title": "Milk", **fields} for fields in tasks]}
    return read_json(await user.post(f"/lists/{todo_list['id']}/tasks", json=body))["tasks"]


async def create_task(user, todo_list, **fields):
    return (await create_tasks(user, todo_list, [fields]))[0]


async def update_list(user, todo_list, **fields):
    return read_json(await user.patch(f"/lists/{todo_list['id']}", json=fields))


async def update_task(user, task, **fields):
    return read_json(await user.patch(f"/tasks/{task['id']}", json=fields))


async def get_list(user, todo_list):
    return read_json(await user.get(f"/lists/{todo_list['id']}"))


async def get_task_values(user, todo_list, field):
    return [task[field] for task in (await get_list(user, todo_list))["tasks"]]


async def get_notifications(user, notification_type=None):
    items = read_json(await user.get("/notifications?limit=100"))["items"]
    return [item for item in items if notification_type in (None, item["type"])]
