"""Probes for a process supervisor or a load balancer."""

from typing import Literal

from fastapi import APIRouter, HTTPException, status
from sqlalchemy import Engine, select

from porchlight.alerts.models import AlertRecord
from porchlight.database import DATABASE_ERRORS
from porchlight.schemas import ApiModel, ErrorResponse


class Health(ApiModel):
    status: Literal["ok"]


def create_health_router(engine: Engine) -> APIRouter:
    router = APIRouter(prefix="/health", tags=["health"])

    @router.get("/live")
    async def check_liveness() -> Health:
        """Succeeds while the process can answer requests."""
        return Health(status="ok")

    @router.get("/ready", responses={status.HTTP_503_SERVICE_UNAVAILABLE: {"model": ErrorResponse}})
    def check_readiness() -> Health:
        """Succeeds when the database is reachable and migrated."""
        try:
            with engine.connect() as connection:
                connection.execute(select(AlertRecord.id).limit(1))
        except DATABASE_ERRORS as error:
            raise HTTPException(
                status.HTTP_503_SERVICE_UNAVAILABLE, "Database unavailable"
            ) from error
        return Health(status="ok")

    return router
