from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from porchlight.alerts.models import AlertStatus
from porchlight.alerts.schemas import AlertContent
from porchlight.alerts.service import save_alert
from porchlight.database import begin_session
from porchlight.feeds.build import build_alerts
from tests.factories import NOW
from tests.feeds.support import build_entry, build_feed, write_sources
from tests.support import get_alerts, get_updated_at, load_records, set_status

NEXT_HOUR = NOW + timedelta(hours=1)


@pytest.fixture
def alert_id(feed_server, settings, engine):
    """The id of the one alert that a first build published."""
    feed_server.set_entries(build_entry())
    build_alerts(settings, NOW)
    return load_records(engine)[0].id


def test_warning_is_published_with_its_credit_and_link(alert_id, api):
    assert get_alerts(api) == [
        {
            "id": alert_id,
            "publishedAt": "2026-10-20T08:00:00Z",
            "title": "Scam alert: fake parcel texts",
            "body": "Texts ask you for a small fee.",
            "scamType": "phishing",
            "regionCodes": ["GB"],
            "guideId": "phishing",
            "sourceName": "Consumer Office",
            "sourceUrl": "https://office.example/parcels",
        }
    ]


def test_item_without_a_summary_becomes_a_draft(feed_server, settings, engine):
    feed_server.set_entries(build_entry(description=None))

    build_alerts(settings, NOW)

    [record] = load_records(engine)
    assert (record.status, record.review_reason) == ("draft", "no-summary")


@pytest.mark.usefixtures("alert_id")
def test_rebuild_changes_no_alert(settings, api):
    expected_alerts = get_alerts(api)

    build_alerts(settings, NEXT_HOUR)

    assert get_alerts(api) == expected_alerts


def test_overlapping_builds_store_each_item_once(feed_server, settings, engine):
    feed_server.set_entries(*(build_entry(guid=str(index)) for index in range(20)))

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(build_alerts, [settings] * 4, [NOW] * 4))

    assert sorted(result.sources[0].new_item_count for result in results) == [0, 0, 0, 20]
    assert len(load_records(engine)) == 20


@pytest.mark.usefixtures("alert_id")
def test_publishers_correction_is_applied(feed_server, settings, api):
    feed_server.set_entries(build_entry(description="Emails ask you for a fee."))

    build_alerts(settings, NEXT_HOUR)

    assert [alert["body"] for alert in get_alerts(api)] == ["Emails ask you for a fee."]


@pytest.mark.usefixtures("alert_id")
def test_alert_stays_after_it_leaves_the_feed(feed_server, settings, api):
    feed_server.set_entries()

    build_alerts(settings, NEXT_HOUR)

    assert len(get_alerts(api)) == 1


def test_rebuild_keeps_an_edit(alert_id, settings, engine, api):
    content = AlertContent(title="Edited", body="Text", scam_type="other", region_codes=["GB"])
    with begin_session(engine) as session:
        save_alert(session, alert_id, content, NOW)

    build_alerts(settings, NEXT_HOUR)

    assert [alert["title"] for alert in get_alerts(api)] == ["Edited"]


def test_rebuild_keeps_a_withdrawal(alert_id, settings, engine, api):
    set_status(engine, alert_id, AlertStatus.WITHDRAWN)

    build_alerts(settings, NEXT_HOUR)

    assert get_alerts(api) == []


@pytest.mark.usefixtures("alert_id")
@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(84, 1), (85, 0)])
def test_alert_expires_90_days_after_its_date(settings, api, elapsed_days, expected_count):
    build_alerts(settings, NOW + timedelta(days=elapsed_days))

    assert len(get_alerts(api)) == expected_count


def test_item_that_is_already_old_is_not_listed(feed_server, settings, api):
    feed_server.set_entries(build_entry(pubDate="2024-01-05T08:00:00Z"))

    build_alerts(settings, NOW)

    assert get_alerts(api) == []


def test_future_date_is_replaced_by_the_build_time(feed_server, settings, api):
    feed_server.set_entries(build_entry(pubDate="2062-10-20T08:00:00Z"))

    build_alerts(settings, NOW)

    assert get_alerts(api)[0]["publishedAt"] == "2026-10-25T12:00:00Z"


def test_second_request_is_conditional(feed_server, settings):
    validators = {"ETag": '"v1"', "Last-Modified": "Tue, 20 Oct 2026 08:00:00 GMT"}
    feed_server.set_response(build_feed(), headers=validators)

    build_alerts(settings, NOW)
    build_alerts(settings, NEXT_HOUR)

    headers = feed_server.get_requests()[1].headers
    assert headers["If-None-Match"] == validators["ETag"]
    assert headers["If-Modified-Since"] == validators["Last-Modified"]


@pytest.mark.usefixtures("alert_id")
def test_not_modified_counts_as_a_successful_build(feed_server, settings, api):
    feed_server.set_response(b"", status=304)

    build_alerts(settings, NEXT_HOUR)

    assert get_updated_at(api) == "2026-10-25T13:00:00Z"


def test_disabled_source_is_not_requested(feed_server, settings):
    write_sources(settings, {"office": feed_server.url}, enabled=False)

    build_alerts(settings, NOW)

    assert feed_server.get_requests() == []


def test_command_reports_each_source(feed_server, run_command):
    feed_server.set_entries(build_entry())

    result = run_command("alerts", "build")

    assert (result.exit_code, result.output) == (0, "office: 1 new\nAlerts expired: 0\n")
