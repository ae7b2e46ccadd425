"""Builds the console's pages and redirects."""

from collections.abc import Mapping
from datetime import datetime

from fastapi import Request, Response, status
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined

from porchlight.admin.labels import (
    REVIEW_REASON_LABELS,
    SCAM_TYPE_BADGES,
    SCAM_TYPE_LABELS,
    STATUS_LABELS,
)
from porchlight.regions import REGION_NAMES


def format_date(value: datetime) -> str:
    return f"{value.day} {value:%b %Y}"


def format_date_time(value: datetime) -> str:
    return f"{format_date(value)}, {value:%H:%M %Z}"


environment = Environment(
    loader=PackageLoader("porchlight.admin"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(format_date=format_date, format_date_time=format_date_time)
environment.globals.update(
    REGION_NAMES=REGION_NAMES,
    REVIEW_REASON_LABELS=REVIEW_REASON_LABELS,
    SCAM_TYPE_BADGES=SCAM_TYPE_BADGES,
    SCAM_TYPE_LABELS=SCAM_TYPE_LABELS,
    STATUS_LABELS=STATUS_LABELS,
)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object],
    status_code: int = status.HTTP_200_OK,
) -> Response:
    page_context = {**context, "flash_message": request.session.pop("flash_message", None)}
    return templates.TemplateResponse(
        request, template_name, page_context, status_code, headers={"Cache-Control": "no-store"}
    )


def redirect_to(request: Request, path: str, flash_message: str | None = None) -> Response:
    """Redirect with GET. The next page shows `flash_message` once."""
    if flash_message:
        request.session["flash_message"] = flash_message
    return RedirectResponse(path, status.HTTP_303_SEE_OTHER)
