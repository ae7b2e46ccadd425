"""The editors' console. It is a separate application, so that the public API has no writes."""

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.middleware.base import RequestResponseEndpoint
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.sessions import SessionMiddleware

from porchlight.admin import auth
from porchlight.admin.errors import add_error_handlers
from porchlight.admin.identity import IdentityProvider
from porchlight.admin.pages import alert_editor, alert_list, media, sources
from porchlight.admin.settings import ConsoleSettings
from porchlight.assets.router import create_assets_router
from porchlight.assets.uploads import MAX_VIDEO_BYTES
from porchlight.database import (
    REQUEST_TIMEOUT_SECONDS,
    create_database_engine,
    create_engine_lifespan,
)

SESSION_LIFETIME_SECONDS = 12 * 60 * 60
# Above the upload limit, so that a file that is somewhat too large gets the form's own message.
MAX_REQUEST_BYTES = 2 * MAX_VIDEO_BYTES

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def create_console(settings: ConsoleSettings, identity_provider: IdentityProvider) -> FastAPI:
    engine = create_database_engine(settings.database_url, REQUEST_TIMEOUT_SECONDS)
    app = FastAPI(openapi_url=None, lifespan=create_engine_lifespan(engine))
    app.state.settings = settings
    app.state.engine = engine
    app.state.identity_provider = identity_provider

    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.session_secret.get_secret_value(),
        session_cookie="porchlight_console",
        max_age=SESSION_LIFETIME_SECONDS,
        https_only=settings.console_url.scheme == "https",
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)

    @app.middleware("http")
    async def add_security_headers(
        request: Request, call_next: RequestResponseEndpoint
    ) -> Response:
        response = await call_next(request)
        response.headers.update(SECURITY_HEADERS)
        return response

    add_error_handlers(app)
    app.mount("/static", StaticFiles(packages=[("porchlight.admin", "static")]))
    app.include_router(auth.router)
    for router in (
        alert_list.router,
        alert_editor.router,
        sources.router,
        media.router,
        create_assets_router(settings.asset_directory),
    ):
        app.include_router(router, dependencies=auth.EDITOR_GUARDS)
    return app
