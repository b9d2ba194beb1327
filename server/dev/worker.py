"""The development worker's entry point."""

from dev.app import create_stand_ins
from dev.config import build_dev_config, get_data_directory
from handspan.core.tasks import create_celery
from handspan.worker_app import create_worker_app

config = build_dev_config()
celery = create_celery(create_worker_app(config, create_stand_ins(get_data_directory(config))))
