from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from porchlight.feeds.dates import parse_feed_date

LONDON = ZoneInfo("Europe/London")


@pytest.mark.parametrize(
    "text",
    [
        "Mon, 06 Jul 2026 17:35:00 GMT",
        "Mon, 06 Jul 2026 17:35:00 -0000",
        "Mon, 06 Jul 2026 13:35:00 -04:00",
        "Mon, 06 Jul 2026 13:35:00 EDT",
        "Mon, 06 Jul 2026 18:35:00 BST",
        "Mon Jul 06 2026 19:35:00 GMT+0200",
        "2026-07-06T17:35:00Z",
        "2026-07-07T03:35:00+10:00",
        "July 6, 2026 | 6:35PM",
        "Monday, July 6, 2026 - 18:35",
        "\n  6th July 2026 at 6:35 pm ",
    ],
)
def test_formats_give_the_same_instant(text):
    assert parse_feed_date(text, LONDON) == datetime(2026, 7, 6, 17, 35, tzinfo=UTC)


def test_date_without_a_time_is_noon_at_the_source():
    assert parse_feed_date("20/07/2026", LONDON) == datetime(2026, 7, 20, 11, tzinfo=UTC)


@pytest.mark.parametrize(
    "text", ["", "yesterday", "July 2026", "6 July", "01/02/2026", "2026-13-45", "9" * 30]
)
def test_invalid_or_ambiguous_date_is_not_guessed(text):
    assert parse_feed_date(text, LONDON) is None
