from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select, true

from duely.dependencies import get_resources
from duely.schemas import ApiModel

router = APIRouter(tags=["health"])

PING = select(true())


class Health(ApiModel):
    status: Literal["ok"] = "ok"


# NetInfo's reachability check uses HEAD by default.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(request: Request) -> Health:
    """200 when the database answers, and 503 otherwise."""
    async with get_resources(request).engine.connect() as connection:
        await connection.execute(PING)
    return Health()
