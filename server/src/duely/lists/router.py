from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from duely.dependencies import Context
from duely.lists import copies, favorites, members, service
from duely.lists.schemas import (
    ListCopy,
    ListCreate,
    ListDetail,
    ListSummaryPage,
    ListUpdate,
    ListUpdateResult,
)

router = APIRouter(tags=["lists"])


class JsonTextResponse(Response):
    """JSON that PostgreSQL has already serialized."""

    media_type = "application/json"


@router.get("/lists", response_model=ListSummaryPage)
async def get_lists(context: Context) -> Response:
    """Every list that the user owns, edits or has favorited, newest first, in one page."""
    return JsonTextResponse(await service.get_summaries_json(context))


@router.post("/lists", response_model=ListDetail, status_code=HTTPStatus.CREATED)
async def create_list(body: ListCreate, context: Context) -> Response:
    await service.create_list(context, body)
    return JsonTextResponse(await service.get_detail_json(context, body.id), HTTPStatus.CREATED)


@router.get("/lists/{list_id}", response_model=ListDetail)
async def get_list(list_id: UUID, context: Context) -> Response:
    return JsonTextResponse(await service.get_detail_json(context, list_id))


@router.patch("/lists/{list_id}", response_model=ListUpdateResult)
async def update_list(list_id: UUID, body: ListUpdate, context: Context) -> Response:
    """Changing the deadline from one date to another shifts every due date by the difference."""
    return JsonTextResponse(await service.update_list(context, list_id, body))


@router.delete("/lists/{list_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_list(list_id: UUID, context: Context) -> None:
    await service.delete_list(context, list_id)


@router.post("/lists/{list_id}/copies", response_model=ListDetail, status_code=HTTPStatus.CREATED)
async def copy_list(list_id: UUID, body: ListCopy, context: Context) -> Response:
    await copies.copy_list(context, list_id, body)
    return JsonTextResponse(await service.get_detail_json(context, body.id), HTTPStatus.CREATED)


@router.put("/lists/{list_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def add_member(list_id: UUID, user_id: UUID, context: Context) -> None:
    await members.add_member(context, list_id, user_id)


@router.delete("/lists/{list_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(list_id: UUID, user_id: UUID, context: Context) -> None:
    """The owner removes an editor, or an editor leaves."""
    await members.remove_member(context, list_id, user_id)


@router.put("/lists/{list_id}/favorite", status_code=HTTPStatus.NO_CONTENT)
async def add_favorite(list_id: UUID, context: Context) -> None:
    await favorites.add_favorite(context, list_id)


@router.delete("/lists/{list_id}/favorite", status_code=HTTPStatus.NO_CONTENT)
async def remove_favorite(list_id: UUID, context: Context) -> None:
    await favorites.remove_favorite(context, list_id)
