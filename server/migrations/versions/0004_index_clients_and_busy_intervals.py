"""Index a client's appointments and payments within a practice, and busy blocks by interval."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_appointments_therapist_id_client_id", "appointments", ["therapist_id", "client_id"]
    )
    op.create_index("ix_payments_therapist_id_client_id", "payments", ["therapist_id", "client_id"])
    op.create_index(
        "ix_busy_blocks_interval",
        "busy_blocks",
        ["therapist_id", sa.text('tstzrange(start, "end")')],
        postgresql_using="gist",
    )
