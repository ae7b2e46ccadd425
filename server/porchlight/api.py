"""The public, read-only API that phones call."""

from fastapi import FastAPI

from porchlight.alerts.router import create_alerts_router
from porchlight.assets.router import create_assets_router
from porchlight.database import (
    REQUEST_TIMEOUT_SECONDS,
    create_database_engine,
    create_engine_lifespan,
)
from porchlight.guides.router import create_guides_router
from porchlight.health import create_health_router
from porchlight.settings import Settings


def create_api(settings: Settings | None = None) -> FastAPI:
    """Build the application. `settings` defaults to the environment."""
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url, REQUEST_TIMEOUT_SECONDS)
    app = FastAPI(
        title="Porchlight API",
        summary="Scam alerts, guide updates and media. Requests carry no user data but a region.",
        version="1.0.0",
        lifespan=create_engine_lifespan(engine),
        # The interactive pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        # Spans and request logs would hold client addresses if a host installed an exporter.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
    )
    app.include_router(create_alerts_router(engine, settings.cache_ttl_seconds))
    app.include_router(create_health_router(engine))
    app.include_router(create_guides_router(engine, settings.cache_ttl_seconds))
    app.include_router(create_assets_router(settings.asset_directory))
    return app
