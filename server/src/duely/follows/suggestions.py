"""Users to follow. Each reason ranks a bounded sample, so the cost does not grow with the graph."""

from typing import Any

from sqlalchemy import (
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    case,
    column,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from duely.context import RequestContext
from duely.discover.queries import PUBLIC_LIST_COUNT
from duely.follows.models import FollowModel
from duely.follows.queries import FOLLOWEE_IDS
from duely.follows.schemas import Suggestion, SuggestionPage, SuggestionReason
from duely.lists.models import MembershipModel
from duely.sql import CURRENT_USER_ID, quote_literal
from duely.users.models import UserModel
from duely.users.queries import get_person_columns

SUGGESTION_COUNT = 20
FOLLOWEE_SAMPLE_SIZE = 50
LIST_SAMPLE_SIZE = 500


def select_candidates(
    reason: SuggestionReason, user_id: SQLColumnExpression[Any], score: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Select the users with the highest `score`. Reasons rank in the order of the enum."""
    return (
        select(
            user_id.label("user_id"),
            quote_literal(reason).label("reason"),
            literal(list(SuggestionReason).index(reason)).label("priority"),
            score.label("score"),
        )
        .where(
            user_id != CURRENT_USER_ID,
            user_id.not_in(FOLLOWEE_IDS.correlate(None)),
            user_id.not_in(select(func.get_blocked_user_ids())),
        )
        .order_by(column("score").desc())
        .limit(SUGGESTION_COUNT)
    )


FELLOW_MEMBERS = (
    select_candidates(SuggestionReason.SHARED_LISTS, MembershipModel.user_id, func.count())
    .where(MembershipModel.list_id.in_(select(func.get_member_list_ids())))
    .group_by(MembershipModel.user_id)
)

FOLLOWERS = (
    select_candidates(SuggestionReason.FOLLOWS_YOU, FollowModel.follower_id, literal(1))
    .where(FollowModel.followee_id == CURRENT_USER_ID)
    .order_by(None)
    .order_by(FollowModel.created_at.desc())
)

latest_followees = (
    FOLLOWEE_IDS.order_by(FollowModel.created_at.desc()).limit(FOLLOWEE_SAMPLE_SIZE).subquery()
)
their_followees = (
    select(FollowModel.followee_id)
    .where(FollowModel.follower_id == latest_followees.c.followee_id)
    .order_by(FollowModel.created_at.desc())
    .limit(FOLLOWEE_SAMPLE_SIZE)
    .lateral()
)
FOLLOWEES_OF_FOLLOWEES = (
    select_candidates(
        SuggestionReason.FOLLOWED_BY_FOLLOWEES, their_followees.c.followee_id, func.count()
    )
    .join_from(latest_followees, their_followees, true())
    .group_by(their_followees.c.followee_id)
)

list_owners = func.rank_list_owners(LIST_SAMPLE_SIZE).table_valued(
    column("user_id", Uuid), column("favorite_count", Integer)
)
POPULAR_LIST_OWNERS = select_candidates(
    SuggestionReason.PUBLIC_LISTS, list_owners.c.user_id, list_owners.c.favorite_count
)

candidates = union_all(
    FELLOW_MEMBERS, FOLLOWERS, FOLLOWEES_OF_FOLLOWEES, POPULAR_LIST_OWNERS
).subquery()
best_reasons = (
    select(candidates)
    .ext(distinct_on(candidates.c.user_id))
    .order_by(candidates.c.user_id, candidates.c.priority)
    .subquery()
)

# A score from a sample is not exact, and a number of favorites is not disclosed.
follow = aliased(FollowModel)
DISPLAYED_COUNT = case(
    {
        SuggestionReason.FOLLOWED_BY_FOLLOWEES.value: select(func.count())
        .where(follow.followee_id == UserModel.id, follow.follower_id.in_(FOLLOWEE_IDS))
        .scalar_subquery(),
        SuggestionReason.PUBLIC_LISTS.value: PUBLIC_LIST_COUNT,
    },
    value=best_reasons.c.reason,
    else_=best_reasons.c.score,
)

SELECT_SUGGESTIONS = (
    select(*get_person_columns(), best_reasons.c.reason, DISPLAYED_COUNT.label("count"))
    .join_from(best_reasons, UserModel, UserModel.id == best_reasons.c.user_id)
    .where(UserModel.handle.is_not(None))
    .order_by(best_reasons.c.priority, best_reasons.c.score.desc(), UserModel.handle)
    .limit(SUGGESTION_COUNT)
)


async def get_suggestions(context: RequestContext) -> SuggestionPage:
    rows = (await context.connection.execute(SELECT_SUGGESTIONS)).mappings()
    return SuggestionPage(items=[Suggestion.model_validate(row) for row in rows], next_cursor=None)
