"""Factories for follows, blocks, comments, reactions and messages."""

from tests.support.factories import create_list, generate_id, read_json


async def follow_user(follower, followee):
    (await follower.put(f"/users/{followee.id}/follow")).raise_for_status()


async def block_user(blocker, blocked):
    (await blocker.put(f"/users/{blocked.id}/block")).raise_for_status()


async def favorite_list(user, todo_list):
    (await user.put(f"/lists/{todo_list['id']}/favorite")).raise_for_status()


async def create_public_list(owner, members=(), **fields):
    return await create_list(owner, members, visibility="public", **fields)


async def post_comment(author, todo_list, **fields):
    body = {"id": generate_id(), "body": "Looks good", **fields}
    return await author.post(f"/lists/{todo_list['id']}/comments", json=body)


async def create_comment(author, todo_list, **fields):
    return read_json(await post_comment(author, todo_list, **fields))


async def react_to_list(user, todo_list, value=1):
    return await user.put(f"/lists/{todo_list['id']}/reaction", json={"value": value})


async def react_to_comment(user, comment, value=1):
    return await user.put(f"/comments/{comment['id']}/reaction", json={"value": value})


async def emit_message(socket, recipient, **fields):
    """Return the acknowledgement."""
    payload = {"recipientId": recipient.id, "clientId": generate_id(), "body": "Hello", **fields}
    return await socket.call("message:send", payload)


async def send_message(socket, recipient, **fields):
    ack = await emit_message(socket, recipient, **fields)
    assert "message" in ack, ack
    return ack["message"]


async def get_profile(viewer, user):
    return read_json(await viewer.get(f"/users/{user.id}"))


async def get_items(user, path, **parameters):
    return read_json(await user.get(path, params=parameters))["items"]


async def get_values(user, path, field, **parameters):
    return [item[field] for item in await get_items(user, path, **parameters)]


async def get_paged_values(user, path, field, **parameters):
    """Follow `nextCursor` through every page."""
    values = []
    while True:
        page = read_json(await user.get(path, params=parameters))
        values += [item[field] for item in page["items"]]
        if page["nextCursor"] is None:
            return values
        parameters["cursor"] = page["nextCursor"]


async def get_comment_bodies(user, todo_list):
    return await get_values(user, f"/lists/{todo_list['id']}/comments", "body")


def get_error(response):
    return response.status_code, response.json()["code"]
