"""Column sets that match the schemas of the same name. `user` may be an alias of `UserModel`."""

from typing import Any

from sqlalchemy import Function, Label, SQLColumnExpression, exists, func, select
from sqlalchemy.orm import aliased

from duely.follows.models import FollowModel
from duely.sql import CURRENT_USER_ID, build_json_object, label_fields
from duely.users.models import UserModel

IS_NOT_BLOCKED = UserModel.id.not_in(select(func.get_blocked_user_ids()))


def build_follow_condition(
    follower_id: SQLColumnExpression[Any], followee_id: SQLColumnExpression[Any]
) -> SQLColumnExpression[bool]:
    follow = aliased(FollowModel)
    return (
        exists()
        .where(follow.follower_id == follower_id, follow.followee_id == followee_id)
        .correlate_except(follow)
    )


def get_user_columns(user: type[UserModel] = UserModel) -> list[Label[Any]]:
    return label_fields(
        id=user.id, display_name=user.display_name, handle=user.handle, avatar_url=user.avatar_url
    )


def get_person_columns(
    user: type[UserModel] = UserModel, viewer_id: SQLColumnExpression[Any] = CURRENT_USER_ID
) -> list[Label[Any]]:
    return get_user_columns(user) + label_fields(
        is_following=build_follow_condition(viewer_id, user.id),
        is_follower=build_follow_condition(user.id, viewer_id),
    )


def build_user_json(user: type[UserModel] = UserModel) -> Function[Any]:
    return build_json_object(get_user_columns(user))
