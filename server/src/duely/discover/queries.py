from sqlalchemy import SQLColumnExpression, func, select

from duely.lists.models import ListModel
from duely.users.models import UserModel

# A list has `published_at` exactly while it is public, and the partial indexes use this form.
IS_PUBLIC = ListModel.published_at.is_not(None)

# The public lists of the `UserModel` row in the enclosing statement.
PUBLIC_LIST_COUNT: SQLColumnExpression[int] = (
    select(func.count()).where(ListModel.owner_id == UserModel.id, IS_PUBLIC).scalar_subquery()
)
