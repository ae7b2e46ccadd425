"""Engines, the declarative base and column types."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager, contextmanager
from datetime import UTC, datetime

from pydantic import MySQLDsn
from sqlalchemy import URL, DateTime, Dialect, Engine, TypeDecorator, create_engine, exc, make_url
from sqlalchemy.orm import DeclarativeBase, Session

# Some MySQL builds default to utf8mb3, which rejects emoji. This collation exists in MariaDB too.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

# Driver failures (refused, dropped or timed-out connections) and an exhausted pool.
DATABASE_ERRORS = (exc.DBAPIError, exc.TimeoutError)

CONNECT_TIMEOUT_SECONDS = 2
REQUEST_TIMEOUT_SECONDS = 3
BATCH_TIMEOUT_SECONDS = 600


class UtcDateTime(TypeDecorator[datetime]):
    """Stores aware datetimes as whole UTC seconds, because DATETIME drops the offset."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value must be timezone-aware, got {value!r}")
        return value.astimezone(UTC).replace(tzinfo=None, microsecond=0)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    pass


def build_driver_url(database_url: MySQLDsn) -> URL:
    """Return `database_url` with the PyMySQL driver, so that plain mysql:// URLs work too."""
    return make_url(str(database_url)).set(drivername="mysql+pymysql")


def create_database_engine(database_url: MySQLDsn, timeout_seconds: int) -> Engine:
    """Create an engine whose queries and pool checkouts fail after `timeout_seconds`."""
    return create_engine(
        build_driver_url(database_url),
        # A transaction that waited for a row lock must then see the other writer's rows.
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        max_overflow=0,
        pool_timeout=timeout_seconds,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": timeout_seconds,
            "write_timeout": timeout_seconds,
        },
    )


@contextmanager
def open_batch_engine(database_url: MySQLDsn) -> Iterator[Engine]:
    """Yield an engine for commands and jobs, whose statements may be slow."""
    engine = create_database_engine(database_url, BATCH_TIMEOUT_SECONDS)
    try:
        yield engine
    finally:
        engine.dispose()


@contextmanager
def begin_session(engine: Engine) -> Iterator[Session]:
    """Yield a session in a transaction that commits unless the block raises."""
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session


def create_engine_lifespan(engine: Engine) -> Callable[[object], AbstractAsyncContextManager[None]]:
    """Return an ASGI lifespan handler that closes the engine's connections at shutdown."""

    @asynccontextmanager
    async def lifespan(_app: object) -> AsyncIterator[None]:
        yield
        engine.dispose()

    return lifespan
