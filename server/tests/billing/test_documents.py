from datetime import date
from decimal import Decimal

import pytest

from kalitka.documents.formatting import format_date, format_money
from kalitka.documents.pdf import Document, DocumentRow, DocumentSection, build_pdf
from kalitka.localization import Language


@pytest.mark.parametrize(
    ("amount", "language", "expected"),
    [
        ("1200", Language.ENGLISH, "1,200.00 ₽"),
        ("-1234567.5", Language.RUSSIAN, "−1 234 567,50 ₽"),
        ("-0.00", Language.ENGLISH, "0.00 ₽"),
    ],
)
def test_money_is_formatted_as_in_the_app(amount, language, expected):
    assert format_money(Decimal(amount), language) == expected.replace(" ", "\u00a0")


def test_russian_date_has_the_month_in_the_genitive():
    assert format_date(date(2027, 5, 9), Language.RUSSIAN) == "9 мая 2027"


def test_font_has_every_glyph_of_a_russian_document(caplog):
    row = DocumentRow("Платёж № 184", "−1\u00a0200,00\u00a0₽", "9 мая · MIR •••• 0004")

    build_pdf(Document("Выписка", "Договор", [DocumentSection([row])]))

    assert "missing" not in caplog.text


def test_long_section_continues_on_another_page():
    content = build_pdf(Document("Title", "Subtitle", [DocumentSection([DocumentRow("Label", "Value")] * 25)]))

    assert b"/Count 2" in content
