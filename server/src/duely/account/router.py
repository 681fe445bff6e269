from http import HTTPStatus

from fastapi import APIRouter, Response

from duely.account import deletion, export
from duely.account.schemas import AccountExport, DeletionSummary
from duely.dependencies import Context

router = APIRouter(tags=["account"])


@router.get("/me/deletion-summary")
async def get_deletion_summary(context: Context) -> DeletionSummary:
    return await deletion.get_deletion_summary(context)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(context: Context) -> None:
    """Deletes the account, all of its data and all of its sessions in one transaction."""
    await deletion.delete_account(context)


@router.get("/me/export", response_model=AccountExport)
async def export_account(context: Context) -> Response:
    return Response(await export.get_export_json(context), media_type="application/json")
