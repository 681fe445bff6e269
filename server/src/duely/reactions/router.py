from uuid import UUID

from fastapi import APIRouter

from duely.dependencies import Context
from duely.reactions import service
from duely.reactions.schemas import ReactionResult, ReactionUpdate

router = APIRouter(tags=["reactions"])


@router.put("/lists/{list_id}/reaction")
async def set_list_reaction(
    list_id: UUID, body: ReactionUpdate, context: Context
) -> ReactionResult:
    return await service.set_list_reaction(context, list_id, body.value)


@router.delete("/lists/{list_id}/reaction")
async def delete_list_reaction(list_id: UUID, context: Context) -> ReactionResult:
    return await service.set_list_reaction(context, list_id, None)


@router.put("/comments/{comment_id}/reaction")
async def set_comment_reaction(
    comment_id: UUID, body: ReactionUpdate, context: Context
) -> ReactionResult:
    return await service.set_comment_reaction(context, comment_id, body.value)


@router.delete("/comments/{comment_id}/reaction")
async def delete_comment_reaction(comment_id: UUID, context: Context) -> ReactionResult:
    return await service.set_comment_reaction(context, comment_id, None)
