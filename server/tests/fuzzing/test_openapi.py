"""Seeded Schemathesis runs: no request causes a 5xx or a response outside openapi.json.

Schemathesis is synchronous, so the server runs in its own process.
"""

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.factories import create_task
from tests.support.processes import SERVER_DIRECTORY, ServerProcess
from tests.support.social import (
    create_comment,
    create_public_list,
    follow_user,
    react_to_list,
    send_message,
)

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"mode": "all", "max-examples": 10, "database": "none"},
        "phases": {"coverage": {"unexpected-methods": []}},
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture(scope="module")
async def server_process(tmp_path_factory, database_url):
    async with ServerProcess(tmp_path_factory.mktemp("server"), database_url) as server:
        yield server


@pytest.fixture
async def existing_ids(maya, jonas, connect_socket):
    """Values for the path parameters, so that requests get past the 404 of a random id."""
    todo_list = await create_public_list(maya, [jonas], deadline="2027-06-10")
    task = await create_task(maya, todo_list, dueDate="2027-06-05", assigneeId=jonas.id)
    comment = await create_comment(maya, todo_list)
    message = await send_message(await connect_socket(jonas), maya)
    await create_public_list(jonas)
    await react_to_list(jonas, todo_list)
    await follow_user(maya, jonas)
    await follow_user(jonas, maya)
    return {
        "list_id": todo_list["id"],
        "task_id": task["id"],
        "comment_id": comment["id"],
        "conversation_id": message["conversationId"],
        "user_id": jonas.id,
    }


@schema.parametrize()
def test_response_conforms_to_the_contract(case, server_process, maya, existing_ids):
    options = {"base_url": server_process.url, "headers": {"Authorization": f"Bearer {maya.token}"}}
    case.call_and_validate(checks=CHECKS, **options)

    if names := existing_ids.keys() & case.path_parameters.keys():
        case.path_parameters.update({name: existing_ids[name] for name in names})
        case.call_and_validate(checks=CHECKS, **options)
