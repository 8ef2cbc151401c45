"""The language of text that the server writes for a resident."""

from enum import StrEnum
from typing import Annotated

from fastapi import Depends, Request


class Language(StrEnum):
    ENGLISH = "en"
    RUSSIAN = "ru"


async def get_request_language(request: Request) -> Language:
    is_russian = request.headers.get("Accept-Language", "").lower().startswith("ru")
    return Language.RUSSIAN if is_russian else Language.ENGLISH


RequestLanguage = Annotated[Language, Depends(get_request_language)]
