"""Reject any change to the content of a signed note, and the removal of an addendum."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # client_id may change, because merging two clients moves their notes.
    op.execute("""
        CREATE FUNCTION reject_signed_note_change() RETURNS trigger AS $$
        DECLARE
            mutable_columns text[] := ARRAY['client_id', 'addenda_enc', 'version', 'updated_at'];
        BEGIN
            IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns
                OR length(NEW.addenda_enc) < length(OLD.addenda_enc)
            THEN
                RAISE EXCEPTION 'soap_notes row % is signed and cannot change', OLD.id
                    USING ERRCODE = 'integrity_constraint_violation';
            END IF;
            RETURN NEW;
        END
        $$ LANGUAGE plpgsql
    """)
    op.execute("""
        CREATE TRIGGER reject_signed_note_change BEFORE UPDATE ON soap_notes
        FOR EACH ROW WHEN (OLD.signed_at IS NOT NULL) EXECUTE FUNCTION reject_signed_note_change()
    """)
