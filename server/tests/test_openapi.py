import json

import hypothesis
import pytest
import schemathesis

from dev.processes import SERVER_DIRECTORY
from tests.factories import build_alert, build_guide, store_alerts, store_guide

lazy_schema = schemathesis.pytest.from_fixture("api_schema")


@pytest.fixture
def api_schema(api, engine):
    store_alerts(engine, build_alert(regionCodes=["all"], sourceUrl="https://office.example/"))
    store_guide(engine, build_guide())
    return schemathesis.openapi.from_asgi("/openapi.json", api.app)


@lazy_schema.parametrize()
@hypothesis.settings(max_examples=50, derandomize=True, deadline=None)
def test_generated_requests_get_documented_responses(case):
    case.call_and_validate()


def test_committed_document_is_current(api):
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())

    assert api.get("/openapi.json").json() == committed_document


def test_public_api_is_read_only(api):
    paths = api.get("/openapi.json").json()["paths"]

    assert {method for operations in paths.values() for method in operations} == {"get"}
