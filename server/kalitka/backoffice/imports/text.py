"""Turns the bytes of an imported file into text."""

import unicodedata
from pathlib import Path

from charset_normalizer import from_bytes

from kalitka.backoffice.imports.job import InvalidFileError

DEFAULT_ENCODINGS = ["utf_8", "utf_16", "cp1251"]
MAX_FILE_BYTES = 200 * 1024**2


def decode_text(content: bytes, encoding: str | None = None) -> str:
    """Decode `content` as `encoding`, or else as one of `DEFAULT_ENCODINGS`, without its byte order mark."""
    encodings = [encoding] if encoding else DEFAULT_ENCODINGS
    # The default threshold rejects valid text that is mostly digits and separators.
    matches = from_bytes(content, cp_isolation=encodings, threshold=1.0)
    # Not `best()`: it ranks Windows-1251 above valid UTF-8 that has only a few Cyrillic letters.
    match = max(matches, key=lambda match: match.encoding == "utf_8", default=None)
    if match is None:
        raise InvalidFileError(f"file is not text in any of encodings={encodings}; save a spreadsheet as CSV first")
    return unicodedata.normalize("NFC", str(match))


def read_text_file(path: Path, encoding: str | None = None) -> str:
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidFileError(f"file={path} exceeds max_bytes={MAX_FILE_BYTES}")
    return decode_text(path.read_bytes(), encoding)
