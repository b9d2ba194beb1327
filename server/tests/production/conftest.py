"""Tests that use `deployment` share an xdist group, so that only one worker starts it."""

import pytest

from tests.support.processes import RemoteApi, run_deployment


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.worker = deployment.start_worker()
        deployment.scheduler = deployment.start_scheduler()
        deployment.web_server = deployment.start_web_server()
        yield deployment


@pytest.fixture
def api(deployment):
    return RemoteApi(deployment.web_server, deployment.create_account())
