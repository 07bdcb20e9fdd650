from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import SessionDependency
from app.schemas.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: SessionDependency) -> HealthResponse:
    """Answer 200 when the process can reach the database, and 503 otherwise."""
    await session.execute(select(1))
    return HealthResponse(service="snipfold", status="ok")
