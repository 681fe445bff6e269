"""Every operation on a list, for each role and visibility, through the API."""

import json
from string import Template

import pytest

from tests.support.factories import generate_id

VIEWER_OPERATIONS = {
    "read list": ("GET", "/lists/$list_id", None),
    "copy list": ("POST", "/lists/$list_id/copies", {"id": "$new_id"}),
    "add favorite": ("PUT", "/lists/$list_id/favorite", None),
    "remove favorite": ("DELETE", "/lists/$list_id/favorite", None),
}
MEMBER_OPERATIONS = {
    "add task": ("POST", "/lists/$list_id/tasks", {"tasks": [{"id": "$new_id", "title": "a"}]}),
    "edit task": ("PATCH", "/tasks/$task_id", {"done": True}),
    "move task": ("PATCH", "/tasks/$task_id", {"afterTaskId": None}),
    "delete task": ("DELETE", "/tasks/$task_id", None),
    "edit tasks": ("PATCH", "/lists/$list_id/tasks", {"taskIds": ["$task_id"], "done": True}),
    "delete tasks": ("POST", "/lists/$list_id/task-deletions", {"taskIds": ["$task_id"]}),
}
OWNER_OPERATIONS = {
    "edit title": ("PATCH", "/lists/$list_id", {"title": "a"}),
    "edit deadline": ("PATCH", "/lists/$list_id", {"deadline": "2027-06-10"}),
    "edit visibility": ("PATCH", "/lists/$list_id", {"visibility": "public"}),
    "edit nothing": ("PATCH", "/lists/$list_id", {}),
    "share": ("PUT", "/lists/$list_id/members/$invitee_id", None),
    "share with a member": ("PUT", "/lists/$list_id/members/$other_editor_id", None),
    "share with the non-member": ("PUT", "/lists/$list_id/members/$non_member_id", None),
    "remove member": ("DELETE", "/lists/$list_id/members/$other_editor_id", None),
    "delete list": ("DELETE", "/lists/$list_id", None),
}
OPERATIONS = VIEWER_OPERATIONS | MEMBER_OPERATIONS | OWNER_OPERATIONS
SUCCESS = "success"


async def run_operation(scenario, role, operation):
    ids = {**scenario.ids, "new_id": generate_id()}
    method, path, body = json.loads(Template(json.dumps(operation)).substitute(ids))
    response = await scenario.users[role].request(method, path, json=body)
    return SUCCESS if response.is_success else response.status_code


@pytest.mark.parametrize(
    ("role", "visibility", "allowed_operations", "refusal_status"),
    [
        ("owner", "private", OPERATIONS, None),
        ("owner", "public", OPERATIONS, None),
        ("editor", "private", VIEWER_OPERATIONS | MEMBER_OPERATIONS, 403),
        ("editor", "public", VIEWER_OPERATIONS | MEMBER_OPERATIONS, 403),
        ("non_member", "public", VIEWER_OPERATIONS, 403),
        ("non_member", "private", {}, 404),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
@pytest.mark.parametrize("name", OPERATIONS)
async def test_operation_outcome(scenario, name, role, allowed_operations, refusal_status):
    outcome = await run_operation(scenario, role, OPERATIONS[name])

    assert outcome == (SUCCESS if name in allowed_operations else refusal_status)


@pytest.mark.parametrize("visibility", ["private"])
@pytest.mark.parametrize("role", ["owner", "editor"])
async def test_nobody_removes_the_owner(scenario, role):
    operation = ("DELETE", "/lists/$list_id/members/$owner_id", None)

    assert await run_operation(scenario, role, operation) == 403
