"""Builds an application with the production adapters, from the environment's settings."""

import gc
import logging.config
from collections.abc import Callable

from flask import Flask

from handspan.base_app import Adapters
from handspan.calendar_sync.http_provider import create_calendar_provider
from handspan.core.clock import SystemClock
from handspan.core.config import Config, load_config
from handspan.mail.smtp import SmtpMailer
from handspan.media.s3 import S3FileStorage
from handspan.operations.log_format import LOGGING_CONFIG
from handspan.payments.processor import load_card_processor


def create_production_app(create_app: Callable[[Config, Adapters], Flask]) -> Flask:
    config = load_config()
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)
    adapters = Adapters(
        clock=SystemClock(),
        mailer=SmtpMailer(config),
        file_storage=S3FileStorage(config),
        card_processor=load_card_processor(config),
        calendar_provider=create_calendar_provider(),
    )
    app = create_app(config, adapters)
    # Start-up's objects are permanent. The collection that follows freezing them resets the count
    # that spaces full collections, so that later cycles are freed promptly.
    gc.freeze()
    gc.collect()
    return app
