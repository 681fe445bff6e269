from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from duely.chat import service
from duely.chat.schemas import Conversation, ConversationPage, MessagePage, ReadPosition
from duely.dependencies import Context
from duely.paging import PageQuery

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def get_conversations(page: PageQuery, context: Context) -> ConversationPage:
    """Sorted by latest message."""
    return await service.get_conversations(context, page)


@router.get("/conversations/{conversation_id}")
async def get_conversation(conversation_id: UUID, context: Context) -> Conversation:
    return await service.get_conversation(context, conversation_id)


@router.get("/conversations/{conversation_id}/messages")
async def get_messages(conversation_id: UUID, page: PageQuery, context: Context) -> MessagePage:
    return await service.get_messages(context, conversation_id, page)


@router.post("/conversations/{conversation_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_conversation_read(
    conversation_id: UUID, context: Context, body: ReadPosition | None = None
) -> None:
    await service.mark_messages_read(context, conversation_id, body.sequence if body else None)
