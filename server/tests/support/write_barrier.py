"""Suspends a deployment's transactions at a chosen write, so that a fault has an exact position."""

from contextlib import contextmanager

import psycopg

from tests.support.processes import wait_until

_LOCK_KEY = 1
_SELECT_WAITING_PIDS = f"""
    SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE locktype = 'advisory' AND objid = {_LOCK_KEY} AND NOT granted
    AND datname = current_database()
"""


class WriteBarrier:
    def __init__(self, connection):
        self._connection = connection
        self._table_names = []

    def add_trigger(self, event, table_name, *, at_commit=False, condition="true"):
        """Suspend `event` on `table_name`: in its statement or, with `at_commit`, in COMMIT."""
        self._connection.execute(
            f"CREATE CONSTRAINT TRIGGER wait_at_barrier AFTER {event} ON {table_name}"
            f" INITIALLY {'DEFERRED' if at_commit else 'IMMEDIATE'}"
            f" FOR EACH ROW WHEN ({condition}) EXECUTE FUNCTION wait_at_barrier()"
        )
        self._table_names.append(table_name)

    def drop_triggers(self):
        # One table a statement, because locking several could deadlock with the worker's queries.
        for table_name in self._table_names:
            self._connection.execute(f"DROP TRIGGER wait_at_barrier ON {table_name}")

    def wait_for_transactions(self, expected_count):
        wait_until(
            lambda: self._connection.execute(_SELECT_WAITING_PIDS).rowcount == expected_count
        )

    def terminate_transactions(self):
        self._connection.execute(
            f"SELECT pg_terminate_backend(pid, 5000) FROM ({_SELECT_WAITING_PIDS}) AS waiting"
        )


@contextmanager
def open_write_barrier(database_url):
    """On exit, the suspended transactions resume, and have ended before the next statement."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "CREATE OR REPLACE FUNCTION wait_at_barrier() RETURNS trigger LANGUAGE plpgsql AS"
            f" 'BEGIN PERFORM pg_advisory_xact_lock_shared({_LOCK_KEY}); RETURN NULL; END'"
        )
        connection.execute("SELECT pg_advisory_lock(%s)", [_LOCK_KEY])
        barrier = WriteBarrier(connection)
        try:
            yield barrier
        finally:
            connection.execute("SELECT pg_advisory_unlock(%s)", [_LOCK_KEY])
            connection.execute("SELECT pg_advisory_xact_lock(%s)", [_LOCK_KEY])
            barrier.drop_triggers()
