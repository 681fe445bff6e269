import pytest
from asyncpg import ForeignKeyViolationError, InsufficientPrivilegeError, UniqueViolationError

from tests.support.factories import create_list
from tests.support.social import create_comment, create_public_list, react_to_list

INSERT_REACTION = """
    INSERT INTO reactions (user_id, list_id, comment_id, value) VALUES ($1, $2, $3, 1)
"""


async def test_non_member_cannot_react_to_a_private_list(maya, jonas, sql_as):
    todo_list = await create_list(maya)

    async with sql_as(jonas) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(INSERT_REACTION, jonas.id, todo_list["id"], None)


async def test_user_cannot_react_as_another(maya, jonas, sql_as):
    todo_list = await create_public_list(maya)

    async with sql_as(jonas) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(INSERT_REACTION, maya.id, todo_list["id"], None)


async def test_second_reaction_on_a_list_violates_uniqueness(maya, sql_as):
    todo_list = await create_list(maya)
    await react_to_list(maya, todo_list)

    async with sql_as(maya) as connection:
        with pytest.raises(UniqueViolationError):
            await connection.execute(INSERT_REACTION, maya.id, todo_list["id"], None)


async def test_reacted_comment_must_belong_to_the_list(maya, sql_as):
    comment = await create_comment(maya, await create_list(maya))
    other_list = await create_list(maya)

    async with sql_as(maya) as connection:
        with pytest.raises(ForeignKeyViolationError):
            await connection.execute(INSERT_REACTION, maya.id, other_list["id"], comment["id"])


@pytest.mark.parametrize(
    "statement",
    ["SELECT * FROM reactions", "UPDATE reactions SET value = -1", "DELETE FROM reactions"],
)
async def test_reactions_of_others_are_inaccessible(maya, jonas, sql_as, statement):
    await react_to_list(jonas, await create_public_list(maya))

    async with sql_as(maya) as connection:
        assert await connection.execute(statement) == f"{statement.split()[0]} 0"
