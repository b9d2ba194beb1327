from unittest.mock import Mock

from sqlalchemy import QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError


def test_exhausted_connection_pool_is_reported_as_unavailable(practice, monkeypatch):
    with monkeypatch.context() as patches:
        patches.setattr(QueuePool, "connect", Mock(side_effect=PoolTimeoutError))
        response = practice.api.get("/account")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")
