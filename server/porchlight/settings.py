"""Settings that every process reads from the environment at start-up."""

from pathlib import Path

from pydantic import MySQLDsn, NonNegativeFloat, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict

DEFAULT_SOURCES_FILE = Path(__file__).parent / "feeds" / "sources.toml"


class Settings(BaseSettings):
    # Values are hidden in errors because URLs hold passwords.
    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: MySQLDsn
    asset_directory: Path = Path("var/assets")
    sources_file: Path = DEFAULT_SOURCES_FILE
    alert_lifetime_days: PositiveInt = 90
    cache_ttl_seconds: NonNegativeFloat = 1
