"""Prints the public API's OpenAPI document. Opens no database connection."""

import json

from pydantic import MySQLDsn

from dev.database import DEFAULT_DATABASE_URL
from porchlight.api import create_api
from porchlight.settings import Settings

if __name__ == "__main__":
    api = create_api(Settings(database_url=MySQLDsn(DEFAULT_DATABASE_URL)))
    print(json.dumps(api.openapi(), indent=2))
