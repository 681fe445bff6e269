import pytest
from asyncpg import InsufficientPrivilegeError

from tests.support.factories import create_list
from tests.support.social import block_user, create_public_list, send_message

# The writes of Jonas that a block by Maya refuses.
BLOCKED_WRITES = {
    "follow": "INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2)",
    "share": """
        INSERT INTO memberships (list_id, user_id, role)
        SELECT id, $2, 'editor' FROM lists WHERE owner_id = $1
    """,
    "comment": """
        INSERT INTO comments (id, list_id, author_id, body)
        SELECT gen_random_uuid(), id, $1, 'Hi' FROM lists WHERE owner_id = $2
    """,
    "reaction": """
        INSERT INTO reactions (user_id, list_id, value)
        SELECT $1, id, 1 FROM lists WHERE owner_id = $2
    """,
    "message": """
        INSERT INTO messages (conversation_id, sequence, sender_id, recipient_id, client_id, body)
        SELECT id, 2, $1, $2, gen_random_uuid(), 'Hi' FROM conversations
    """,
}


@pytest.mark.parametrize("write", BLOCKED_WRITES)
async def test_database_refuses_the_write_after_a_block(maya, jonas, sql_as, connect_socket, write):
    await create_public_list(maya)
    await create_list(jonas)
    await send_message(await connect_socket(jonas), maya)
    async with sql_as(jonas) as connection:
        assert await connection.execute(BLOCKED_WRITES[write], jonas.id, maya.id) == "INSERT 0 1"

    await block_user(maya, jonas)

    async with sql_as(jonas) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(BLOCKED_WRITES[write], jonas.id, maya.id)


@pytest.mark.parametrize("statement", ["SELECT * FROM blocks", "DELETE FROM blocks"])
async def test_block_is_inaccessible_to_the_blocked_user(maya, jonas, sql_as, statement):
    await block_user(maya, jonas)

    async with sql_as(jonas) as connection:
        assert await connection.execute(statement) == f"{statement.split()[0]} 0"


async def test_user_cannot_block_on_behalf_of_another(maya, jonas, priya, sql_as):
    async with sql_as(priya) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(
                "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)", maya.id, jonas.id
            )


async def test_report_is_unreadable_by_the_reported_user(maya, jonas, sql_as):
    report = {"targetType": "user", "targetId": jonas.id, "reason": "spam"}
    (await maya.post("/reports", json=report)).raise_for_status()

    async with sql_as(jonas) as connection:
        assert await connection.fetch("SELECT * FROM reports") == []


async def test_report_cannot_attribute_content_to_another_user(maya, jonas, priya, sql_as):
    todo_list = await create_public_list(jonas)

    async with sql_as(maya) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(
                "INSERT INTO reports (reporter_id, reported_user_id, list_id, reason)"
                " VALUES ($1, $2, $3, 'spam')",
                maya.id,
                priya.id,
                todo_list["id"],
            )
