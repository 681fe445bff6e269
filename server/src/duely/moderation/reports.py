from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from duely.chat.models import MessageModel
from duely.comments.models import CommentModel
from duely.context import RequestContext
from duely.errors import NotFoundError
from duely.lists.models import ListModel
from duely.moderation.models import ReportModel, ReportTargetType
from duely.moderation.schemas import ReportCreate
from duely.rate_limits import RateLimit
from duely.users.models import UserModel

TARGET_ID = bindparam("target_id", type_=Uuid)

# Each statement selects the report columns that identify a target of that type.
SELECT_TARGET = {
    ReportTargetType.USER: select(UserModel.id.label("reported_user_id")).where(
        UserModel.id == TARGET_ID
    ),
    ReportTargetType.LIST: select(
        ListModel.owner_id.label("reported_user_id"), ListModel.id.label("list_id")
    ).where(ListModel.id == TARGET_ID),
    ReportTargetType.COMMENT: select(
        CommentModel.author_id.label("reported_user_id"), CommentModel.id.label("comment_id")
    ).where(CommentModel.id == TARGET_ID),
    ReportTargetType.MESSAGE: select(
        MessageModel.sender_id.label("reported_user_id"), MessageModel.id.label("message_id")
    ).where(MessageModel.id == TARGET_ID),
}

INSERT_REPORT = insert(ReportModel)
UPSERT_REPORT = INSERT_REPORT.on_conflict_do_update(
    index_elements=[ReportModel.reporter_id, ReportModel.target_type, ReportModel.target_id],
    set_={"reason": INSERT_REPORT.excluded.reason, "details": INSERT_REPORT.excluded.details},
)


async def create_report(context: RequestContext, report: ReportCreate) -> None:
    """A second report of the same target replaces the caller's first."""
    await context.enforce_rate_limit(RateLimit.REPORT)
    result = await context.connection.execute(
        SELECT_TARGET[report.target_type], {"target_id": report.target_id}
    )
    target = result.mappings().first()
    if target is None:
        raise NotFoundError(
            f"{report.target_type} {report.target_id} does not exist or is not visible"
        )
    await context.connection.execute(
        UPSERT_REPORT,
        dict(target, reporter_id=context.user_id, reason=report.reason, details=report.details),
    )
