from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from perron.alerts import queries, review, snapshots
from perron.alerts.schemas import AlertPage, AlertQuery, AlertRead, AlertReview, AlertSummary
from perron.auth.dependencies import Context, CurrentKiosk, CurrentManager, CurrentMember

router = APIRouter(tags=["alerts"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/buildings/{building_id}/alerts")
async def list_alerts(
    context: Context, member: CurrentMember, query: Annotated[AlertQuery, Query()]
) -> AlertPage:
    return await queries.list_alerts(context, member, query)


@router.get("/buildings/{building_id}/alert-summary")
async def get_alert_summary(context: Context, member: CurrentMember) -> AlertSummary:
    return await queries.get_alert_summary(context, member)


@router.put("/buildings/{building_id}/alert-read-marker", status_code=HTTPStatus.NO_CONTENT)
async def mark_alerts_read(context: Context, member: CurrentMember) -> None:
    await review.mark_alerts_read(context, member)


@router.get("/buildings/{building_id}/alerts/{alert_id}")
async def get_alert(context: Context, member: CurrentMember, alert_id: UUID) -> AlertRead:
    return await queries.get_alert(context, member, alert_id)


@router.put("/buildings/{building_id}/alerts/{alert_id}/review")
async def review_alert(
    context: Context, manager: CurrentManager, alert_id: UUID, body: AlertReview
) -> AlertRead:
    return await review.review_alert(context, manager, alert_id, body)


@router.get("/buildings/{building_id}/alerts/{alert_id}/snapshot", response_class=JpegResponse)
async def get_snapshot(context: Context, member: CurrentMember, alert_id: UUID) -> JpegResponse:
    jpeg = await snapshots.read_snapshot(context, member, alert_id)
    return JpegResponse(jpeg, headers={"Cache-Control": "no-store"})


@router.post("/kiosk/alerts/{alert_id}/snapshot", status_code=HTTPStatus.NO_CONTENT)
async def upload_snapshot(
    context: Context, caller: CurrentKiosk, alert_id: UUID, file: UploadFile
) -> None:
    await snapshots.save_snapshot(context, caller, alert_id, await file.read())
