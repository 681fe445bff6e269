import pytest
from asyncpg import CheckViolationError, InsufficientPrivilegeError

from tests.support.social import follow_user

INSERT_FOLLOW = "INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2)"


async def test_user_cannot_follow_on_behalf_of_another(maya, jonas, sql_as):
    async with sql_as(maya) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(INSERT_FOLLOW, jonas.id, maya.id)


async def test_constraint_refuses_a_self_follow(maya, sql_as):
    async with sql_as(maya) as connection:
        with pytest.raises(CheckViolationError):
            await connection.execute(INSERT_FOLLOW, maya.id, maya.id)


@pytest.mark.parametrize(("name", "row_count"), [("maya", 1), ("jonas", 1), ("priya", 0)])
async def test_only_the_two_users_delete_a_follow(maya, jonas, priya, sql_as, name, row_count):
    await follow_user(jonas, maya)

    async with sql_as({"maya": maya, "jonas": jonas, "priya": priya}[name]) as connection:
        assert await connection.execute("DELETE FROM follows") == f"DELETE {row_count}"


async def test_follows_are_unreadable_without_a_session(maya, jonas, sql_as):
    await follow_user(jonas, maya)

    async with sql_as(None) as connection:
        assert await connection.fetch("SELECT * FROM follows") == []
