import pytest

from duely.rate_limits import RATES, RateLimit
from tests.support.social import (
    create_public_list,
    emit_message,
    post_comment,
    react_to_list,
    send_message,
)

REQUESTS = {
    RateLimit.FOLLOW: lambda user, todo_list: user.put(f"/users/{todo_list['ownerId']}/follow"),
    RateLimit.COMMENT: post_comment,
    RateLimit.REACTION: react_to_list,
    RateLimit.REPORT: lambda user, todo_list: user.post(
        "/reports", json={"targetType": "list", "targetId": todo_list["id"], "reason": "spam"}
    ),
    RateLimit.EXPORT: lambda user, _: user.get("/me/export"),
}


@pytest.mark.parametrize("limit", REQUESTS)
async def test_request_past_the_rate_limit_is_refused(maya, jonas, rate_limits, limit):
    todo_list = await create_public_list(maya)

    *accepted, refused = [
        await REQUESTS[limit](jonas, todo_list) for _ in range(RATES[limit].amount + 1)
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
