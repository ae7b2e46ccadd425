from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import Engine

from porchlight.alerts.listings import load_alert_list
from porchlight.alerts.schemas import AlertList
from porchlight.regions import ALL_REGIONS, REGION_NAMES
from porchlight.response_cache import CACHED_ROUTE_RESPONSES, ResponseCache

RegionQuery = Annotated[
    str, Query(pattern=r"^[A-Za-z]{2}$", description="ISO 3166-1 alpha-2 code, in any letter case")
]


def create_alerts_router(engine: Engine, cache_ttl_seconds: float) -> APIRouter:
    router = APIRouter(tags=["alerts"])
    caches = {
        code: ResponseCache(engine, partial(load_alert_list, region_code=code), cache_ttl_seconds)
        for code in REGION_NAMES
    }

    @router.get("/alerts", response_model=AlertList, responses=CACHED_ROUTE_RESPONSES)
    async def list_alerts(request: Request, region: RegionQuery) -> Response:
        """The 50 newest alerts. An unsupported region gets those published to all regions."""
        cache = caches.get(region.upper(), caches[ALL_REGIONS])
        return await cache.build_response(request)

    return router
