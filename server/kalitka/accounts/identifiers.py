"""Normalizes phone and contract numbers as people type them."""

import phonenumbers

from kalitka.errors import AppError


class InvalidPhoneError(AppError):
    status_code = 422
    code = "invalid_phone"


class UnsupportedCountryError(AppError):
    status_code = 422
    code = "unsupported_country"


def normalize_phone(text: str, regions: list[str]) -> str:
    """Return `text` in E.164 form. A number without a country code belongs to `regions[0]`."""
    try:
        number = phonenumbers.parse(text, regions[0])
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(f"phone={text!r} is not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError(f"phone={text!r} is not a valid phone number")
    if phonenumbers.region_code_for_number(number) not in regions:
        raise UnsupportedCountryError(f"phone={text!r} is outside regions={regions}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_contract_no(text: str) -> str:
    return "".join(character for character in text.upper() if character.isalnum())
