from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, func, select

from duely.context import RequestContext
from duely.discover.queries import IS_PUBLIC
from duely.discover.schemas import FeedCardPage
from duely.follows.queries import FOLLOWEE_IDS
from duely.follows.service import require_user
from duely.lists.models import ListModel
from duely.lists.queries import SELECT_SUMMARIES, SELECT_TASKS
from duely.paging import PageRequest, Paginator
from duely.sql import label_fields, select_json_array
from duely.users.models import UserModel
from duely.users.queries import build_user_json

PREVIEW_TASK_COUNT = 3
MAX_SEARCH_RESULTS = 500

SELECT_CARDS = SELECT_SUMMARIES.add_columns(
    *label_fields(
        owner=select(build_user_json()).where(UserModel.id == ListModel.owner_id).scalar_subquery(),
        published_at=ListModel.published_at,
        preview_tasks=select_json_array(SELECT_TASKS.limit(PREVIEW_TASK_COUNT)),
    )
).where(IS_PUBLIC, ListModel.owner_id.not_in(select(func.get_blocked_user_ids())))


def create_card_paginator(condition: ColumnElement[bool]) -> Paginator[FeedCardPage]:
    return Paginator(
        SELECT_CARDS.where(condition),
        sort_keys=(ListModel.published_at, ListModel.id),
        page_type=FeedCardPage,
    )


MATCHING_LIST_IDS = select(
    func.search_public_list_ids(bindparam("query", type_=Text), MAX_SEARCH_RESULTS)
)

FEED = create_card_paginator(ListModel.owner_id.in_(FOLLOWEE_IDS))
USER_LISTS = create_card_paginator(ListModel.owner_id == bindparam("user_id"))
TITLE_SEARCH = create_card_paginator(ListModel.id.in_(MATCHING_LIST_IDS))


async def get_feed(context: RequestContext, page: PageRequest) -> FeedCardPage:
    return await FEED.fetch_page(context.connection, page)


async def get_user_lists(context: RequestContext, user_id: UUID, page: PageRequest) -> FeedCardPage:
    await require_user(context, user_id)
    return await USER_LISTS.fetch_page(context.connection, page, {"user_id": user_id})


async def search_lists(context: RequestContext, query: str, page: PageRequest) -> FeedCardPage:
    return await TITLE_SEARCH.fetch_page(context.connection, page, {"query": query})
