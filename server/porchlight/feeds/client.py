"""Downloads a feed within fixed limits of time and size."""

import asyncio
from dataclasses import dataclass
from http import HTTPStatus

import httpx2

MAX_FEED_BYTES = 5_000_000
MAX_VALIDATOR_LENGTH = 500
REQUEST_HEADERS = {
    "User-Agent": "Porchlight/1.0 (scam alert feed reader)",
    "Accept": "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.1",
}


class FeedError(Exception):
    """A source gave no usable feed. The console shows the message to editors."""


@dataclass(frozen=True)
class CacheValidators:
    entity_tag: str | None = None
    last_modified: str | None = None


@dataclass(frozen=True)
class FeedResponse:
    # None when the feed has not changed.
    content: bytes | None
    validators: CacheValidators


def fetch_feed(url: str, validators: CacheValidators, timeout_seconds: float) -> FeedResponse:
    """Send a conditional request. `timeout_seconds` covers the whole exchange."""
    try:
        # The client's own timeout applies to each read, so a slow stream would never reach it.
        return asyncio.run(asyncio.wait_for(_download_feed(url, validators), timeout_seconds))
    except TimeoutError as error:
        raise FeedError(f"The request timed out after {timeout_seconds:g} seconds.") from error
    except (httpx2.HTTPError, httpx2.InvalidURL) as error:
        raise FeedError(f"The request failed ({type(error).__name__}: {error}).") from error


async def _download_feed(url: str, validators: CacheValidators) -> FeedResponse:
    headers = dict(REQUEST_HEADERS)
    if validators.entity_tag:
        headers["If-None-Match"] = validators.entity_tag
    if validators.last_modified:
        headers["If-Modified-Since"] = validators.last_modified

    async with (
        httpx2.AsyncClient(follow_redirects=True, timeout=None) as client,
        client.stream("GET", url, headers=headers) as response,
    ):
        if response.status_code == HTTPStatus.NOT_MODIFIED:
            return FeedResponse(None, validators)
        if response.status_code != HTTPStatus.OK:
            raise FeedError(f"The publisher answered with HTTP status {response.status_code}.")
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_FEED_BYTES:
                raise FeedError(f"The response is larger than {MAX_FEED_BYTES:,} bytes.")
    return FeedResponse(
        bytes(content),
        CacheValidators(
            _get_validator(response, "ETag"), _get_validator(response, "Last-Modified")
        ),
    )


def _get_validator(response: httpx2.Response, header_name: str) -> str | None:
    """Return the header's value, unless it could not be stored and sent back."""
    value: str = response.headers.get(header_name, "")
    return value if value.isascii() and 0 < len(value) <= MAX_VALIDATOR_LENGTH else None
