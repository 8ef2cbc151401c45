"""Field types that the operator's requests and files share."""

import re
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, AnyUrl, Field, StringConstraints, ValidationError

from kalitka.accounts.identifiers import normalize_contract_no
from kalitka.backoffice.provisioning.locations import normalize_address_number

PRINTABLE_PATTERN = r"^[^\x00-\x1f]*$"
MONTH_NAMES = "янв|фев|мар|апр|май|июн|июл|авг|сен|окт|ноя|дек|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
SPREADSHEET_CONVERSION_PATTERN = re.compile(
    rf"""\d ([.,]\d+)? E\+ \d+                                      # 481200000001 as 4.81E+11
       | \d+ [.,] 00?                                               # 7 as 7.0
       | \d+ [.-] ({MONTH_NAMES}) | ({MONTH_NAMES}) [.-] \d+        # 12/1 as 12.янв
       | \# (.+[!?] | N/A | Н/Д)                                    # a formula's error value
    """,
    re.IGNORECASE | re.VERBOSE,
)


@cache
def load_time_zones_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() if "/" in name or name == "UTC"}


def normalize_time_zone(name: str) -> str:
    time_zone = load_time_zones_by_lowercase_name().get(name.lower())
    if time_zone is None:
        raise ValueError("expected an IANA time zone such as Europe/Moscow")
    return time_zone


def validate_contract_no(text: str) -> str:
    if not normalize_contract_no(text):
        raise ValueError("expected at least one letter or digit")
    return reject_spreadsheet_conversion(text)


def reject_spreadsheet_conversion(text: str) -> str:
    if SPREADSHEET_CONVERSION_PATTERN.fullmatch(text):
        raise ValueError("a spreadsheet has converted this value; format the column as text and export it again")
    return text


def parse_url(text: str, schemes: tuple[str, ...]) -> AnyUrl:
    # The messages never quote `text`, which may hold a password.
    try:
        url = AnyUrl(text)
    except ValidationError:
        raise ValueError(f"expected a {schemes[0]}:// URL, with reserved characters percent-encoded") from None
    if url.scheme not in schemes or not url.host:
        raise ValueError(f"expected a URL that starts with {schemes[0]}://")
    return url


def normalize_base_url(text: str) -> str:
    url = parse_url(text, ("http", "https"))
    if url.username or url.password or url.query or url.fragment:
        raise ValueError("URL must have no user name, password, query or fragment")
    return str(url).rstrip("/")


def normalize_rtsp_url(text: str) -> str:
    return str(parse_url(text, ("rtsp", "rtsps")))


Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=PRINTABLE_PATTERN)]
Identifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$")]
ContractNo = Annotated[str, Field(max_length=40, pattern=PRINTABLE_PATTERN), AfterValidator(validate_contract_no)]
AddressNumber = Annotated[
    str, Field(max_length=30), AfterValidator(reject_spreadsheet_conversion), AfterValidator(normalize_address_number)
]
TimeZone = Annotated[str, AfterValidator(normalize_time_zone)]
BaseUrl = Annotated[str, Field(max_length=500), AfterValidator(normalize_base_url)]
RtspUrl = Annotated[str, Field(max_length=500), AfterValidator(normalize_rtsp_url)]
