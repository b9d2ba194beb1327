from pathlib import Path

from flask import Blueprint

blueprint = Blueprint("dev_card_processor", __name__, url_prefix="/dev/card-processor")


class StandInCardProcessor:
    def __init__(self, data_directory: Path) -> None:
        self._directory = data_directory / "card-payments"
