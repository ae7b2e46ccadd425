import pytest

from porchlight.admin.labels import REVIEW_REASON_LABELS, SCAM_TYPE_LABELS
from porchlight.admin.pages.alert_list import PAGE_SIZE
from porchlight.alerts.models import AlertStatus
from porchlight.alerts.scam_types import ScamType
from porchlight.feeds.build import build_alerts
from porchlight.feeds.classification import Category
from tests.admin.support import ConsoleClient, parse_page
from tests.factories import NOW, build_alert, store_alerts
from tests.feeds.support import build_entry


def get_titles(response):
    return [heading.text for heading in parse_page(response).select("article h2")]


def test_draft_shows_why_it_needs_review(editor, feed_server, settings):
    feed_server.set_entries(build_entry(description=None))
    build_alerts(settings, NOW)

    assert "Came without a summary" in parse_page(editor.get("/")).article.text


@pytest.mark.parametrize("status", AlertStatus)
def test_empty_list_has_its_own_state(editor, status):
    assert parse_page(editor.get(f"/?status={status}")).select_one(".empty-state h2")


def test_markup_in_a_title_stays_text(editor, engine):
    store_alerts(engine, build_alert(title="<i>Parcel</i>"))

    assert get_titles(editor.get("/?status=published")) == ["<i>Parcel</i>"]


@pytest.mark.parametrize(
    ("search_text", "expected_titles"),
    [("  FEE  parcel ", ["Fake parcel texts"]), ("%", ["100% returns"]), ("lottery", [])],
)
def test_search_matches_every_word_literally(editor, engine, search_text, expected_titles):
    store_alerts(engine, build_alert(), build_alert(id="returns", title="100% returns"))

    response = editor.get("/", params={"status": "published", "search": search_text})

    assert get_titles(response) == expected_titles


def test_older_alerts_are_on_the_next_page(editor, engine):
    newer_alerts = [build_alert(id=f"alert-{index}") for index in range(PAGE_SIZE)]
    oldest_alert = build_alert(title="Oldest", publishedAt="2026-01-01T00:00:00Z")
    store_alerts(engine, oldest_alert, *newer_alerts)

    link = parse_page(editor.get("/?status=published")).find("a", string="Older")

    assert get_titles(editor.get(link["href"])) == ["Oldest"]


def test_invalid_query_gets_an_error_page(editor):
    assert parse_page(editor.get("/?page=0")).h1.text == "That did not work"


def test_unavailable_database_gets_an_error_page(console_settings, unavailable_database_url):
    settings = console_settings.model_copy(update={"database_url": unavailable_database_url})
    with ConsoleClient(settings) as client:
        client.sign_in()

        assert parse_page(client.get("/")).h1.text == "The database is not answering"


def test_every_stored_value_has_a_label():
    assert set(SCAM_TYPE_LABELS) == set(ScamType)
    assert set(REVIEW_REASON_LABELS) == set(Category) - {Category.SCAM_WARNING}
