"""Production processes on free loopback ports, with a database, Redis, S3 and SMTP of their own."""

import base64
import os
import secrets
import signal
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager, suppress
from functools import cached_property
from pathlib import Path
from types import SimpleNamespace

import boto3
import psycopg
import requests
from celery import Celery
from flask import Flask
from psycopg import sql
from sqlalchemy import NullPool

from dev.config import build_dev_config
from dev.databases import build_database_url, create_database_if_missing, drop_database
from handspan.accounts.registration import NewAccount, create_therapist
from handspan.core.clock import SystemClock
from handspan.core.database import build_database_settings, db
from tests.support.practice import PASSWORD
from tests.support.smtp import run_smtp_server, write_self_signed_certificate

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90
_POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server((HOST, 0)) as probe_socket:
        return probe_socket.getsockname()[1]


def wait_until(get_result, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of `get_result`. A connection error counts as a falsy one."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(ConnectionError, requests.ConnectionError):
            if result := get_result():
                return result
        time.sleep(_POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"no truthy result within timeout_seconds={timeout_seconds}")


def wait_until_listening(port):
    wait_until(lambda: socket.create_connection((HOST, port))).close()


def wait_until_ready(web_server):
    wait_until(lambda: requests.get(f"{web_server.url}/ready", timeout=TIMEOUT_SECONDS).ok)


class Process:
    """A child process that can be killed and started again. Its output goes to `log_path`."""

    def __init__(self, arguments, environment, log_path):
        self._arguments = arguments
        self._environment = environment
        self._log_path = log_path
        self.start()

    @property
    def pid(self):
        return self._popen.pid

    def start(self):
        with self._log_path.open("a") as log_file:
            self._popen = subprocess.Popen(
                self._arguments,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self):
        """Send SIGKILL to the process and its children."""
        if self._popen.returncode is None:
            os.killpg(self.pid, signal.SIGKILL)
            self._popen.wait()

    def read_log(self):
        return self._log_path.read_text()


class Deployment:
    """Create one with `run_deployment`. `settings` is the environment of each later process."""

    def __init__(self, directory, exit_stack):
        self._directory = directory
        self._exit_stack = exit_stack
        self._base_database_url = build_dev_config().database_url
        self._database_name = f"handspan_test_{secrets.token_hex(6)}"
        certificate_path = directory / "smtp.pem"
        write_self_signed_certificate(certificate_path)
        self.inbox = exit_stack.enter_context(run_smtp_server("starttls", certificate_path))
        self._redis_port, s3_port = find_free_port(), find_free_port()
        self.settings = {
            "DATABASE_URL": self.create_database(self._database_name),
            "REDIS_URL": f"redis://{HOST}:{self._redis_port}/0",
            "PUBLIC_URL": "https://handspan.example",
            "SECRET_KEY": secrets.token_urlsafe(32),
            "MASTER_KEY": base64.b64encode(secrets.token_bytes(32)).decode(),
            "MAIL_SENDER": "mail@handspan.example",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.inbox.port),
            "SSL_CERT_FILE": str(certificate_path),
            "S3_ENDPOINT_URL": f"http://{HOST}:{s3_port}",
            "S3_BUCKET": "handspan",
            "S3_ACCESS_KEY_ID": "test",
            "S3_SECRET_ACCESS_KEY": "test",
            "PASSWORD_HASH_ROUNDS": "4",
            "RATELIMIT_ENABLED": "false",
        }
        redis_options = ["--bind", HOST, "--port", str(self._redis_port), "--dir", str(directory)]
        self.redis = self._start_process("redis", ["redis-server", *redis_options, "--save", ""])
        self._start_module("s3", "moto.server", "--host", HOST, "--port", str(s3_port))
        self.run_command("db", "upgrade").check_returncode()
        wait_until_listening(self._redis_port)
        wait_until_listening(s3_port)
        self._create_bucket()

    def create_database(self, name):
        """Create an empty database that is dropped with the deployment, and return its URL."""
        database_url = build_database_url(self._base_database_url, name)
        create_database_if_missing(database_url)
        self._exit_stack.callback(drop_database, database_url)
        return database_url

    def run_command(self, *arguments, **settings):
        return subprocess.run(
            [sys.executable, "-m", "flask", "--app", "handspan.wsgi", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.settings | settings,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )

    def create_account(self):
        """Return the credentials of a new account, as the body of a sign-in request."""
        credentials = {"email": f"{secrets.token_hex(4)}@example.com", "password": PASSWORD}
        with self._account_app.app_context():
            create_therapist(NewAccount(display_name="Maya", **credentials))
            db.session.commit()
        return credentials

    @cached_property
    def _account_app(self):
        """Enough of the application to create an account without starting a process."""
        config = build_dev_config(
            database_url=self.settings["DATABASE_URL"], master_key=self.settings["MASTER_KEY"]
        )
        app = Flask(__name__)
        app.extensions.update(config=config, adapters=SimpleNamespace(clock=SystemClock()))
        app.config.update(
            build_database_settings(config), SQLALCHEMY_ENGINE_OPTIONS={"poolclass": NullPool}
        )
        db.init_app(app)
        return app

    def execute_sql(self, statement, parameters=None):
        """Commit `statement` in this deployment's database, and return its rows."""
        with psycopg.connect(self.settings["DATABASE_URL"]) as connection:
            return connection.execute(statement, parameters).fetchall()

    def start_web_server(self, *extra_arguments, **settings):
        """Return the process, whose `url` attribute is its address, once it is ready."""
        port = find_free_port()
        arguments = ["--config", "python:handspan.gunicorn_config", "--bind", f"{HOST}:{port}"]
        process = self._start_module(
            f"web-{port}", "gunicorn", *arguments, *extra_arguments, **settings
        )
        process.url = f"http://{HOST}:{port}"
        wait_until_ready(process)
        return process

    def start_worker(self, **settings):
        arguments = [sys.executable, "-OO", "-m", "handspan.worker"]
        return self._start_process("worker", arguments, **settings)

    def start_scheduler(self):
        return self._start_module("scheduler", "celery", "--app", "handspan.worker", "beat")

    def send_task(self, name):
        """Have a worker run a periodic task now."""
        with Celery(broker=self.settings["REDIS_URL"], set_as_current=False) as celery:
            celery.send_task(name)

    @contextmanager
    def simulate_redis_outage(self):
        self.redis.kill()
        try:
            yield
        finally:
            self.redis.start()
            wait_until_listening(self._redis_port)

    @contextmanager
    def simulate_database_outage(self):
        """End every connection to this deployment's database, and refuse new ones."""
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        name = sql.Identifier(self._database_name)
        maintenance_url = build_database_url(self._base_database_url, "postgres")
        with psycopg.connect(maintenance_url, autocommit=True) as connection:
            connection.execute(statement.format(name, False))
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [self._database_name],
            )
            try:
                yield
            finally:
                connection.execute(statement.format(name, True))

    def _start_module(self, name, module, *arguments, **settings):
        return self._start_process(name, [sys.executable, "-m", module, *arguments], **settings)

    def _start_process(self, name, arguments, **settings):
        environment = os.environ | self.settings | settings
        process = Process(arguments, environment, self._directory / f"{name}.log")
        self._exit_stack.callback(process.kill)
        return process

    def _create_bucket(self):
        client = boto3.client(
            "s3",
            endpoint_url=self.settings["S3_ENDPOINT_URL"],
            region_name="us-east-1",
            aws_access_key_id=self.settings["S3_ACCESS_KEY_ID"],
            aws_secret_access_key=self.settings["S3_SECRET_ACCESS_KEY"],
        )
        client.create_bucket(Bucket=self.settings["S3_BUCKET"])


@contextmanager
def run_deployment(directory):
    with ExitStack() as exit_stack:
        yield Deployment(directory, exit_stack)


class RemoteApi:
    """A therapist signed in to a web process. A status of 400 or more raises."""

    def __init__(self, web_server, credentials):
        self._url = web_server.url
        self._session = requests.Session()
        self.credentials = credentials
        self.token = self.send("POST", "/auth/sign-in", credentials).json()["token"]
        self._session.headers["Authorization"] = f"Bearer {self.token}"

    def send(self, method, path, body=None, **options):
        response = self._session.request(
            method, self._url + path, json=body, timeout=TIMEOUT_SECONDS, **options
        )
        response.raise_for_status()
        return response
