from typing import Literal

from fastapi import APIRouter

from folga.dependencies import SessionDep
from folga.schemas import ApiModel
from folga.sync.epoch import get_epoch

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> HealthResponse:
    """Answers 200 while the database is reachable and has its tables."""
    await get_epoch(session)
    return HealthResponse(status="ok")
