import pytest
from asyncpg import InsufficientPrivilegeError

from tests.support.factories import create_list
from tests.support.social import create_comment, create_public_list

INSERT_COMMENT = """
    INSERT INTO comments (id, list_id, author_id, body) VALUES (gen_random_uuid(), $1, $2, 'Hi')
"""


@pytest.mark.parametrize(
    ("visibility", "is_member", "expected_count"),
    [("private", True, 1), ("private", False, 0), ("public", False, 1)],
)
async def test_comments_are_as_visible_as_their_list(
    maya, jonas, sql_as, visibility, is_member, expected_count
):
    todo_list = await create_list(maya, [jonas] if is_member else [], visibility=visibility)
    await create_comment(maya, todo_list)

    async with sql_as(jonas) as connection:
        assert await connection.fetchval("SELECT count(*) FROM comments") == expected_count


async def test_comments_are_unreadable_without_a_session(maya, sql_as):
    await create_comment(maya, await create_public_list(maya))

    async with sql_as(None) as connection:
        assert await connection.fetch("SELECT * FROM comments") == []


async def test_non_member_cannot_comment_on_a_private_list(maya, jonas, sql_as):
    todo_list = await create_list(maya)

    async with sql_as(jonas) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(INSERT_COMMENT, todo_list["id"], jonas.id)


async def test_user_cannot_comment_as_another(maya, jonas, sql_as):
    todo_list = await create_public_list(maya)

    async with sql_as(jonas) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(INSERT_COMMENT, todo_list["id"], maya.id)


async def test_only_the_author_deletes_a_comment(maya, jonas, sql_as):
    await create_comment(jonas, await create_public_list(maya))

    async with sql_as(maya) as connection:
        assert await connection.execute("DELETE FROM comments") == "DELETE 0"


async def test_author_cannot_write_the_totals(maya, sql_as):
    await create_comment(maya, await create_list(maya))

    async with sql_as(maya) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute("UPDATE comments SET up_count = 100")
