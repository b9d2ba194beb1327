"""The interface to the operator's card processor."""

from typing import Protocol

from flask import current_app


class CardProcessor(Protocol):
    pass


def get_card_processor() -> CardProcessor | None:
    processor: CardProcessor | None = current_app.extensions["adapters"].card_processor
    return processor
