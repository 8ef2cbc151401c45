"""Base classes and field types of all request and response bodies."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer, field_validator
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

# Far enough from `datetime.min` and `datetime.max` that no time zone conversion overflows.
MIN_YEAR = 1900
MAX_YEAR = 2999


def check_year(time: datetime) -> datetime:
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year={time.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return time


Timestamp = Annotated[AwareDatetime, AfterValidator(check_year)]
Money = Annotated[
    Decimal,
    Field(max_digits=12, decimal_places=2),
    PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str, when_used="json"),
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ApiRequest(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain U+0000, which PostgreSQL cannot store")
        return value


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
