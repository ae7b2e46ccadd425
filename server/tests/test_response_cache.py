from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from porchlight.api import create_api
from tests.factories import build_alert, store_alerts
from tests.support import get_alert_ids, hide_table

ALERTS_PATH = "/alerts?region=GB"
OTHER_CONNECTIONS = (
    "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND id <> CONNECTION_ID()"
)


@pytest.mark.parametrize("path", [ALERTS_PATH, "/guides/manifest"])
def test_unchanged_content_gives_304(api, path):
    entity_tag = api.get(path).headers["etag"]

    response = api.get(path, headers={"If-None-Match": entity_tag})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_content_is_sent_again(api, engine):
    entity_tag = api.get(ALERTS_PATH).headers["etag"]
    store_alerts(engine, build_alert())

    assert api.get(ALERTS_PATH, headers={"If-None-Match": entity_tag}).status_code == 200


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, br", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0, br", None)],
)
def test_body_is_compressed_only_when_accepted(api, accept_encoding, expected_encoding):
    response = api.get(ALERTS_PATH, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("content-encoding") == expected_encoding
    assert response.json()["alerts"] == []


def test_database_is_not_read_again_within_the_ttl(settings, engine):
    with TestClient(create_api(settings.model_copy(update={"cache_ttl_seconds": 3600}))) as api:
        api.get(ALERTS_PATH)
        store_alerts(engine, build_alert())

        assert get_alert_ids(api) == []


def test_last_response_is_served_while_queries_fail(api, engine):
    store_alerts(engine, build_alert())
    api.get(ALERTS_PATH)

    with hide_table(engine, "region_updates"):
        assert get_alert_ids(api) == ["parcel-texts"]


def test_cache_recovers_after_a_failed_first_load(api, engine):
    with hide_table(engine, "region_updates"):
        assert api.get(ALERTS_PATH).status_code == 503

    assert api.get(ALERTS_PATH).status_code == 200


def test_last_response_is_served_before_a_blocked_query_times_out(api, engine, caplog):
    api.get(ALERTS_PATH)

    with engine.connect() as connection:
        connection.execute(text("LOCK TABLES region_updates WRITE"))
        response = api.get(ALERTS_PATH)
        connection.execute(text("UNLOCK TABLES"))

    assert response.status_code == 200
    assert "Cache refresh failed" not in caplog.text


def test_simultaneous_first_requests_all_wait_for_the_data(api):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(api.get, [ALERTS_PATH] * 8))

    assert {response.status_code for response in responses} == {200}


def test_dropped_connection_is_replaced(api, engine):
    api.get(ALERTS_PATH)
    store_alerts(engine, build_alert())
    with engine.connect() as connection:
        for connection_id in connection.scalars(text(OTHER_CONNECTIONS)).all():
            connection.execute(text(f"KILL {connection_id}"))

    assert get_alert_ids(api) == ["parcel-texts"]
