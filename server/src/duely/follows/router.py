from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from duely.dependencies import Context
from duely.follows import service, suggestions
from duely.follows.schemas import Profile, SuggestionPage
from duely.paging import PageQuery
from duely.users.schemas import PersonPage

router = APIRouter(tags=["follows"])


@router.get("/users/{user_id}")
async def get_profile(user_id: UUID, context: Context) -> Profile:
    return await service.get_profile(context, user_id)


@router.get("/users/{user_id}/followers")
async def get_followers(user_id: UUID, page: PageQuery, context: Context) -> PersonPage:
    return await service.get_followers(context, user_id, page)


@router.get("/users/{user_id}/following")
async def get_following(user_id: UUID, page: PageQuery, context: Context) -> PersonPage:
    return await service.get_following(context, user_id, page)


@router.put("/users/{user_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def follow_user(user_id: UUID, context: Context) -> None:
    await service.follow_user(context, user_id)


@router.delete("/users/{user_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def unfollow_user(user_id: UUID, context: Context) -> None:
    await service.delete_follow(context, follower_id=context.user_id, followee_id=user_id)


@router.delete("/me/followers/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_follower(user_id: UUID, context: Context) -> None:
    await service.delete_follow(context, follower_id=user_id, followee_id=context.user_id)


@router.get("/me/suggestions")
async def get_suggestions(context: Context) -> SuggestionPage:
    """At most 20 users, on a single page."""
    return await suggestions.get_suggestions(context)
