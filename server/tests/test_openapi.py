import json

import hypothesis
import pytest
import schemathesis

from dev.processes import SERVER_DIRECTORY
from tests.factories import build_alert, build_guide, store_alerts, store_guide

COMMITTED_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())


@pytest.mark.parametrize("path", COMMITTED_DOCUMENT["paths"])
def test_generated_requests_get_documented_responses(api, engine, path):
    store_alerts(engine, build_alert(regionCodes=["all"], sourceUrl="https://office.example/"))
    store_guide(engine, build_guide())
    operation = schemathesis.openapi.from_asgi("/openapi.json", api.app)[path]["GET"]
    cases = operation.as_strategy()
    if operation.query:
        cases |= operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)

    @hypothesis.given(cases)
    @hypothesis.settings(
        derandomize=True, deadline=None, suppress_health_check=[hypothesis.HealthCheck.too_slow]
    )
    def check_response(case):
        case.call_and_validate()

    check_response()


def test_committed_document_is_current(api):
    assert api.get("/openapi.json").json() == COMMITTED_DOCUMENT


def test_public_api_is_read_only(api):
    paths = api.get("/openapi.json").json()["paths"]

    assert {method for operations in paths.values() for method in operations} == {"get"}
