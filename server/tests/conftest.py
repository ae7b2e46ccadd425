"""Fixtures for every test. They use a temporary database on the server at DATABASE_URL."""

import socket
import sys
from dataclasses import dataclass

import pytest
from fastapi.testclient import TestClient
from pydantic import MySQLDsn

from dev.database import DatabaseSetupError, create_temporary_database
from porchlight import cli
from porchlight.admin.settings import OidcSettings
from porchlight.api import create_api
from porchlight.database import Base, open_batch_engine
from porchlight.feeds.settings import BuildSettings
from porchlight.migrations import apply_migrations
from tests.feeds.support import FeedServer


@dataclass
class CommandResult:
    exit_code: int
    output: str


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database("test") as url:
            apply_migrations(url)
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def shared_engine(database_url):
    with open_batch_engine(database_url) as engine:
        yield engine


@pytest.fixture
def engine(shared_engine):
    """An engine for the test database, whose tables are empty."""
    with shared_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return shared_engine


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    """Keep the developer's own settings, such as a mail server, out of the tests."""
    for field_name in {*BuildSettings.model_fields, *OidcSettings.model_fields} - {"database_url"}:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture
def settings(database_url, engine, tmp_path):
    sources_file = tmp_path / "sources.toml"
    sources_file.write_text("sources = []")
    return BuildSettings(
        database_url=database_url,
        asset_directory=tmp_path / "assets",
        sources_file=sources_file,
        cache_ttl_seconds=0,
    )


@pytest.fixture
def api(settings):
    with TestClient(create_api(settings)) as client:
        yield client


@pytest.fixture
def closed_port():
    """A port that refuses connections: it is reserved, and nothing listens on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unavailable_database_url(closed_port):
    return MySQLDsn(f"mysql://porchlight:secret-password@127.0.0.1:{closed_port}/porchlight")


@pytest.fixture
def command_environment(settings, monkeypatch):
    for field_name in ("database_url", "asset_directory", "sources_file"):
        monkeypatch.setenv(field_name.upper(), str(getattr(settings, field_name)))


@pytest.fixture
def run_command(command_environment, monkeypatch, capsys):
    """Run `python -m porchlight ARGUMENTS` in this process."""

    def run_main(*arguments):
        monkeypatch.setattr(sys, "argv", ["porchlight", *map(str, arguments)])
        with pytest.raises(SystemExit) as exit_info:
            cli.main()
        output = "".join(capsys.readouterr())
        if isinstance(exit_info.value.code, str):
            return CommandResult(1, output + exit_info.value.code)
        return CommandResult(exit_info.value.code, output)

    return run_main


@pytest.fixture
def feed_server(httpserver, settings):
    return FeedServer(httpserver, settings)
