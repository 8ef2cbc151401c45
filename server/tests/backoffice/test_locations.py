from uuid import uuid4

import pytest

from kalitka.backoffice.provisioning.locations import FlatLocation, normalize_address_number, parse_flat_list

CITY_ID = uuid4()


def build_key(street="ул. Королёва", building="7 корп. 2", flat="12А"):
    return FlatLocation(CITY_ID, street, normalize_address_number(building), normalize_address_number(flat)).key


@pytest.mark.parametrize(
    "spelling",
    [
        {"street": "КОРОЛЕВА улица"},
        {"street": "Королева"},
        {"building": "д. 7к2"},
        {"flat": "12A"},
        {"flat": "кв. 012-а"},
    ],
)
def test_spellings_of_one_flat_have_same_key(spelling):
    assert build_key(**spelling) == build_key()


@pytest.mark.parametrize("other", [{"street": "пер. Королёва"}, {"building": "72"}, {"flat": "12"}, {"flat": "1/2А"}])
def test_other_flat_has_other_key(other):
    assert build_key(**other) != build_key()


def test_flat_list_expands_ranges_and_dial_numbers():
    assert parse_flat_list("1–2; 12 а = 112,") == [("1", "1"), ("2", "2"), ("12А", "112")]


@pytest.mark.parametrize("text", ["янв.36", "Jan-36", "01.янв", "36-1", "1 2", "1-99999"])
def test_flat_list_rejects_malformed_range(text):
    with pytest.raises(ValueError, match="flat"):
        parse_flat_list(text)
