from fastapi import APIRouter, Request, Response
from sqlalchemy import Engine

from porchlight.guides.schemas import GuideManifest
from porchlight.guides.service import load_manifest
from porchlight.response_cache import CACHED_ROUTE_RESPONSES, ResponseCache


def create_guides_router(engine: Engine, cache_ttl_seconds: float) -> APIRouter:
    router = APIRouter(tags=["guides"])
    cache = ResponseCache(engine, load_manifest, cache_ttl_seconds)

    @router.get("/guides/manifest", response_model=GuideManifest, responses=CACHED_ROUTE_RESPONSES)
    async def get_guide_manifest(request: Request) -> Response:
        """Every published guide, so that the request does not reveal which one is being read."""
        return await cache.build_response(request)

    return router
