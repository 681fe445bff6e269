from uuid import UUID

from sqlalchemy import bindparam, case, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from duely.chat.models import ConversationModel
from duely.context import RequestContext
from duely.discover.queries import PUBLIC_LIST_COUNT
from duely.errors import ApiError, NotFoundError
from duely.follows.models import FollowModel
from duely.follows.schemas import Profile
from duely.moderation.enforcement import lock_user_pair, translate_block_refusal
from duely.moderation.models import BlockModel
from duely.notifications.schemas import NotificationPayload, NotificationType
from duely.notifications.service import notify_users
from duely.paging import PageRequest, Paginator
from duely.rate_limits import RateLimit
from duely.sql import CURRENT_USER_ID, label_fields
from duely.users.models import UserModel
from duely.users.queries import IS_NOT_BLOCKED, get_person_columns
from duely.users.schemas import PersonPage

USER_ID = bindparam("user_id", type_=UserModel.id.type)

SELECT_USER_ID = select(UserModel.id).where(UserModel.id == USER_ID)
SELECT_PROFILE = select(
    *get_person_columns(),
    *label_fields(
        follower_count=select(func.count())
        .where(FollowModel.followee_id == USER_ID)
        .scalar_subquery(),
        following_count=select(func.count())
        .where(FollowModel.follower_id == USER_ID)
        .scalar_subquery(),
        public_list_count=case((IS_NOT_BLOCKED, PUBLIC_LIST_COUNT), else_=0),
        conversation_id=select(ConversationModel.id)
        .where(
            ConversationModel.user_a_id == func.least(USER_ID, CURRENT_USER_ID),
            ConversationModel.user_b_id == func.greatest(USER_ID, CURRENT_USER_ID),
        )
        .scalar_subquery(),
        is_blocked=exists().where(
            BlockModel.blocker_id == CURRENT_USER_ID, BlockModel.blocked_id == USER_ID
        ),
    ),
).where(UserModel.id == USER_ID)

INSERT_FOLLOW = insert(FollowModel).on_conflict_do_nothing().returning(FollowModel.followee_id)
DELETE_FOLLOW = delete(FollowModel).where(
    FollowModel.follower_id == bindparam("follower_id"),
    FollowModel.followee_id == bindparam("followee_id"),
)


def create_person_paginator(
    *, listed_id: InstrumentedAttribute[UUID], filtered_id: InstrumentedAttribute[UUID]
) -> Paginator[PersonPage]:
    return Paginator(
        select(*get_person_columns())
        .join_from(FollowModel, UserModel, UserModel.id == listed_id)
        .where(filtered_id == USER_ID, IS_NOT_BLOCKED),
        sort_keys=(FollowModel.created_at, listed_id),
        page_type=PersonPage,
    )


FOLLOWERS = create_person_paginator(
    listed_id=FollowModel.follower_id, filtered_id=FollowModel.followee_id
)
FOLLOWING = create_person_paginator(
    listed_id=FollowModel.followee_id, filtered_id=FollowModel.follower_id
)


def create_user_not_found_error(user_id: UUID) -> ApiError:
    return NotFoundError(f"user {user_id} does not exist")


async def require_user(context: RequestContext, user_id: UUID) -> None:
    if await context.connection.scalar(SELECT_USER_ID, {"user_id": user_id}) is None:
        raise create_user_not_found_error(user_id)


async def get_profile(context: RequestContext, user_id: UUID) -> Profile:
    result = await context.connection.execute(SELECT_PROFILE, {"user_id": user_id})
    row = result.mappings().first()
    if row is None:
        raise create_user_not_found_error(user_id)
    return Profile.model_validate(row)


async def get_followers(context: RequestContext, user_id: UUID, page: PageRequest) -> PersonPage:
    await require_user(context, user_id)
    return await FOLLOWERS.fetch_page(context.connection, page, {"user_id": user_id})


async def get_following(context: RequestContext, user_id: UUID, page: PageRequest) -> PersonPage:
    await require_user(context, user_id)
    return await FOLLOWING.fetch_page(context.connection, page, {"user_id": user_id})


async def follow_user(context: RequestContext, user_id: UUID) -> None:
    await context.enforce_rate_limit(RateLimit.FOLLOW)
    await lock_user_pair(context, user_id, "userId")
    with translate_block_refusal():
        inserted_id = await context.connection.scalar(
            INSERT_FOLLOW, {"follower_id": context.user_id, "followee_id": user_id}
        )
    if inserted_id is not None:
        await notify_users(context, NotificationType.FOLLOW, [user_id], NotificationPayload())


async def delete_follow(context: RequestContext, *, follower_id: UUID, followee_id: UUID) -> None:
    await context.connection.execute(
        DELETE_FOLLOW, {"follower_id": follower_id, "followee_id": followee_id}
    )
