from datetime import UTC, datetime, timedelta

import pytest
import redis

from dev.defaults import get_redis_url
from dev.processes import start_module, wait_until
from porchlight.feeds.settings import WorkerSettings
from porchlight.worker import create_celery_app
from tests.feeds.support import build_entry
from tests.support import get_alerts


@pytest.fixture
def celery_app(command_environment, monkeypatch):
    monkeypatch.setenv("REDIS_URL", get_redis_url())
    app = create_celery_app(WorkerSettings())
    with redis.Redis.from_url(get_redis_url()) as client:
        try:
            client.ping()
        except redis.ConnectionError as error:
            pytest.fail(f"{error} Start Redis, or set REDIS_URL.", pytrace=False)
        yield app
        # The queue is named after this run's temporary database.
        for key in client.scan_iter(f"*{app.conf.task_default_queue}*"):
            client.delete(key)


@pytest.mark.usefixtures("celery_app")
def test_worker_carries_a_feed_item_through_redis_to_the_api(feed_server, api):
    feed_server.set_entries(build_entry(pubDate=datetime.now(UTC).isoformat()))

    with start_module("porchlight", "worker"):
        wait_until(lambda: get_alerts(api), "the worker has published the item")

    assert [alert["title"] for alert in get_alerts(api)] == ["Scam alert: fake parcel texts"]


def test_build_task_is_scheduled_hourly(celery_app):
    [entry] = celery_app.conf.beat_schedule.values()

    assert entry["task"] in celery_app.tasks
    assert entry["schedule"] == timedelta(hours=1)
