from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from handspan.core.database import db
from tests.support.processes import wait_until

_BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


def run_during_write(app, write, action):
    """Return the result of `action`, committing `write` only once `action` waits for its lock."""
    with ThreadPoolExecutor() as executor, app.app_context():
        write()
        future = executor.submit(action)
        wait_until(lambda: db.session.scalar(_BLOCKED_COUNT_QUERY))
        db.session.commit()
    return future.result()
