"""The development worker's entry point."""

from dev.app import create_dev_app
from handspan.core.tasks import create_celery

celery = create_celery(create_dev_app())
