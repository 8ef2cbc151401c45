"""Identifies a flat across the spellings that billing exports and installers use."""

import re
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from kalitka.backoffice.lookups import normalize_name

MAX_FLATS_PER_LIST = 2000
CACHE_SIZE = 10_000

LATIN_TO_CYRILLIC_HOMOGLYPHS = str.maketrans("abcehkmoptx", "авсенкмортх")
WORD_PATTERN = re.compile(r"\d+|[^\W\d_]+")
WORD_ABBREVIATIONS = {"улица": "", "ул": "", "корпус": "к", "корп": "к", "строение": "с", "стр": "с"}
NUMBER_PREFIX_PATTERN = re.compile(r"^(?:дом|д|квартира|кв|№)\.? ?(?=\d)", re.IGNORECASE)
LETTER_SUFFIX_PATTERN = re.compile(r"(\d+)[ -]?([^\W\d_])")
FLAT_RANGE_PATTERN = re.compile(r"([0-9]{1,5}) ?[-–—] ?([0-9]{1,5})")
SINGLE_FLAT_PATTERN = re.compile(r"([0-9]{1,5}(?:[ -]?[^\W\d_]|/[0-9]{1,3})?)(?: ?= ?([0-9A-Za-z#*]{1,20}))?")


class FlatLocation(NamedTuple):
    city_id: UUID
    street: str
    building: str
    # Empty for a house.
    flat: str

    @property
    def key(self) -> str:
        return "/".join([self.city_id.hex, *map(build_match_key, (self.street, self.building, self.flat))])


@lru_cache(CACHE_SIZE)
def build_match_key(text: str) -> str:
    """Drop case, punctuation, leading zeros and the word "улица", and unify look-alike letters."""
    words = (WORD_ABBREVIATIONS.get(word, word) for word in WORD_PATTERN.findall(normalize_name(text)))
    return "-".join(word.lstrip("0") or "0" for word in words if word).translate(LATIN_TO_CYRILLIC_HOMOGLYPHS)


@lru_cache(CACHE_SIZE)
def normalize_address_number(text: str) -> str:
    """Normalize a building or flat number, such as `кв. 12 а` to `12А`."""
    number = NUMBER_PREFIX_PATTERN.sub("", text)
    match = LETTER_SUFFIX_PATTERN.fullmatch(number)
    return f"{match[1]}{match[2].upper()}" if match else number


def parse_flat_list(text: str) -> list[tuple[str, str]]:
    """Expand a list such as `1-36, 12А=112` into pairs of a flat and its dial number."""
    pairs: list[tuple[str, str]] = []
    for item in filter(None, map(str.strip, re.split("[,;]", text))):
        if (bounds := FLAT_RANGE_PATTERN.fullmatch(item)) and int(bounds[1]) <= int(bounds[2]):
            pairs += [(str(number), str(number)) for number in range(int(bounds[1]), int(bounds[2]) + 1)]
        elif match := SINGLE_FLAT_PATTERN.fullmatch(item):
            flat = normalize_address_number(match[1])
            pairs.append((flat, match[2] or flat))
        else:
            raise ValueError("expected flats, ranges and FLAT=DIAL_NUMBER pairs, such as 1-36, 40, 12А=112")
        if len(pairs) > MAX_FLATS_PER_LIST:
            raise ValueError(f"list exceeds max_flat_count={MAX_FLATS_PER_LIST}")
    return pairs
