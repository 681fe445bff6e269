from uuid import UUID

from fastapi import APIRouter, FastAPI
from sqlalchemy import select
from starlette.middleware.cors import CORSMiddleware

from dev.fake_token_verifier import FakeTokenVerifier
from duely.app import create_app
from duely.config import Settings
from duely.dependencies import Context
from duely.middleware import REQUEST_ID_HEADER, SERVER_TIME_HEADER
from duely.notifications.models import NotificationModel, PushIntentModel
from duely.notifications.schemas import NotificationPayload, NotificationType
from duely.schemas import ApiModel, Page, Timestamp

router = APIRouter(prefix="/dev")

SELECT_PUSH_INTENTS = (
    select(
        PushIntentModel.type,
        PushIntentModel.notification_id,
        PushIntentModel.created_at,
        NotificationModel.payload,
    )
    .join(NotificationModel)
    .order_by(PushIntentModel.created_at.desc())
)


class PushIntent(ApiModel):
    type: NotificationType
    notification_id: UUID
    created_at: Timestamp
    payload: NotificationPayload


@router.get("/push-intents")
async def get_push_intents(context: Context) -> Page[PushIntent]:
    """The pushes sent to the caller, so that end-to-end tests can assert on them."""
    rows = (await context.connection.execute(SELECT_PUSH_INTENTS)).mappings()
    return Page(items=[PushIntent.model_validate(row) for row in rows], next_cursor=None)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, FakeTokenVerifier())
    app.include_router(router)
    # Only the browser preview needs CORS; phones do not.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, REQUEST_ID_HEADER, "Retry-After"],
    )
    return app
