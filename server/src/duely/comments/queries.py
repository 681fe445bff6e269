from sqlalchemy import Integer, case, func

from duely.lists.models import ListModel

# The comments of a list that no block hides from the caller. Most lists have none, and skip the
# function call.
VISIBLE_COMMENT_COUNT = case(
    (ListModel.comment_count == 0, ListModel.comment_count),
    else_=ListModel.comment_count - func.count_hidden_comments(ListModel.id, type_=Integer),
)
