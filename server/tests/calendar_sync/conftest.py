from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.calendars import RequestGate, run_calendar_server


@pytest.fixture
def server(tmp_path):
    with run_calendar_server(tmp_path / "radicale") as calendar_server:
        yield calendar_server


@pytest.fixture
def other_server(tmp_path):
    with run_calendar_server(tmp_path / "other-radicale") as calendar_server:
        yield calendar_server


@pytest.fixture
def executor(app):
    with ThreadPoolExecutor() as thread_pool:
        yield thread_pool


@pytest.fixture
def gate(executor):
    request_gate = RequestGate()
    yield request_gate
    request_gate.release()
