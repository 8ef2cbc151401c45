"""The English and Russian sentences that support writes."""

import tomllib
from importlib.resources import files

from kalitka.documents.formatting import format_date
from kalitka.localization import Language
from kalitka.support.orders.models import OrderStatus, ServiceOrder


class TextCatalogue:
    """The `texts.toml` of a package, in which `section.name` has one format string for each language."""

    def __init__(self, package_name: str) -> None:
        self.sections: dict[str, dict[str, dict[str, str]]] = tomllib.loads(
            (files(package_name) / "texts.toml").read_text(encoding="utf-8")
        )

    def translate_text(self, key: str, language: Language, **values: object) -> str:
        section, name = key.split(".")
        return self.sections[section][name][language].format(**values)


translate_text = TextCatalogue("kalitka.support").translate_text


def describe_order(order: ServiceOrder, language: Language) -> str:
    visit_date = order.scheduled_date if order.status is OrderStatus.SCHEDULED else None
    return translate_text(
        f"order_status.{order.status}",
        language,
        name=order.type.get_name(language),
        date=visit_date and format_date(visit_date, language),
    )
