from pathlib import Path
from unittest.mock import create_autospec

import pytest

from dev import card_processor
from dev.config import build_dev_config
from handspan.payments.processor import load_card_processor


def test_no_processor_is_loaded_without_the_setting():
    assert load_card_processor(build_dev_config(card_processor=None)) is None


def test_processor_is_built_by_the_named_factory(monkeypatch):
    processor = create_autospec(card_processor.StandInCardProcessor)(Path())
    monkeypatch.setattr(card_processor, "create_adapter", lambda: processor, raising=False)
    config = build_dev_config(card_processor="dev.card_processor:create_adapter")

    assert load_card_processor(config) is processor


def test_object_without_the_protocols_methods_is_rejected():
    with pytest.raises(TypeError, match="builtins:object does not implement CardProcessor"):
        load_card_processor(build_dev_config(card_processor="builtins:object"))
