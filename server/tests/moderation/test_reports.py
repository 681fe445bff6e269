import asyncio
import json

import pytest

from duely.moderation.__main__ import main
from duely.moderation.review import REMOVED_MESSAGE_BODY
from tests.support.factories import create_list, generate_id, get_notifications
from tests.support.social import (
    create_comment,
    create_public_list,
    get_comment_bodies,
    get_values,
    send_message,
)


@pytest.fixture
async def targets(maya, jonas, connect_socket):
    """Jonas and his content, which Maya can see, by target type."""
    todo_list = await create_public_list(jonas, title="Bad list")
    return {
        "user": {"id": jonas.id},
        "list": todo_list,
        "comment": await create_comment(jonas, todo_list, body="Bad comment"),
        "message": await send_message(await connect_socket(jonas), maya, body="Bad message"),
    }


@pytest.fixture
def run_command(database_url, monkeypatch, capsys):
    """Run the operator's command, and return the JSON lines that it printed."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.delenv("REDIS_URL", raising=False)

    async def run(*arguments):
        capsys.readouterr()
        await asyncio.to_thread(main, arguments)
        return [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    return run


@pytest.fixture
def create_report(maya, targets, run_command):
    async def create(target_type, **fields):
        (await post_report(maya, target_type, targets[target_type], **fields)).raise_for_status()
        [report] = await run_command("list")
        return report

    return create


async def post_report(user, target_type, target, **fields):
    body = {"targetType": target_type, "targetId": target["id"], "reason": "spam", **fields}
    return await user.post("/reports", json=body)


@pytest.mark.parametrize(
    ("target_type", "expected_content"),
    [
        ("user", "Jonas Lind"),
        ("list", "Bad list"),
        ("comment", "Bad comment"),
        ("message", "Bad message"),
    ],
)
async def test_operator_sees_the_reported_content(create_report, target_type, expected_content):
    report = await create_report(target_type)

    assert (report["targetType"], report["content"]) == (target_type, expected_content)
    assert (report["reporterHandle"], report["reportedHandle"]) == ("maya", "jonas")


async def test_second_report_replaces_the_first(create_report):
    await create_report("list")

    report = await create_report("list", reason="other", details="x" * 500)

    assert (report["reason"], report["details"]) == ("other", "x" * 500)


async def test_overlong_details_are_refused(maya, jonas):
    response = await post_report(maya, "user", {"id": jonas.id}, details="x" * 501)

    assert response.json()["fieldErrors"] == {"details": "too_long"}


async def test_private_list_of_another_user_cannot_be_reported(maya, jonas):
    assert (await post_report(maya, "list", await create_list(jonas))).status_code == 404


async def test_message_between_others_cannot_be_reported(priya, targets):
    assert (await post_report(priya, "message", targets["message"])).status_code == 404


async def test_operator_removes_a_list(maya, targets, create_report, run_command):
    await run_command("remove-content", (await create_report("list"))["id"])

    assert (await maya.get(f"/lists/{targets['list']['id']}")).status_code == 404
    assert await run_command("list") == []


async def test_operator_removes_a_comment(maya, targets, create_report, run_command):
    await run_command("remove-content", (await create_report("comment"))["id"])

    assert await get_comment_bodies(maya, targets["list"]) == []
    assert await run_command("list") == []


async def test_operator_redacts_a_message(maya, targets, create_report, run_command):
    await run_command("remove-content", (await create_report("message"))["id"])

    path = f"/conversations/{targets['message']['conversationId']}/messages"
    assert await get_values(maya, path, "body") == [REMOVED_MESSAGE_BODY]
    assert await get_notifications(maya) == []
    assert await run_command("list") == []


async def test_operator_removes_only_the_authors_account(maya, jonas, create_report, run_command):
    await run_command("remove-account", (await create_report("comment"))["id"])

    assert (await jonas.get("/me")).status_code == 401
    assert (await maya.get("/me")).status_code == 200


async def test_dismissal_keeps_the_content(maya, targets, create_report, run_command):
    await run_command("dismiss", (await create_report("comment"))["id"])

    assert await get_comment_bodies(maya, targets["list"]) == ["Bad comment"]
    assert await run_command("list") == []


async def test_removing_the_content_of_a_user_report_is_refused(create_report, run_command):
    report = await create_report("user")

    with pytest.raises(SystemExit, match="use remove-account"):
        await run_command("remove-content", report["id"])


async def test_unknown_report_is_named_in_the_error(run_command):
    report_id = generate_id()

    with pytest.raises(SystemExit, match=f"report {report_id} does not exist"):
        await run_command("dismiss", report_id)
