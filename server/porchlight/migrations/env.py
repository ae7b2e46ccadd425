"""Alembic's entry point, for `porchlight migrate` and for the `alembic` command."""

from importlib import import_module

from alembic import context

from porchlight.database import Base, open_batch_engine
from porchlight.settings import Settings

# Importing a models module adds its tables to Base.metadata.
for package_name in ("alerts", "feeds", "guides"):
    import_module(f"porchlight.{package_name}.models")

database_url = context.config.attributes.get("database_url") or Settings().database_url

with open_batch_engine(database_url) as engine, engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
