"""Development entry point.

`python -m dev` prepares the database and serves the API and the console.
`python -m dev COMMAND` runs a `python -m porchlight` command with the development defaults.
"""

import os
import sys

from dev.defaults import get_database_url, get_redis_url
from dev.server import run_development_server
from porchlight import cli

if __name__ == "__main__":
    os.environ.update(DATABASE_URL=get_database_url(), REDIS_URL=get_redis_url())
    if sys.argv[1:]:
        cli.main()
    else:
        with cli.exit_on_operator_error():
            run_development_server()
