from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from duely.dependencies import Context
from duely.moderation import blocks, reports
from duely.moderation.schemas import BlockedUserPage, ReportCreate
from duely.paging import PageQuery

router = APIRouter(tags=["moderation"])


@router.put("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_user(user_id: UUID, context: Context) -> None:
    """Also ends the follows in both directions."""
    await blocks.block_user(context, user_id)


@router.delete("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UUID, context: Context) -> None:
    await blocks.unblock_user(context, user_id)


@router.get("/me/blocks")
async def get_blocked_users(page: PageQuery, context: Context) -> BlockedUserPage:
    return await blocks.get_blocked_users(context, page)


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def create_report(body: ReportCreate, context: Context) -> None:
    await reports.create_report(context, body)
