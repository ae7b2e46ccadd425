import httpx2
import pytest

from dev.database import create_temporary_database
from dev.processes import find_free_port, start_module, wait_for_api
from dev.sample_data import read_sample_alerts
from dev.server import prepare_database
from porchlight.regions import REGION_NAMES
from porchlight.settings import Settings
from tests.factories import NOW


@pytest.fixture(scope="module")
def server_urls():
    ports = {"API_PORT": find_free_port(), "CONSOLE_PORT": find_free_port()}
    urls = {name: f"http://127.0.0.1:{port}" for name, port in ports.items()}
    with create_temporary_database("dev") as database_url, pytest.MonkeyPatch.context() as patch:
        for name, value in {**ports, "DATABASE_URL": database_url}.items():
            patch.setenv(name, str(value))
        with start_module("dev") as process:
            wait_for_api(urls["API_PORT"])
            yield urls
    assert process.returncode == 0, "the server did not stop cleanly on SIGTERM"


def test_browser_preview_can_read_the_sample_alerts(server_urls):
    response = httpx2.get(
        f"{server_urls['API_PORT']}/alerts?region=GB", headers={"Origin": "http://localhost:8081"}
    )

    assert response.headers["access-control-allow-origin"] == "*"
    assert response.json()["alerts"]


def test_stand_in_sign_in_opens_the_sample_drafts(server_urls):
    response = httpx2.get(f"{server_urls['CONSOLE_PORT']}/sign-in/start", follow_redirects=True)

    assert "doorstep callers" in response.text


def test_samples_cover_every_region():
    region_codes = {code for alert in read_sample_alerts(NOW) for code in alert.region_codes}

    assert region_codes == set(REGION_NAMES)


def test_missing_mysql_gives_one_line_of_advice(unavailable_database_url):
    with pytest.raises(SystemExit, match=r"^Cannot use MySQL .* or set DATABASE_URL\.$"):
        prepare_database(Settings(database_url=unavailable_database_url))
