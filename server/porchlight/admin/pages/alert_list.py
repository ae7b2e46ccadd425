from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy.orm import Session

from porchlight.admin.dependencies import EngineDependency
from porchlight.admin.rendering import render_page
from porchlight.alerts.models import AlertStatus
from porchlight.alerts.service import count_alerts_by_status, search_alerts

PAGE_SIZE = 20
MAX_PAGE_NUMBER = 100_000

router = APIRouter()


@router.get("/")
def show_alert_list(
    request: Request,
    engine: EngineDependency,
    status: AlertStatus = AlertStatus.DRAFT,
    search: str = "",
    page: Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)] = 1,
) -> Response:
    with Session(engine) as session:
        counts = count_alerts_by_status(session)
        # The extra row shows whether there is a next page.
        alerts = search_alerts(session, status, search, (page - 1) * PAGE_SIZE, PAGE_SIZE + 1)
    context = {
        "alerts": alerts[:PAGE_SIZE],
        "counts": counts,
        "status": status,
        "search": search.strip(),
        "page": page,
        "has_next_page": len(alerts) > PAGE_SIZE,
    }
    return render_page(request, "alert_list.html", context)
