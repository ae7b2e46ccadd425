from alembic import command
from alembic.config import Config
from pydantic import MySQLDsn


def create_alembic_config(database_url: MySQLDsn) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "porchlight:migrations")
    return config


def apply_migrations(database_url: MySQLDsn) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
