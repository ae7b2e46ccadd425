import gzip
import time
from datetime import timedelta

import pytest
from werkzeug import Response

from porchlight.feeds.build import build_alerts
from porchlight.feeds.client import MAX_FEED_BYTES
from tests.factories import NOW
from tests.feeds.support import build_entry, build_feed, write_sources
from tests.support import get_alerts

OVERSIZED_CONTENT = b" " * (MAX_FEED_BYTES + 1)

FAILED_RESPONSES = {
    "forbidden": ({"content": b"Denied", "status": 403}, "HTTP status 403"),
    "web page": ({"content": b"<html><body>Sign in</body></html>"}, "not an RSS or Atom feed"),
    "empty": ({"content": b""}, "is empty"),
    "truncated": ({"content": build_feed(build_entry())[:-90]}, "incomplete or malformed"),
    "oversized": ({"content": OVERSIZED_CONTENT}, "larger than"),
    "oversized when decompressed": (
        {"content": gzip.compress(OVERSIZED_CONTENT), "headers": {"Content-Encoding": "gzip"}},
        "larger than",
    ),
    "redirect loop": (
        {"content": b"", "status": 302, "headers": {"Location": "/feed"}},
        "TooManyRedirects",
    ),
}


@pytest.mark.parametrize(
    ("response_options", "expected_error"), FAILED_RESPONSES.values(), ids=list(FAILED_RESPONSES)
)
def test_failure_is_reported_and_changes_nothing(
    feed_server, settings, api, response_options, expected_error
):
    feed_server.set_entries(build_entry())
    build_alerts(settings, NOW)
    expected_list = api.get("/alerts?region=GB").json()
    feed_server.set_response(**response_options)

    result = build_alerts(settings, NOW + timedelta(hours=1))

    assert expected_error in result.sources[0].error
    assert api.get("/alerts?region=GB").json() == expected_list


@pytest.mark.usefixtures("feed_server")
def test_response_that_never_ends_times_out(httpserver, settings):
    def generate_chunks():
        while True:
            yield b" "
            time.sleep(0.05)

    httpserver.expect_request("/feed").respond_with_response(Response(generate_chunks()))

    result = build_alerts(settings.model_copy(update={"feed_timeout_seconds": 0.5}), NOW)

    assert "timed out" in result.sources[0].error


def test_unreachable_source_does_not_stop_the_next(feed_server, settings, api, closed_port):
    feed_server.set_entries(build_entry())
    write_sources(settings, {"down": f"http://127.0.0.1:{closed_port}", "up": feed_server.url})

    build_alerts(settings, NOW)

    assert len(get_alerts(api)) == 1


def test_validators_of_an_unusable_response_are_not_kept(feed_server, settings):
    feed_server.set_response(b"<html></html>", headers={"ETag": '"error-page"'})

    build_alerts(settings, NOW)
    build_alerts(settings, NOW)

    assert "If-None-Match" not in feed_server.get_requests()[1].headers


def test_command_fails_when_a_source_fails(feed_server, run_command):
    feed_server.set_response(b"", status=500)

    assert run_command("alerts", "build").exit_code == 1
