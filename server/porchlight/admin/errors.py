"""Turns failures into pages that tell an editor what to do."""

import logging

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from porchlight.admin.rendering import redirect_to, render_page
from porchlight.database import DATABASE_ERRORS

logger = logging.getLogger(__name__)

GENERAL_ERROR = ("That did not work", "Nothing was changed. Go back and try again.")
ERROR_TEXTS = {
    status.HTTP_403_FORBIDDEN: (
        "That form is out of date",
        "Nothing was changed. Go back, copy what you typed, then reload the page and try again.",
    ),
    status.HTTP_404_NOT_FOUND: (
        "There is nothing here",
        "The address may be mistyped or out of date.",
    ),
    status.HTTP_503_SERVICE_UNAVAILABLE: (
        "The database is not answering",
        "Try again in a minute. If it keeps happening, tell the person who runs Porchlight.",
    ),
}


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    def handle_http_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == status.HTTP_401_UNAUTHORIZED:
            return redirect_to(request, "/sign-in")
        return _render_error_page(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    def handle_invalid_request(request: Request, _error: Exception) -> Response:
        return _render_error_page(request, status.HTTP_400_BAD_REQUEST)

    def handle_database_error(request: Request, error: Exception) -> Response:
        logger.warning("Database error: %s", error)
        return _render_error_page(request, status.HTTP_503_SERVICE_UNAVAILABLE)

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)


def _render_error_page(request: Request, status_code: int) -> Response:
    title, advice = ERROR_TEXTS.get(status_code, GENERAL_ERROR)
    return render_page(request, "error.html", {"title": title, "advice": advice}, status_code)
