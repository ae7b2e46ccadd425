from datetime import timedelta

import pytest

from porchlight.alerts.models import AlertStatus
from tests.factories import NOW, build_alert, store_alerts
from tests.support import get_alert_ids, get_alerts, get_updated_at, set_status


def test_response_holds_every_field_of_an_alert(api, engine):
    alert = build_alert(sourceName="Consumer Office", sourceUrl="https://office.example/parcels")
    store_alerts(engine, alert)

    response = api.get("/alerts?region=GB")

    assert response.json() == {"updatedAt": "2026-10-25T12:00:00Z", "alerts": [alert]}


def test_empty_database_gives_an_empty_list(api):
    assert api.get("/alerts?region=GB").json() == {"updatedAt": None, "alerts": []}


@pytest.mark.parametrize(
    ("region", "expected_ids"),
    [
        ("GB", {"british", "global"}),
        ("gb", {"british", "global"}),
        ("Us", {"american", "global"}),
        ("NZ", {"global"}),
        ("FR", {"global"}),
        ("ZZ", {"global"}),
    ],
)
def test_region_gets_its_own_alerts_and_the_global_ones(api, engine, region, expected_ids):
    store_alerts(
        engine,
        build_alert(id="british", regionCodes=["GB"]),
        build_alert(id="american", regionCodes=["US"]),
        build_alert(id="global", regionCodes=["all"]),
    )

    assert set(get_alert_ids(api, region)) == expected_ids


def test_alert_for_a_region_and_for_all_is_listed_once(api, engine):
    store_alerts(engine, build_alert(regionCodes=["GB", "all"]))

    assert get_alert_ids(api) == ["parcel-texts"]


def test_list_is_the_newest_fifty_across_regional_and_global_alerts(api, engine):
    alerts = [
        build_alert(
            id=f"alert-{index}",
            publishedAt=NOW - timedelta(hours=index),
            regionCodes=["GB" if index % 2 else "all"],
        )
        for index in range(120)
    ]
    store_alerts(engine, *alerts)

    assert get_alert_ids(api) == [f"alert-{index}" for index in range(50)]


@pytest.mark.parametrize("query", ["", "region=", "region=GBR", "region=G1", "region=GB%0A"])
def test_malformed_region_is_rejected(api, query):
    assert api.get(f"/alerts?{query}").status_code == 422


@pytest.mark.parametrize("status", [AlertStatus.DRAFT, AlertStatus.WITHDRAWN, AlertStatus.EXPIRED])
def test_unpublished_alert_is_not_listed(api, engine, status):
    store_alerts(engine, build_alert())
    set_status(engine, "parcel-texts", status)

    assert get_alerts(api) == []


def test_updated_at_ignores_changes_in_other_regions(api, engine):
    store_alerts(engine, build_alert())
    store_alerts(engine, build_alert(id="other", regionCodes=["US"]), now=NOW + timedelta(days=1))

    assert get_updated_at(api) == "2026-10-25T12:00:00Z"


def test_updated_at_advances_when_an_alert_leaves_the_region(api, engine):
    store_alerts(engine, build_alert())
    store_alerts(engine, build_alert(regionCodes=["US"]), now=NOW + timedelta(days=1))

    assert get_updated_at(api) == "2026-10-26T12:00:00Z"


def test_response_sets_no_cookie(api):
    assert "set-cookie" not in api.get("/alerts?region=GB").headers
