"""The OpenAPI document: FastAPI's own, plus the socket payloads and the idempotency header."""

from typing import Any

from fastapi import FastAPI
from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from duely.chat.schemas import ConversationDeleted, MessageAck, MessageNew, MessageRead, MessageSend
from duely.comments.schemas import CommentChanged
from duely.idempotency import IDEMPOTENCY_KEY_HEADER, MAX_IDEMPOTENCY_KEY_LENGTH
from duely.lists.schemas import ListChanged, ListSubscription, MemberChanged
from duely.notifications.schemas import NotificationNew, NotificationRead
from duely.reactions.schemas import ReactionChanged, ReactionSaved
from duely.realtime.schemas import ErrorAck, OkAck, SocketAuth
from duely.schemas import ApiModel
from duely.tasks.schemas import TaskChanged

# "validation" marks what the client sends, and "serialization" what the server sends.
SOCKET_PAYLOADS: list[tuple[type[ApiModel], JsonSchemaMode]] = [
    (SocketAuth, "validation"),
    (ListSubscription, "validation"),
    (MessageSend, "validation"),
    (MessageAck, "serialization"),
    (OkAck, "serialization"),
    (ErrorAck, "serialization"),
    (TaskChanged, "serialization"),
    (ListChanged, "serialization"),
    (MemberChanged, "serialization"),
    (CommentChanged, "serialization"),
    (ReactionChanged, "serialization"),
    (ReactionSaved, "serialization"),
    (MessageNew, "serialization"),
    (MessageRead, "serialization"),
    (ConversationDeleted, "serialization"),
    (NotificationNew, "serialization"),
    (NotificationRead, "serialization"),
]

IDEMPOTENCY_KEY_PARAMETER = {
    "name": IDEMPOTENCY_KEY_HEADER,
    "in": "header",
    "required": False,
    "description": "A repeated key writes nothing and answers 204.",
    "schema": {"type": "string", "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = get_openapi(title=app.title, version=app.version, routes=app.routes)

    for path_item in document["paths"].values():
        for method, operation in path_item.items():
            if method != "get" and "security" in operation:
                operation.setdefault("parameters", []).append(IDEMPOTENCY_KEY_PARAMETER)
                operation["responses"].setdefault("204", {"description": "Repeated request"})

    _, socket_schemas = models_json_schema(
        SOCKET_PAYLOADS, ref_template="#/components/schemas/{model}"
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
