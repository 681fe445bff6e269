"""All of a user's data, as one JSON document that PostgreSQL builds from one snapshot."""

from typing import Any

from sqlalchemy import Label, ScalarSelect, SQLColumnExpression, func, select

from duely.auth.models import SessionModel
from duely.chat.models import ConversationModel, MessageModel
from duely.comments.models import CommentModel
from duely.context import RequestContext
from duely.follows.models import FollowModel
from duely.lists.models import FavoriteModel, ListModel, MembershipModel
from duely.models import Base
from duely.moderation.models import BlockModel, ReportModel
from duely.notifications.models import (
    NotificationModel,
    NotificationPrefsModel,
    PushIntentModel,
    PushTokenModel,
)
from duely.rate_limits import RateLimit
from duely.reactions.models import ReactionModel
from duely.sql import (
    CURRENT_USER_ID,
    build_json_object,
    format_timestamp,
    label_fields,
    select_json_array,
    select_json_text,
)
from duely.tasks.models import TaskModel
from duely.users.models import UserModel

# Credentials, and the bookkeeping of conflict resolution.
OMITTED_COLUMNS = {"auth_subject", "token_hash", "field_timestamps"}

MEMBER_LIST_IDS = select(func.get_member_list_ids())


def get_exported_columns(model: type[Base]) -> list[Label[Any]]:
    columns = model.__table__.columns.items()
    return label_fields(**{name: column for name, column in columns if name not in OMITTED_COLUMNS})


def select_record(model: type[Base], condition: SQLColumnExpression[bool]) -> ScalarSelect[Any]:
    return select(build_json_object(get_exported_columns(model))).where(condition).scalar_subquery()


def select_records(model: type[Base], *conditions: SQLColumnExpression[bool]) -> ScalarSelect[Any]:
    return select_json_array(select(*get_exported_columns(model)).where(*conditions))


SELECT_EXPORT_JSON = select_json_text(
    select(
        *label_fields(
            exported_at=format_timestamp(func.now()),
            profile=select_record(UserModel, UserModel.id == CURRENT_USER_ID),
            notification_prefs=select_record(
                NotificationPrefsModel, NotificationPrefsModel.user_id == CURRENT_USER_ID
            ),
            lists=select_records(ListModel, ListModel.id.in_(MEMBER_LIST_IDS)),
            memberships=select_records(
                MembershipModel, MembershipModel.list_id.in_(MEMBER_LIST_IDS)
            ),
            tasks=select_records(TaskModel, TaskModel.list_id.in_(MEMBER_LIST_IDS)),
            comments=select_records(CommentModel, CommentModel.author_id == CURRENT_USER_ID),
            following=select_records(FollowModel, FollowModel.follower_id == CURRENT_USER_ID),
            followers=select_records(FollowModel, FollowModel.followee_id == CURRENT_USER_ID),
            # The policies of these tables admit only the caller's own rows.
            favorites=select_records(FavoriteModel),
            reactions=select_records(ReactionModel),
            blocks=select_records(BlockModel),
            conversations=select_records(ConversationModel),
            messages=select_records(MessageModel),
            notifications=select_records(NotificationModel),
            reports=select_records(ReportModel),
            sessions=select_records(SessionModel),
            push_tokens=select_records(PushTokenModel),
            push_intents=select_records(PushIntentModel),
        )
    )
)


async def get_export_json(context: RequestContext) -> str:
    await context.enforce_rate_limit(RateLimit.EXPORT)
    return (await context.connection.execute(SELECT_EXPORT_JSON)).scalar_one()
