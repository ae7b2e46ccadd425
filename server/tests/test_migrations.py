import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_temporary_database
from porchlight.database import Base, open_batch_engine
from porchlight.migrations import apply_migrations, create_alembic_config


@pytest.fixture
def empty_database_url():
    with create_temporary_database("empty") as database_url:
        yield database_url


def get_table_names(database_url):
    with open_batch_engine(database_url) as engine:
        return set(inspect(engine).get_table_names()) - {"alembic_version"}


def test_migrated_schema_matches_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrate_command_creates_every_table(empty_database_url, run_command, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", str(empty_database_url))

    run_command("migrate")

    assert get_table_names(empty_database_url) == set(Base.metadata.tables)


def test_migrate_command_accepts_a_current_database(run_command):
    assert run_command("migrate").exit_code == 0


def test_downgrade_removes_every_table(empty_database_url):
    apply_migrations(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    assert get_table_names(empty_database_url) == set()
