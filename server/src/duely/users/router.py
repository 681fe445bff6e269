from fastapi import APIRouter

from duely.dependencies import Context
from duely.paging import PageQuery
from duely.text import SearchQuery
from duely.users import service
from duely.users.schemas import Handle, HandleAvailability, PersonPage, ProfileUpdate, User

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(context: Context) -> User:
    return await service.get_current_user(context.connection)


@router.patch("/me")
async def update_me(body: ProfileUpdate, context: Context) -> User:
    return await service.update_profile(context, body)


@router.get("/handles/{handle}")
async def check_handle(handle: Handle, context: Context) -> HandleAvailability:
    return await service.check_handle(context, handle)


@router.get("/users")
async def search_users(query: SearchQuery, page: PageQuery, context: Context) -> PersonPage:
    """Matches a handle prefix, ignoring case and a leading `@`. An exact match comes first."""
    return await service.search_users(context, query, page)
