from fastapi import APIRouter

router = APIRouter(tags=["entry_points"])
