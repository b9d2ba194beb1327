"""The production entry point of the worker and the scheduler."""

import sys

from celery.signals import setup_logging

from handspan.core.tasks import create_celery
from handspan.production import create_production_app
from handspan.worker_app import create_worker_app

celery = create_celery(create_production_app(create_worker_app))


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery installs its own log handlers unless this signal has a receiver."""


# `celery worker` does the same, but its command line also loads 9 MB of an interactive shell.
if __name__ == "__main__":
    worker = celery.Worker()
    worker.start()
    sys.exit(worker.exitcode)
