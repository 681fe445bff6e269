import pytest

from duely.rate_limits import RATES, RateLimit
from tests.support.social import (
    create_public_list,
    emit_message,
    post_comment,
    react_to_list,
    send_message,
)

WRITES = {
    RateLimit.FOLLOW: lambda user, todo_list: user.put(f"/users/{todo_list['ownerId']}/follow"),
    RateLimit.COMMENT: post_comment,
    RateLimit.REACTION: react_to_list,
    RateLimit.REPORT: lambda user, todo_list: user.post(
        "/reports", json={"targetType": "list", "targetId": todo_list["id"], "reason": "spam"}
    ),
}


@pytest.mark.parametrize("limit", WRITES)
async def test_write_past_the_rate_limit_is_refused(maya, jonas, rate_limits, limit):
    todo_list = await create_public_list(maya)

    *accepted, refused = [
        await WRITES[limit](jonas, todo_list) for _ in range(RATES[limit].amount + 1)
    ]

    assert all(response.is_success for response in accepted)
    assert refused.status_code == 429


async def test_message_past_the_rate_limit_is_refused(maya, jonas, rate_limits, connect_socket):
    socket = await connect_socket(maya)
    message = await send_message(socket, jonas)
    for _ in range(RATES[RateLimit.MESSAGE].amount - 1):
        await send_message(socket, jonas, clientId=message["clientId"])

    error = (await emit_message(socket, jonas))["error"]

    assert error["status"] == 429
    assert 1 <= error["retryAfterSeconds"] <= 60
