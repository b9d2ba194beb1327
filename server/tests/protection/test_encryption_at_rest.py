import re
import subprocess
import uuid

from dev.seed.clients import CLIENT_NAMES
from handspan.clients.models import Client
from handspan.core.encryption import Cipher, unwrap_data_key
from handspan.core.scope import Scope, set_scope
from tests.support.media import list_stored_objects

SURNAMES = [name.split()[-1] for name in CLIENT_NAMES if len(name.split()[-1]) >= 6]
CONTACT_DETAILS = ["whitfield@", "+4477009002", "BA2 4PQ", "blue door", "Widcombe"]
HEALTH_TEXT = ["apixaban", "nut oil", "Recheck", "trapezius", "Firm pressure", "Referral"]


def find_private_text(content):
    return [text for text in SURNAMES + CONTACT_DETAILS + HEALTH_TEXT if text.encode() in content]


def dump_database(database_url):
    """Return the dump with each bytea value decoded, since pg_dump writes those as hex."""
    dump = subprocess.run(["pg_dump", "--data-only", database_url], capture_output=True, check=True)
    return re.sub(rb"\\\\x([0-9a-f]+)", lambda match: bytes.fromhex(match[1].decode()), dump.stdout)


def test_database_dump_holds_no_client_details_or_health_text(config, sample_practice):
    dump = dump_database(config.database_url)

    assert b"Walcot Clinic" in dump
    assert find_private_text(dump) == []


def test_file_store_holds_no_readable_content(adapters, sample_practice):
    (stored_object,) = list_stored_objects(adapters)

    assert find_private_text(stored_object) == []


def test_format_1_ciphertext_still_decrypts(app):
    therapist_id, client_id = uuid.UUID(int=1), uuid.UUID(int=2)
    wrapped_key = bytes.fromhex(
        "019d0ba698dadcbfe6c65db8a95ee20008c9e2cb56a02170c603e77ca569a3"
        "ad630b27f74dafb82dddbbdea37daa3dfd57aaf89f0a5e2b1e2959dfd0fb"
    )
    ciphertext = bytes.fromhex(
        "014a67f6630c820c197567050a499691b135c4060ac0da6e7048680da92a21c4eef0a391"
    )

    with app.app_context():
        set_scope(Scope(therapist_id, Cipher(unwrap_data_key(wrapped_key, therapist_id))))

        assert Client.name.decrypt(client_id, ciphertext) == "Siân"
