"""Celery set-up.

Pending work is a database row, written in the transaction that causes it, and a periodic task
finds it. A request therefore never depends on Redis, and a lost task message loses no work.
"""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery, Task
from flask import Flask

_periodic_tasks: dict[Callable[[], None], timedelta] = {}


def run_periodically(interval: timedelta) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Schedule the decorated function. It must be safe to run twice at the same time."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        _periodic_tasks[function] = interval
        return function

    return register_task


def create_celery(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(
        app.name, broker=app.extensions["config"].redis_url, task_cls=AppContextTask
    )
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
    )
    for function, interval in _periodic_tasks.items():
        name = f"{function.__module__}.{function.__name__}"
        # Expiry keeps a backlog from building up while no worker is running.
        celery.add_periodic_task(
            interval.total_seconds(),
            celery.task(name=name)(function).s(),
            name=name,
            expires=interval.total_seconds(),
        )
    return celery
