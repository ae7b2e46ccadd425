"""Settings that every process reads from the environment at start-up."""

from pathlib import Path
from typing import Annotated

from pydantic import BeforeValidator, EmailStr, MySQLDsn, NonNegativeFloat, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DEFAULT_SOURCES_FILE = Path(__file__).parent / "feeds" / "sources.toml"


def split_email_list(value: object) -> object:
    return value.lower().replace(",", " ").split() if isinstance(value, str) else value


EmailList = Annotated[tuple[EmailStr, ...], NoDecode, BeforeValidator(split_email_list)]


class Settings(BaseSettings):
    # Values are hidden in errors because URLs hold passwords.
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: MySQLDsn
    asset_directory: Path = Path("var/assets")
    sources_file: Path = DEFAULT_SOURCES_FILE
    cache_ttl_seconds: NonNegativeFloat = 1

    @field_validator("database_url")
    @classmethod
    def check_database_name(cls, database_url: MySQLDsn) -> MySQLDsn:
        if database_url.path in {None, "", "/"}:
            raise ValueError("the URL must end with a database name, such as /porchlight")
        return database_url
