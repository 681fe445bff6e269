import pytest
from asyncpg import InsufficientPrivilegeError

from tests.support.social import send_message

INSERT_MESSAGE = """
    INSERT INTO messages (conversation_id, sequence, sender_id, recipient_id, client_id, body)
    VALUES ($1, 2, $2, $3, gen_random_uuid(), 'Hi')
"""


@pytest.fixture
async def conversation_id(maya, jonas, connect_socket):
    return (await send_message(await connect_socket(maya), jonas))["conversationId"]


@pytest.fixture
def users(maya, jonas, priya):
    return {"maya": maya, "jonas": jonas, "priya": priya, "nobody": None}


@pytest.mark.parametrize("table", ["conversations", "messages"])
@pytest.mark.parametrize(
    ("name", "expected_count"), [("maya", 1), ("jonas", 1), ("priya", 0), ("nobody", 0)]
)
async def test_only_participants_read(users, conversation_id, sql_as, table, name, expected_count):
    async with sql_as(users[name]) as connection:
        assert await connection.fetchval(f"SELECT count(*) FROM {table}") == expected_count


@pytest.mark.parametrize(
    ("caller", "sender", "recipient"),
    [("priya", "priya", "maya"), ("maya", "jonas", "maya"), ("maya", "maya", "priya")],
    ids=["third user sends", "sender is forged", "third user receives"],
)
async def test_message_must_be_from_the_caller_to_the_other_participant(
    users, conversation_id, sql_as, caller, sender, recipient
):
    async with sql_as(users[caller]) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(
                INSERT_MESSAGE, conversation_id, users[sender].id, users[recipient].id
            )


async def test_user_cannot_create_a_conversation_of_others(maya, jonas, priya, sql_as):
    async with sql_as(priya) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(
                "INSERT INTO conversations (user_a_id, user_b_id) VALUES ($1, $2)",
                *sorted([maya.id, jonas.id]),
            )


async def test_only_the_recipient_sets_the_read_time(maya, conversation_id, sql_as):
    async with sql_as(maya) as connection:
        assert await connection.execute("UPDATE messages SET read_at = now()") == "UPDATE 0"


@pytest.mark.parametrize("statement", ["UPDATE messages SET body = 'x'", "DELETE FROM messages"])
async def test_participant_cannot_rewrite_history(jonas, conversation_id, sql_as, statement):
    async with sql_as(jonas) as connection:
        with pytest.raises(InsufficientPrivilegeError):
            await connection.execute(statement)
