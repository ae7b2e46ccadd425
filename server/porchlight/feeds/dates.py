"""Reads feed dates, which often follow neither RFC 822 nor RFC 3339."""

import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo

from dateutil import parser

# The zone names that RFC 822 defines. Others are ambiguous: IST is Irish, Indian or Israeli.
RFC_822_OFFSET_HOURS = {
    "UT": 0,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "MST": -7,
    "MDT": -6,
    "PST": -8,
    "PDT": -7,
}

# As in "October 22, 2026 | 9:49AM" and "Monday, July 20, 2026 - 18:35".
DATE_TIME_SEPARATOR = re.compile(r"\s[|\N{EN DASH}-]\s")
# dateutil reads "GMT+1" in the POSIX sense, as one hour behind UTC.
OFFSET_PREFIX = re.compile(r"(?:GMT|UTC)(?=[+-]\d)")
STARTS_WITH_YEAR = re.compile(r"\d{4}")

# A date with no time is read as noon, which is the same day in every zone of its country.
FIRST_DEFAULT = datetime.fromisoformat("2000-01-01T12:00")
SECOND_DEFAULT = datetime.fromisoformat("2001-03-02T12:00")


def parse_feed_date(text: str, source_time_zone: tzinfo) -> datetime | None:
    """Return `text` in UTC, or None if it is invalid, incomplete or ambiguous (01/02/2026)."""

    def resolve_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
        if offset_seconds is not None:
            return timezone(timedelta(seconds=offset_seconds))
        if name in RFC_822_OFFSET_HOURS:
            return timezone(timedelta(hours=RFC_822_OFFSET_HOURS[name]))
        return source_time_zone

    text = OFFSET_PREFIX.sub("", DATE_TIME_SEPARATOR.sub(" ", " ".join(text.split())))
    try:
        # dateutil guesses missing fields and their order. Opposite guesses must agree.
        first_result = parser.parse(text, default=FIRST_DEFAULT, tzinfos=resolve_time_zone)
        second_result = parser.parse(
            text,
            default=SECOND_DEFAULT,
            dayfirst=not STARTS_WITH_YEAR.match(text),
            tzinfos=resolve_time_zone,
        )
        return first_result.astimezone(UTC) if first_result == second_result else None
    except (ValueError, ArithmeticError):
        return None
