from decimal import Decimal

import pytest

from kalitka.backoffice.imports.fields import MoneyCell
from kalitka.backoffice.imports.job import MAX_ERROR_COUNT, ImportJob, InvalidFileError
from kalitka.backoffice.imports.table import TableRow, read_table
from kalitka.backoffice.imports.text import decode_text

EXPECTED_VALUES = [("Анна", Decimal("12.50"))]


class DebtRow(TableRow):
    column_titles = {"full_name": ["ФИО"], "amount": ["Сумма"]}
    secret_columns = frozenset({"pin"})

    full_name: str
    amount: MoneyCell
    pin: int = 0


def read_values(text, **options):
    job = ImportJob(text)
    rows = list(read_table(job, DebtRow, **options))
    job.raise_errors()
    return [(row.full_name, row.amount) for row in rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1251"])
def test_decodes_unicode_and_windows_1251(encoding):
    assert decode_text("flat;name\r\n12А;Anna".encode(encoding)) == "flat;name\r\n12А;Anna"


def test_composes_decomposed_letters():
    assert decode_text("и\u0306".encode()) == "й"


def test_decodes_named_encoding():
    assert decode_text("Анна;12".encode("koi8_r"), "koi8-r") == "Анна;12"


@pytest.mark.parametrize(
    "text",
    [
        "full_name,amount\nАнна,12.50",
        "Full Name;AMOUNT\r\nАнна;12,50\r\n",
        "ФИО;Сумма\nАнна;12,50\nИтого:;12,50\n",
        "Сумма\tФИО\r12.5\tАнна\r",
        "Долги, январь;;\n;;\nФИО;Сумма;\n\n Анна ;12,50;\n;;\n",
        'sep=,\nfull_name, amount\n# exported today\n"Анна", "12,50"\nfull_name, amount\n',
    ],
)
def test_reads_table_as_spreadsheets_save_it(text):
    assert read_values(text) == EXPECTED_VALUES


@pytest.mark.parametrize("delimiter", [";", "|"])
def test_reads_file_without_header_row(delimiter):
    text = "#FILESUM 12.50\n#NOTE a;b\nАнна;Town,Street,1,2;12.50;;extra\n".replace(";", delimiter)

    assert read_values(text, fields=["full_name", None, "amount"]) == EXPECTED_VALUES


def test_error_names_row_column_and_value():
    with pytest.raises(InvalidFileError, match="row 4, column amount, value 'many': expected a number"):
        read_values("Debts\nfull_name,amount\n\nАнна,many")


def test_error_omits_secret_value():
    with pytest.raises(InvalidFileError, match="row 2, column pin: "):
        read_values("full_name,amount,pin\nАнна,1,secret")


def test_rejects_file_without_required_column():
    with pytest.raises(InvalidFileError, match="required columns: amount"):
        read_values("full_name,total\nАнна,1")


def test_rejects_duplicate_column():
    with pytest.raises(InvalidFileError, match="column amount more than once"):
        read_values("full_name,amount,Сумма\nАнна,1,2")


def test_rejects_unquoted_delimiter_in_value():
    with pytest.raises(InvalidFileError, match="row 2: has more cells than the header"):
        read_values("full_name,amount\nАнна,12,50")


def test_rejects_unclosed_quote_that_hides_rows():
    with pytest.raises(InvalidFileError, match="row 2: an unclosed quote"):
        read_values('full_name,amount,note\nАнна,1,"late\nОлег,2,\n')


def test_stops_at_error_limit():
    with pytest.raises(InvalidFileError, match=f"error_count={MAX_ERROR_COUNT}$"):
        read_values("full_name,amount\n" + "Анна,many\n" * 1000)


def test_warns_about_unknown_column():
    job = ImportJob("full_name,amount,tariff\nАнна,1,Home")

    list(read_table(job, DebtRow))

    assert job.warnings == ["column 'tariff' is unknown and was ignored"]
