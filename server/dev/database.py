"""Creates databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from pydantic import MySQLDsn
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import CreateSchema, DropSchema, ExecutableDDLElement

from dev.defaults import get_database_url
from porchlight.database import build_driver_url


class DatabaseSetupError(Exception):
    """MySQL is not running or refused the account. The message says what to do."""


def create_database(database_url: MySQLDsn) -> None:
    """Create the database that `database_url` names, unless it exists."""
    url = build_driver_url(database_url)
    try:
        _execute_on_server(database_url, CreateSchema(str(url.database), if_not_exists=True))
    except OperationalError as error:
        raise DatabaseSetupError(
            f"Cannot use MySQL at {url} {error.orig}. Start MySQL, or set DATABASE_URL."
        ) from error


@contextmanager
def create_temporary_database(label: str) -> Iterator[MySQLDsn]:
    """Yield the URL of an empty database next to the development one, and drop it afterwards."""
    base_url = build_driver_url(MySQLDsn(get_database_url()))
    name = f"{base_url.database}_{label}_{uuid4().hex[:8]}"
    database_url = MySQLDsn(base_url.set(database=name).render_as_string(hide_password=False))
    create_database(database_url)
    try:
        yield database_url
    finally:
        _execute_on_server(database_url, DropSchema(name))


def _execute_on_server(database_url: MySQLDsn, statement: ExecutableDDLElement) -> None:
    server_url = build_driver_url(database_url).set(database="")
    with create_engine(server_url, poolclass=NullPool).begin() as connection:
        connection.execute(statement)
