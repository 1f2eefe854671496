from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from perron.access_log import export, service
from perron.access_log.schemas import AccessLogExportQuery, AccessLogPage, AccessLogQuery
from perron.auth.dependencies import Context, CurrentManager

router = APIRouter(prefix="/buildings/{building_id}/access-log", tags=["access log"])


@router.get("")
async def list_access_log(
    context: Context, manager: CurrentManager, query: Annotated[AccessLogQuery, Query()]
) -> AccessLogPage:
    return await service.list_entries(context, manager.building, query)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_access_log(
    context: Context, manager: CurrentManager, query: Annotated[AccessLogExportQuery, Query()]
) -> StreamingResponse:
    return StreamingResponse(
        await export.start_export(context, manager.building, query),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="access-log.csv"'},
    )
