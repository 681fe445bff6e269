"""The operator's actions on reports. They need a connection to which no policy applies."""

from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from duely.account.deletion import delete_account
from duely.chat.models import MessageModel
from duely.comments.models import CommentModel
from duely.comments.service import delete_comment
from duely.context import RequestContext
from duely.errors import InvalidInputError, NotFoundError
from duely.lists.models import ListModel
from duely.lists.service import delete_list
from duely.moderation.models import ReportModel, ReportTargetType
from duely.moderation.schemas import OpenReport
from duely.notifications.models import NotificationModel
from duely.rate_limits import RateLimiter
from duely.realtime.outbox import Outbox
from duely.users.models import UserModel

REMOVED_MESSAGE_BODY = "This message was removed by a moderator."

reporter = aliased(UserModel)
reported_user = aliased(UserModel)

SELECT_REPORTS = (
    select(
        ReportModel.__table__,
        reporter.handle.label("reporter_handle"),
        reported_user.handle.label("reported_handle"),
        func.coalesce(
            ListModel.title, CommentModel.body, MessageModel.body, reported_user.display_name
        ).label("content"),
    )
    .join(reporter, reporter.id == ReportModel.reporter_id)
    .join(reported_user, reported_user.id == ReportModel.reported_user_id)
    .outerjoin(ListModel, ListModel.id == ReportModel.list_id)
    .outerjoin(CommentModel, CommentModel.id == ReportModel.comment_id)
    .outerjoin(MessageModel, MessageModel.id == ReportModel.message_id)
    .order_by(ReportModel.created_at)
)
SET_CURRENT_USER = select(func.set_config("duely.user_id", bindparam("user_id", type_=Text), True))


async def get_reports(connection: AsyncConnection) -> list[OpenReport]:
    rows = (await connection.execute(SELECT_REPORTS)).mappings()
    return [OpenReport.model_validate(row) for row in rows]


async def get_report(connection: AsyncConnection, report_id: UUID) -> OpenReport:
    result = await connection.execute(SELECT_REPORTS.where(ReportModel.id == report_id))
    row = result.mappings().first()
    if row is None:
        raise NotFoundError(f"report {report_id} does not exist")
    return OpenReport.model_validate(row)


async def create_author_context(
    connection: AsyncConnection, outbox: Outbox, report: OpenReport
) -> RequestContext:
    """Act as the reported user, so that a removal sends the same events as their own deletion."""
    await connection.execute(SET_CURRENT_USER, {"user_id": str(report.reported_user_id)})
    rate_limiter = RateLimiter(None, is_enabled=False)
    return RequestContext(connection, report.reported_user_id, uuid4(), outbox, rate_limiter)


async def redact_message(connection: AsyncConnection, message_id: UUID) -> None:
    """The row stays, because a conversation's sequence numbers have no gaps."""
    await connection.execute(
        update(MessageModel).where(MessageModel.id == message_id).values(body=REMOVED_MESSAGE_BODY)
    )
    await connection.execute(
        delete(NotificationModel).where(NotificationModel.message_id == message_id)
    )
    await connection.execute(delete(ReportModel).where(ReportModel.message_id == message_id))


async def remove_content(connection: AsyncConnection, outbox: Outbox, report_id: UUID) -> None:
    report = await get_report(connection, report_id)
    context = await create_author_context(connection, outbox, report)
    match report.target_type:
        case ReportTargetType.LIST:
            await delete_list(context, report.target_id)
        case ReportTargetType.COMMENT:
            await delete_comment(context, report.target_id)
        case ReportTargetType.MESSAGE:
            await redact_message(connection, report.target_id)
        case ReportTargetType.USER:
            raise InvalidInputError(f"report {report_id} is about a user: use remove-account")


async def remove_account(connection: AsyncConnection, outbox: Outbox, report_id: UUID) -> None:
    report = await get_report(connection, report_id)
    await delete_account(await create_author_context(connection, outbox, report))


async def dismiss_report(connection: AsyncConnection, report_id: UUID) -> None:
    report = await get_report(connection, report_id)
    await connection.execute(delete(ReportModel).where(ReportModel.id == report.id))
