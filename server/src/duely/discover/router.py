from uuid import UUID

from fastapi import APIRouter

from duely.dependencies import Context
from duely.discover import service
from duely.discover.schemas import FeedCardPage
from duely.paging import PageQuery
from duely.text import SearchQuery

router = APIRouter(tags=["discover"])


@router.get("/discover")
async def get_discover_feed(page: PageQuery, context: Context) -> FeedCardPage:
    """The public lists of followed users, ordered by when each became public."""
    return await service.get_feed(context, page)


@router.get("/discover/search")
async def search_lists(query: SearchQuery, page: PageQuery, context: Context) -> FeedCardPage:
    """The newest 500 public lists whose title has every word, ignoring case and accents."""
    return await service.search_lists(context, query, page)


@router.get("/users/{user_id}/lists")
async def get_user_lists(user_id: UUID, page: PageQuery, context: Context) -> FeedCardPage:
    """Only public lists, also when the caller owns them."""
    return await service.get_user_lists(context, user_id, page)
