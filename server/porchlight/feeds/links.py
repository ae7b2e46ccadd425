"""Keeps a scam's own address from becoming a link."""

import re
from collections.abc import Collection, Iterable
from urllib.parse import urlsplit

from porchlight.alerts.schemas import normalize_web_url

# A top-level domain in mixed case is a missing space between sentences ("a scam.The caller").
WEB_ADDRESS = re.compile(
    r"\b(?i:https?://)?(?P<host>(?:[\w-]{1,63}\.){1,10}(?:[a-z]{2,24}|[A-Z]{2,24})"
    r"|\d{1,3}(?:\.\d{1,3}){3})\b"
)
# Only governments can register these, and alerts name them as places to report a scam.
GOVERNMENT_DOMAINS = (
    "gov",
    "gov.uk",
    "police.uk",
    "gov.ie",
    "gc.ca",
    "canada.ca",
    "gov.au",
    "govt.nz",
    "gov.in",
    "gov.sg",
    "gov.za",
)


def extract_domains(urls: Iterable[str]) -> set[str]:
    """Return the host, without "www.", of each valid HTTP or HTTPS URL."""
    return {host.removeprefix("www.") for host in map(_extract_host, urls) if host}


def is_publisher_url(url: str, publisher_domains: Collection[str]) -> bool:
    return _is_trusted_host(_extract_host(url), publisher_domains)


def defang_addresses(text: str, publisher_domains: Collection[str]) -> str:
    """Write other sites' addresses as `scam[.]example`, which no app turns into a link."""

    def replace_address(match: re.Match[str]) -> str:
        if _is_trusted_host(match["host"].lower(), publisher_domains):
            return match[0]
        return match["host"].replace(".", "[.]")

    return WEB_ADDRESS.sub(replace_address, text)


def _extract_host(url: str) -> str:
    try:
        return urlsplit(normalize_web_url(url)).hostname or ""
    except ValueError:
        return ""


def _is_trusted_host(host: str, publisher_domains: Collection[str]) -> bool:
    return any(
        host == domain or host.endswith(f".{domain}")
        for domain in (*publisher_domains, *GOVERNMENT_DOMAINS)
    )
