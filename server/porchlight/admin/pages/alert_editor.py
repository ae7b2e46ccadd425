import logging
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Form, HTTPException, Request, Response, status
from sqlalchemy.orm import Session

from porchlight.admin.alert_form import AlertForm, FormError
from porchlight.admin.dependencies import EngineDependency
from porchlight.admin.rendering import redirect_to, render_page
from porchlight.alerts.models import AlertRecord, AlertStatus
from porchlight.alerts.service import change_status, save_alert
from porchlight.database import DATABASE_ERRORS, begin_session
from porchlight.guides.service import load_guide_titles
from porchlight.schemas import Identifier

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/alerts")

SubmittedForm = Annotated[AlertForm, Form()]


@dataclass
class EditorPage:
    alert_id: str
    form: AlertForm
    record: AlertRecord | None = None
    guide_titles: dict[str, str] = field(default_factory=dict)
    field_errors: dict[str, str] = field(default_factory=dict)
    error: str | None = None


@router.get("/new")
def show_new_alert(request: Request, engine: EngineDependency) -> Response:
    # The id is fixed before the first save, so a double click cannot create two alerts.
    page = EditorPage(f"editor-{uuid4().hex}", AlertForm())
    with Session(engine) as session:
        page.guide_titles = load_guide_titles(session)
    return render_page(request, "alert_editor.html", vars(page))


@router.post("/preview")
def preview_alert(request: Request, form: SubmittedForm) -> Response:
    return render_page(request, "alert_preview.html", {"form": form})


@router.get("/{alert_id}/edit")
def show_alert(request: Request, engine: EngineDependency, alert_id: str) -> Response:
    with Session(engine) as session:
        record = _require_record(session.get(AlertRecord, alert_id))
        page = EditorPage(
            record.id, AlertForm.from_record(record), record, load_guide_titles(session)
        )
    return render_page(request, "alert_editor.html", vars(page))


@router.post("/{alert_id}/edit")
def submit_alert(
    request: Request, engine: EngineDependency, alert_id: Identifier, form: SubmittedForm
) -> Response:
    page = EditorPage(alert_id, form)
    try:
        with begin_session(engine) as session:
            saved_record = _save_form(session, page)
    except DATABASE_ERRORS as error:
        logger.warning("Could not save alert %s: %s", alert_id, error)
        page.error = "Not saved: the database is not answering. Your text is still here. Try again."
        page.record = None  # The rollback has expired its attributes.
        status_code = status.HTTP_503_SERVICE_UNAVAILABLE
        return render_page(request, "alert_editor.html", vars(page), status_code)

    if saved_record is None:
        page.error = "Not saved yet. Check the fields marked below."
        status_code = status.HTTP_422_UNPROCESSABLE_CONTENT
        return render_page(request, "alert_editor.html", vars(page), status_code)
    if saved_record.status == AlertStatus.PUBLISHED:
        message = "Published. Phones will show it the next time they check for alerts."
    else:
        message = "Saved. Only editors can see it."
    return redirect_to(request, f"/?status={saved_record.status}", message)


@router.post("/{alert_id}/withdraw")
def withdraw_alert(request: Request, engine: EngineDependency, alert_id: str) -> Response:
    with begin_session(engine) as session:
        record = _require_record(session.get(AlertRecord, alert_id, with_for_update=True))
        previous_status = record.status
        change_status(session, record, AlertStatus.WITHDRAWN, datetime.now(UTC))
    message = "Moved to Withdrawn. You can still publish it from there."
    return redirect_to(request, f"/?status={previous_status}", message)


def _save_form(session: Session, page: EditorPage) -> AlertRecord | None:
    """Return the saved record, or fill `page` with the form's errors and return None."""
    page.record = session.get(AlertRecord, page.alert_id, with_for_update=True)
    is_published = page.record is not None and page.record.status == AlertStatus.PUBLISHED
    should_publish = page.form.action == "publish"
    try:
        content = page.form.validate_content(is_body_required=is_published or should_publish)
    except FormError as error:
        page.field_errors = error.field_errors
        page.guide_titles = load_guide_titles(session)
        return None
    now = datetime.now(UTC)
    record = save_alert(session, page.alert_id, content, now)
    if should_publish:
        change_status(session, record, AlertStatus.PUBLISHED, now)
    return record


def _require_record(record: AlertRecord | None) -> AlertRecord:
    if record is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return record
