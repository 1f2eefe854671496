from fastapi import APIRouter

from perron.auth.dependencies import Context, CurrentMember
from perron.feed import service
from perron.feed.schemas import FeedItem

router = APIRouter(tags=["feed"])


@router.get("/buildings/{building_id}/feed")
async def list_feed_items(context: Context, member: CurrentMember) -> list[FeedItem]:
    return await service.list_feed_items(context, member)
