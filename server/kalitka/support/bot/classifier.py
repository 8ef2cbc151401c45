"""Finds the intent of an English or Russian message, by the rules in `intents.toml` and `concepts.toml`."""

import re
import tomllib
from enum import StrEnum
from functools import lru_cache
from importlib.resources import files
from typing import Annotated, Any

import snowballstemmer
from pydantic import BaseModel, BeforeValidator
from rapidfuzz import process
from rapidfuzz.distance import OSA

WORD_PATTERN = re.compile(r"[a-zа-я]+")
# Bounds the time for which one message holds the event loop.
MAX_WORD_COUNT = 80
MIN_LENGTH_FOR_ONE_TYPO = 5
MIN_LENGTH_FOR_TWO_TYPOS = 9

english_stemmer = snowballstemmer.stemmer("english")
russian_stemmer = snowballstemmer.stemmer("russian")


class Intent(StrEnum):
    HANDOVER = "handover"
    BALANCE = "balance"
    UNPAID_BILLS = "unpaid_bills"
    LAST_PAYMENT = "last_payment"
    MAKE_PAYMENT = "make_payment"
    SERVICES = "services"
    INTERNET_DOWN = "internet_down"
    INTERNET_SCHEDULE = "internet_schedule"
    WIFI = "wifi"
    INTERCOM_NOT_RINGING = "intercom_not_ringing"
    OPEN_DOOR = "open_door"
    ARCHIVE = "archive"
    HOUSEHOLD = "household"
    ORDER_STATUS = "order_status"
    NEW_ORDER = "new_order"
    GREETING = "greeting"
    THANKS = "thanks"


class IntentDefinition(BaseModel):
    rules: list[Annotated[set[str], BeforeValidator(lambda rule: rule.split())]]
    unless: set[str] = set()
    max_word_count: int | None = None

    def score_message(self, concepts: set[str], word_count: int) -> int:
        """Return the size of the largest rule that `concepts` satisfy, or 0."""
        if concepts & self.unless or (self.max_word_count and word_count > self.max_word_count):
            return 0
        return max((len(rule) for rule in self.rules if rule <= concepts), default=0)


def load_data_file(file_name: str) -> dict[str, Any]:
    return tomllib.loads((files("kalitka.support.bot") / file_name).read_text(encoding="utf-8"))


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(re.sub("['’`]", "", text.lower().replace("ё", "е")))


def stem_word(word: str) -> str:
    return str((english_stemmer if word.isascii() else russian_stemmer).stemWord(word))


def index_phrases(phrases_by_concept: dict[str, str]) -> dict[tuple[str, ...], set[str]]:
    """Map the stems of each phrase to the concepts that list it."""
    concepts_by_phrase: dict[tuple[str, ...], set[str]] = {}
    for concept, phrases in phrases_by_concept.items():
        for phrase in phrases.split(","):
            concepts_by_phrase.setdefault(tuple(map(stem_word, split_words(phrase))), set()).add(concept)
    return concepts_by_phrase


DEFINITIONS = {Intent(name): IntentDefinition(**fields) for name, fields in load_data_file("intents.toml").items()}
VOCABULARY = load_data_file("concepts.toml")
NEUTRAL_WORDS = set(split_words(VOCABULARY["neutral_words"]))
CONCEPTS_BY_PHRASE = index_phrases(VOCABULARY["concepts"])
MAX_PHRASE_LENGTH = max(map(len, CONCEPTS_BY_PHRASE))
STEMS_BY_WORD = {word: stem_word(word) for phrases in VOCABULARY["concepts"].values() for word in split_words(phrases)}
KNOWN_STEMS = set(STEMS_BY_WORD.values())
# A stem is listed as a spelling of itself, so that a typo is also recognized in an unlisted word form.
STEMS_BY_SPELLING = {stem: stem for stem in sorted(KNOWN_STEMS)} | STEMS_BY_WORD


def correct_typo(word: str) -> str | None:
    """Return the stem of the closest known spelling. A short word may only have two letters swapped."""
    candidates = [spelling for spelling in STEMS_BY_SPELLING if spelling[0] == word[0]]
    if len(word) < MIN_LENGTH_FOR_ONE_TYPO:
        candidates = [spelling for spelling in candidates if sorted(spelling) == sorted(word)]
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
    match = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
    return STEMS_BY_SPELLING[match[0]] if match else None


@lru_cache(maxsize=10_000)
def normalize_word(word: str) -> str:
    if word in NEUTRAL_WORDS:
        return "_"
    stem = stem_word(word)
    if stem in KNOWN_STEMS:
        return stem
    return correct_typo(word) or correct_typo(stem) or stem


def find_concepts(stems: tuple[str, ...]) -> set[str]:
    """Match the longest phrase at each position. Its words count for no other concept."""
    concepts: set[str] = set()
    index = 0
    while index < len(stems):
        candidates = [stems[index : index + length] for length in range(MAX_PHRASE_LENGTH, 0, -1)]
        phrase = next((candidate for candidate in candidates if candidate in CONCEPTS_BY_PHRASE), candidates[-1])
        concepts |= CONCEPTS_BY_PHRASE.get(phrase, set())
        index += len(phrase)
    return concepts


def classify_text(text: str) -> Intent | None:
    """Return the intent with the largest matching rule. A tie goes to the earlier intent in `intents.toml`."""
    words = split_words(text)[:MAX_WORD_COUNT]
    concepts = find_concepts(tuple(map(normalize_word, words)))
    scores = {intent: definition.score_message(concepts, len(words)) for intent, definition in DEFINITIONS.items()}
    best_intent = max(scores, key=lambda intent: scores[intent])
    return best_intent if scores[best_intent] else None
