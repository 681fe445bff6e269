"""Statements that produce `ListSummary` and `ListDetail`.

PostgreSQL builds the JSON of these most frequent reads, which takes a fraction of the time that
validating and serializing rows in Python does. Tests hold the output to the schemas.
"""

from sqlalchemy import Text, bindparam, exists, func, null, select, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from duely.comments.queries import VISIBLE_COMMENT_COUNT
from duely.lists.models import FavoriteModel, ListModel, MembershipModel
from duely.reactions.models import ReactionModel
from duely.sql import (
    CURRENT_USER_ID,
    format_timestamp,
    label_fields,
    select_json_array,
    select_json_text,
)
from duely.tasks.models import TaskModel
from duely.tasks.queries import TASK_COLUMNS, TASK_ORDER
from duely.users.models import UserModel
from duely.users.queries import get_user_columns

SUMMARY_MEMBER_COUNT = 4

# Aliases, so that a statement built on these can join the same tables itself.
membership = aliased(MembershipModel)
member = aliased(UserModel)
favorite = aliased(FavoriteModel)
reaction = aliased(ReactionModel)

# The owner's membership is as old as the list, so it sorts first.
SELECT_MEMBERS = (
    select(*get_user_columns(member), membership.role)
    .join_from(membership, member, member.id == membership.user_id)
    .where(membership.list_id == ListModel.id)
    .order_by(membership.added_at, membership.user_id)
    .correlate(ListModel)
)
SELECT_TASKS = (
    select(*TASK_COLUMNS)
    .where(TaskModel.list_id == ListModel.id)
    .order_by(*TASK_ORDER)
    .correlate(ListModel)
)

LIST_COLUMNS = label_fields(
    id=ListModel.id,
    owner_id=ListModel.owner_id,
    title=ListModel.title,
    description=ListModel.description,
    deadline=ListModel.deadline,
    visibility=ListModel.visibility,
    created_at=format_timestamp(ListModel.created_at),
    updated_at=format_timestamp(ListModel.updated_at),
    version=ListModel.version,
    task_count=ListModel.task_count,
    done_count=ListModel.done_count,
    up_count=ListModel.up_count,
    down_count=ListModel.down_count,
    comment_count=VISIBLE_COMMENT_COUNT,
    member_count=select(func.count()).where(membership.list_id == ListModel.id).scalar_subquery(),
    role=select(membership.role)
    .where(membership.list_id == ListModel.id, membership.user_id == CURRENT_USER_ID)
    .scalar_subquery(),
    is_favorite=exists().where(
        favorite.list_id == ListModel.id, favorite.user_id == CURRENT_USER_ID
    ),
    my_reaction=select(reaction.value)
    .where(
        reaction.list_id == ListModel.id,
        reaction.comment_id.is_(None),
        reaction.user_id == CURRENT_USER_ID,
    )
    .scalar_subquery(),
)

SELECT_SUMMARIES = select(
    *LIST_COLUMNS, select_json_array(SELECT_MEMBERS.limit(SUMMARY_MEMBER_COUNT)).label("members")
).select_from(ListModel)

OWN_LIST_IDS = union(
    select(MembershipModel.list_id).where(MembershipModel.user_id == CURRENT_USER_ID),
    select(FavoriteModel.list_id).where(FavoriteModel.user_id == CURRENT_USER_ID),
)
SELECT_OWN_SUMMARIES = SELECT_SUMMARIES.where(ListModel.id.in_(OWN_LIST_IDS)).order_by(
    ListModel.created_at.desc(), ListModel.id.desc()
)
SELECT_OWN_SUMMARIES_JSON = select_json_text(
    select(*label_fields(items=select_json_array(SELECT_OWN_SUMMARIES), next_cursor=null()))
)

# One statement, and therefore one snapshot: the tasks and members always match the version.
SELECT_DETAIL = select(
    *LIST_COLUMNS,
    *label_fields(members=select_json_array(SELECT_MEMBERS), tasks=select_json_array(SELECT_TASKS)),
).where(ListModel.id == bindparam("list_id"))
SELECT_DETAIL_JSON = select_json_text(SELECT_DETAIL)
SELECT_UPDATE_RESULT_JSON = select_json_text(
    SELECT_DETAIL.add_columns(
        *label_fields(rejected_fields=bindparam("rejected_fields", type_=ARRAY(Text)))
    )
)
