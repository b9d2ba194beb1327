"""Phone number parsing and display."""

import re

import phonenumbers
from phonenumbers import PhoneNumberFormat

_UK_COUNTRY_CODE = 44
# libphonenumber's "valid" check rejects the reserved 07700 900xxx range, and its "possible" check
# accepts a mobile number with a digit missing, so UK lengths are checked here.
_UK_NATIONAL_NUMBER = re.compile(r"[1-9]\d{9}|1\d{8}")
_INVALID_PHONE_MESSAGE = "Enter a phone number like 07700 900123, or start with + if overseas."


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 format, or raise ValueError."""
    try:
        number = phonenumbers.parse(text, "GB")
    except phonenumbers.NumberParseException as error:
        raise ValueError(_INVALID_PHONE_MESSAGE) from error
    if number.country_code == _UK_COUNTRY_CODE:
        national_number = phonenumbers.national_significant_number(number)
        is_acceptable = _UK_NATIONAL_NUMBER.fullmatch(national_number) is not None
    else:
        is_acceptable = phonenumbers.is_possible_number(number)
    if not is_acceptable:
        raise ValueError(_INVALID_PHONE_MESSAGE)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone(e164_phone: str) -> str:
    number = phonenumbers.parse(e164_phone)
    is_uk = number.country_code == _UK_COUNTRY_CODE
    return phonenumbers.format_number(
        number, PhoneNumberFormat.NATIONAL if is_uk else PhoneNumberFormat.INTERNATIONAL
    )
