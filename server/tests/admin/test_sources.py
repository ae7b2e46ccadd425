from datetime import UTC, datetime, timedelta

import pytest

from porchlight.feeds.build import build_alerts
from tests.admin.support import parse_page
from tests.factories import NOW


def get_source_card(editor):
    return parse_page(editor.get("/sources")).article


@pytest.mark.usefixtures("feed_server")
def test_new_source_is_shown_as_not_checked(editor):
    assert get_source_card(editor).select_one(".chip").text == "Not checked yet"


@pytest.mark.parametrize(("age_hours", "expected_label"), [(1, "Working"), (4, "Overdue")])
def test_status_depends_on_the_age_of_the_last_success(
    editor, feed_server, settings, age_hours, expected_label
):
    feed_server.set_entries()
    build_alerts(settings, datetime.now(UTC) - timedelta(hours=age_hours))

    assert get_source_card(editor).select_one(".chip").text == expected_label


def test_failing_source_shows_its_last_success_and_error(editor, feed_server, settings):
    feed_server.set_entries()
    build_alerts(settings, NOW)
    feed_server.set_response(b"", status=403)
    build_alerts(settings, NOW + timedelta(hours=1))

    last_success, last_error = get_source_card(editor).select("dd")

    assert last_success.text == "25 Oct 2026, 12:00 UTC"
    assert "HTTP status 403" in last_error.text


def test_page_without_sources_has_an_empty_state(editor):
    assert "No feed is switched on" in editor.get("/sources").text
