from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from duely.comments import service
from duely.comments.schemas import Comment, CommentCreate, CommentPage
from duely.dependencies import Context
from duely.paging import PageQuery

router = APIRouter(tags=["comments"])


@router.get("/lists/{list_id}/comments")
async def get_comments(list_id: UUID, page: PageQuery, context: Context) -> CommentPage:
    return await service.get_comments(context, list_id, page)


@router.post("/lists/{list_id}/comments", status_code=HTTPStatus.CREATED)
async def create_comment(list_id: UUID, body: CommentCreate, context: Context) -> Comment:
    return await service.create_comment(context, list_id, body)


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_comment(comment_id: UUID, context: Context) -> None:
    await service.delete_comment(context, comment_id)
