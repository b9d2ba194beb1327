import os
import re
import subprocess
import sys

import pytest

from handspan.core.config import load_config
from tests.support.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS


@pytest.mark.parametrize(
    "command",
    [
        "gunicorn --config python:handspan.gunicorn_config --bind 127.0.0.1:0",
        "handspan.worker",
        "celery --app handspan.worker worker",
        "celery --app handspan.worker beat",
        "flask --app handspan.wsgi db upgrade",
    ],
)
def test_entry_point_exits_and_names_the_missing_settings(command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env={name: value for name, value in os.environ.items() if name.startswith("PYTHON")},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert {"DATABASE_URL", "MASTER_KEY"} <= set(re.findall(r"(\w+): not set", result.stderr))


def test_invalid_setting_is_named_without_its_value(monkeypatch, capsys):
    monkeypatch.setenv("MASTER_KEY", "c2VjcmV0")

    with pytest.raises(SystemExit):
        load_config()

    message = capsys.readouterr().err
    assert re.search(r"MASTER_KEY: .*32 bytes", message)
    assert "c2VjcmV0" not in message
