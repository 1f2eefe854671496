from fastapi import APIRouter

router = APIRouter(tags=["access_codes"])
