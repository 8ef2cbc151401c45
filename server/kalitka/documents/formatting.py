"""Money and dates as the app shows them, for documents, mail and other text that the server writes."""

from datetime import date, datetime
from decimal import Decimal

from kalitka.localization import Language

NO_BREAK_SPACE = "\u00a0"
RUSSIAN_SEPARATORS = str.maketrans({",": NO_BREAK_SPACE, ".": ","})
# English, Russian nominative and Russian genitive.
MONTH_NAMES = (
    ("January", "январь", "января"),
    ("February", "февраль", "февраля"),
    ("March", "март", "марта"),
    ("April", "апрель", "апреля"),
    ("May", "май", "мая"),
    ("June", "июнь", "июня"),
    ("July", "июль", "июля"),
    ("August", "август", "августа"),
    ("September", "сентябрь", "сентября"),
    ("October", "октябрь", "октября"),
    ("November", "ноябрь", "ноября"),
    ("December", "декабрь", "декабря"),
)


def format_money(amount: Decimal, language: Language) -> str:
    """Return "1,200.00 ₽" or "1 200,00 ₽"."""
    digits = f"{abs(amount):,.2f}"
    if language is Language.RUSSIAN:
        digits = digits.translate(RUSSIAN_SEPARATORS)
    return f"{'−' if amount < 0 else ''}{digits}{NO_BREAK_SPACE}₽"


def format_month(month: date, language: Language) -> str:
    """Return "January 2027" or "январь 2027"."""
    english, nominative, _ = MONTH_NAMES[month.month - 1]
    return f"{nominative if language is Language.RUSSIAN else english} {month.year}"


def format_date(day: date, language: Language) -> str:
    """Return "9 January 2027" or "9 января 2027"."""
    english, _, genitive = MONTH_NAMES[day.month - 1]
    return f"{day.day} {genitive if language is Language.RUSSIAN else english} {day.year}"


def format_date_time(local_time: datetime, language: Language) -> str:
    return f"{format_date(local_time, language)}, {local_time:%H:%M}"
