from fastapi import APIRouter

router = APIRouter(tags=["resident_import"])
