"""Celery set-up.

Pending work is a database row, written in the transaction that causes it, and a periodic task
finds it. A request therefore never depends on Redis, and a lost task message loses no work.
"""

import logging
import threading
from collections.abc import Callable
from datetime import timedelta

from celery import Celery
from flask import Flask

logger = logging.getLogger(__name__)

_periodic_tasks: dict[Callable[[], None], timedelta] = {}


def run_periodically(interval: timedelta) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Schedule the decorated function. It must be safe to run twice at the same time."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        _periodic_tasks[function] = interval
        return function

    return register_task


def create_celery(app: Flask) -> Celery:
    celery: Celery = Celery(app.name, broker=app.extensions["config"].redis_url)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": 5, "socket_keepalive": True},
        # This scheduler keeps no state on disk.
        beat_scheduler="celery.beat:Scheduler",
        # Each task occupies at most one thread, so a slow task never delays another. The spare
        # thread discards the messages of tasks that are still running.
        worker_pool="threads",
        worker_concurrency=len(_periodic_tasks) + 1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    for function, interval in _periodic_tasks.items():
        name = f"{function.__module__}.{function.__name__}"
        task = celery.task(name=name, shared=False)(build_task_runner(app, function))
        # Expiry keeps a backlog from being run after a time in which no worker was running.
        celery.add_periodic_task(
            interval.total_seconds(), task.s(), name=name, expires=interval.total_seconds()
        )
    return celery


def build_task_runner(app: Flask, function: Callable[[], None]) -> Callable[[], None]:
    """Run `function` in an application context, unless this process is already running it."""
    lock = threading.Lock()

    def run_task() -> None:
        if not lock.acquire(blocking=False):
            return
        try:
            with app.app_context():
                function()
        except Exception:
            logger.exception("task %s failed", function.__name__)
        finally:
            lock.release()

    return run_task
