from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from duely.context import RequestContext, Resources
from duely.idempotency import get_idempotency_key


def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def open_request_context(
    request: Request,
    background_tasks: BackgroundTasks,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> AsyncIterator[RequestContext]:
    token, idempotency_key = credentials.credentials, get_idempotency_key(request)
    async with get_resources(request).open_context(token, idempotency_key) as context:
        # Background tasks run only after a successful response, and so only after the commit.
        background_tasks.add_task(context.outbox.deliver)
        yield context


# With the default scope FastAPI would commit after responding, and a failed commit would be a 200.
Context = Annotated[RequestContext, Depends(open_request_context, scope="function")]
