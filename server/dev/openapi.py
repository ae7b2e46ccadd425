"""Prints the public API's OpenAPI document. Opens no database connection."""

import json

from pydantic import MySQLDsn

from dev.defaults import get_database_url
from porchlight.api import create_api
from porchlight.settings import Settings

if __name__ == "__main__":
    api = create_api(Settings(database_url=MySQLDsn(get_database_url())))
    print(json.dumps(api.openapi(), indent=2))
