import pytest
from fastapi.testclient import TestClient

from porchlight.api import create_api
from porchlight.settings import Settings


@pytest.fixture
def api_without_database(unavailable_database_url):
    with TestClient(create_api(Settings(database_url=unavailable_database_url))) as client:
        yield client


def test_ready_succeeds_with_a_database(api):
    assert api.get("/health/ready").json() == {"status": "ok"}


def test_live_needs_no_database(api_without_database):
    assert api_without_database.get("/health/live").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health/ready", "/alerts?region=GB", "/guides/manifest"])
def test_unavailable_database_gives_503(api_without_database, path):
    response = api_without_database.get(path)

    assert (response.status_code, response.json()) == (503, {"detail": "Database unavailable"})
