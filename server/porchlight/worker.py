"""The Celery worker and its schedule."""

import logging
from datetime import UTC, datetime, timedelta

from celery import Celery
from celery.signals import worker_ready

from porchlight.database import build_driver_url
from porchlight.feeds.build import build_alerts
from porchlight.feeds.settings import WorkerSettings

logger = logging.getLogger(__name__)

BUILD_TASK_NAME = "porchlight.build_alerts"
# A run that falls due while Redis is down is lost. Hourly, that costs an hour and not a day.
BUILD_INTERVAL = timedelta(hours=1)


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("porchlight", broker=str(settings.redis_url))
    app.conf.update(
        # Deployments that share a Redis server must not consume each other's tasks.
        task_default_queue=f"{build_driver_url(settings.database_url).database}.alerts",
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        beat_schedule={"build-alerts": {"task": BUILD_TASK_NAME, "schedule": BUILD_INTERVAL}},
    )

    @app.task(name=BUILD_TASK_NAME, shared=False)
    def run_build() -> None:
        for result in build_alerts(settings, datetime.now(UTC)).sources:
            if result.error:
                logger.warning("Source %s failed: %s", result.source_id, result.error)
            else:
                logger.info("Source %s: %d new items", result.source_id, result.new_item_count)

    return app


def run_worker(settings: WorkerSettings) -> None:
    """Run the worker and the scheduler until a signal stops them."""
    app = create_celery_app(settings)

    # With a build at every start, the scheduler needs no file to remember its last run.
    @worker_ready.connect
    def enqueue_first_build(**_signal_arguments: object) -> None:
        app.send_task(BUILD_TASK_NAME)

    app.worker_main(
        [
            "worker",
            "--concurrency=1",
            "--loglevel=INFO",
            "--beat",
            "--scheduler=celery.beat:Scheduler",
        ]
    )
