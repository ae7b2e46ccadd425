"""Service addresses for development, tests and benchmarks."""

import os


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "mysql+pymysql://root@127.0.0.1:3306/porchlight"


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0"
