"""Recognises column headers by alias."""

import re
from collections.abc import Sequence

from handspan.client_import.schemas import ImportField
from handspan.clients.matching import normalize_name

NAME_FIELDS = frozenset({ImportField.NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME})

# Matched against a header in lower case, with everything but letters removed.
_ALIASES = {
    ImportField.NAME: "(full|display)?name|client|customer|patient",
    ImportField.FIRST_NAME: "(first|given|fore|christian)names?|first",
    ImportField.MIDDLE_NAME: "(middle|additional)names?",
    ImportField.LAST_NAME: "(last|family|sur|second)name|last",
    ImportField.EMAIL: "(primary|home|work|personal|other)?e?mail(address|value)?",
    ImportField.PHONE: "((primary|home|work|business|other|daytime|evening)?"
    "(mobile|mob|cell|mobilephone|cellphone|phone|telephone|tel|landline)(number|no|value)?)"
    "|number",
    ImportField.DOB: "dob|dateofbirth|birthdate|birthday|born",
    ImportField.ADDRESS: "(home|postal|street)?address(line|formatted)?|apart?e?mentsuite"
    "|(home)?(street|city|town|towncity|county|state|postcode|postalcode|zip|zipcode)",
    ImportField.NOTES: "(general|medical)?notes?|memo|comments?|medicalalerts?|allergies",
    ImportField.ACCESS_NOTES: "accessnotes",
    ImportField.EMERGENCY_CONTACT: "emergency(contact)?(name|phone|number|relationship)?|nextofkin",
    ImportField.GP: "gp(name|surgery|practice)?|doctor|familydoctor",
    ImportField.PREFERENCES: "(treatment)?preferences",
}
_PATTERNS = {
    field: re.compile(f"((client|customer|patient|contact)s?)?({aliases})")
    for field, aliases in _ALIASES.items()
}
_NON_LETTERS_AND_HINTS = re.compile(r"\(.*?\)|[^a-z]")
_MAX_HEADER_LENGTH = 100


def detect_field(header: str) -> ImportField:
    # Digits are dropped to match "Phone 2", which must not turn "Tel 0117 496" into a header.
    if len(header) > _MAX_HEADER_LENGTH or re.search(r"\d{3}|@", header):
        return ImportField.IGNORE
    letters = _NON_LETTERS_AND_HINTS.sub("", normalize_name(header))
    fields = (field for field, pattern in _PATTERNS.items() if pattern.fullmatch(letters))
    return next(fields, ImportField.IGNORE)


def score_header(cells: Sequence[str]) -> int:
    """Return the number of fields recognised. Without a name, one is not enough for a header."""
    fields = set(map(detect_field, cells)) - {ImportField.IGNORE}
    return len(fields) if len(fields) > 1 or fields & NAME_FIELDS else 0
