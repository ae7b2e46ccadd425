from datetime import UTC, datetime, timedelta

from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session

from porchlight.admin.dependencies import EngineDependency, SettingsDependency
from porchlight.admin.rendering import render_page
from porchlight.feeds.service import load_source_states
from porchlight.feeds.sources import read_sources
from porchlight.regions import ALL_REGIONS, REGION_NAMES

# A source that missed this many hourly builds without an error shows that the worker is down.
OVERDUE_AGE = timedelta(hours=3)

router = APIRouter()


@router.get("/sources")
def show_sources(
    request: Request, engine: EngineDependency, settings: SettingsDependency
) -> Response:
    sources = read_sources(settings.sources_file)
    with Session(engine) as session:
        states = load_source_states(session)
    covered_codes = {ALL_REGIONS} | {source.region for source in sources if source.enabled}
    uncovered_regions = [name for code, name in REGION_NAMES.items() if code not in covered_codes]
    context = {
        "sources": sources,
        "states": states,
        "uncovered_regions": uncovered_regions,
        "overdue_before": datetime.now(UTC) - OVERDUE_AGE,
    }
    return render_page(request, "sources.html", context)
