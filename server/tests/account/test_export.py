from duely.account.schemas import AccountExport
from tests.support.factories import create_list, read_json
from tests.support.social import block_user, create_comment, create_public_list, send_message


async def test_export_fills_every_section_of_its_schema(active_maya):
    export = read_json(await active_maya.get("/me/export"))

    sections = AccountExport.model_validate(export).model_dump(by_alias=True)
    assert {name for name, value in export.items() if value} == set(sections)


async def test_export_has_no_credentials(active_maya):
    text = (await active_maya.get("/me/export")).text

    assert not any(secret in text for secret in ("dev:maya", "tokenHash", active_maya.token))


async def test_export_has_nothing_of_other_users(maya, jonas, priya, connect_socket):
    await create_comment(jonas, await create_public_list(jonas))
    await send_message(await connect_socket(jonas), priya)
    await block_user(jonas, maya)

    export = read_json(await maya.get("/me/export"))

    assert {name for name, value in export.items() if value} == {
        "exportedAt",
        "profile",
        "sessions",
    }


async def test_export_has_own_comments_on_a_list_that_the_user_left(maya, jonas):
    todo_list = await create_list(jonas, [maya])
    await create_comment(maya, todo_list, body="Goodbye")
    await maya.delete(f"/lists/{todo_list['id']}/members/{maya.id}")

    export = read_json(await maya.get("/me/export"))

    assert [comment["body"] for comment in export["comments"]] == ["Goodbye"]
    assert export["lists"] == []
