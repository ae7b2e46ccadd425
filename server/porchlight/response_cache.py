"""An in-process cache of serialised, compressed responses."""

import asyncio
import gzip
import hashlib
import logging
import re
import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from fastapi import HTTPException, Request, Response, status
from pydantic import BaseModel
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from porchlight.database import DATABASE_ERRORS
from porchlight.schemas import ErrorResponse

logger = logging.getLogger(__name__)

REFRESH_WAIT_SECONDS = 1.5

# Phones always revalidate, so that pull to refresh works. A proxy may keep a copy for a minute.
CACHE_CONTROL = "public, max-age=0, s-maxage=60"

# Matches "gzip" in Accept-Encoding unless its weight is zero.
ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))", re.IGNORECASE)

CACHED_ROUTE_RESPONSES: dict[int | str, dict[str, Any]] = {
    status.HTTP_304_NOT_MODIFIED: {"description": "If-None-Match holds the current ETag"},
    status.HTTP_503_SERVICE_UNAVAILABLE: {
        "model": ErrorResponse,
        "description": "The database is unavailable and nothing is cached",
    },
}


@dataclass(frozen=True)
class CacheEntry:
    body: bytes
    gzip_body: bytes
    entity_tag: str


class ResponseCache:
    """Caches the result of one query, and keeps serving it while the database is unavailable."""

    def __init__(
        self, engine: Engine, load_model: Callable[[Session], BaseModel], ttl_seconds: float
    ) -> None:
        self._engine = engine
        self._load_model = load_model
        self._ttl_seconds = ttl_seconds
        self._entry: CacheEntry | None = None
        self._expires_at = 0.0
        self._refresh_task: asyncio.Task[None] | None = None

    async def build_response(self, request: Request) -> Response:
        entry = await self._get_entry()
        headers = {
            "ETag": f"W/{entry.entity_tag}",
            "Cache-Control": CACHE_CONTROL,
            "Vary": "Accept-Encoding",
        }
        if entry.entity_tag in request.headers.get("if-none-match", ""):
            return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
        body = entry.body
        if ACCEPTS_GZIP.search(request.headers.get("accept-encoding", "")):
            body = entry.gzip_body
            headers["Content-Encoding"] = "gzip"
        return Response(body, headers=headers, media_type="application/json")

    async def _get_entry(self) -> CacheEntry:
        if self._refresh_task is None and time.monotonic() >= self._expires_at:
            self._refresh_task = asyncio.create_task(self._refresh_entry())
            # This request waits, so that an idle server does not answer with an old list.
            # Requests that arrive during the refresh get the current entry at once.
            await asyncio.wait([self._refresh_task], timeout=REFRESH_WAIT_SECONDS)
        if self._entry is None and self._refresh_task:
            await asyncio.wait([self._refresh_task])
        if self._entry is None:
            raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "Database unavailable")
        return self._entry

    async def _refresh_entry(self) -> None:
        try:
            self._entry = await asyncio.to_thread(self._load_entry)
        except DATABASE_ERRORS as error:
            logger.warning("Cache refresh failed: %s", error)
        finally:
            self._expires_at = time.monotonic() + self._ttl_seconds
            self._refresh_task = None

    def _load_entry(self) -> CacheEntry:
        with Session(self._engine) as session:
            body = self._load_model(session).model_dump_json().encode()
        digest = hashlib.blake2b(body, digest_size=16).hexdigest()
        return CacheEntry(body, gzip.compress(body, mtime=0), f'"{digest}"')
