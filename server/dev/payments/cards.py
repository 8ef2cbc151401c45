"""The test cards of dev/cards.json."""

import json

from dev.environment import PROJECT_DIRECTORY

TEST_CARDS: dict[str, str] = {
    name: number.replace(" ", "")
    for name, number in json.loads((PROJECT_DIRECTORY / "dev" / "cards.json").read_text()).items()
}
THREE_D_SECURE_CODE = TEST_CARDS.pop("threeDSecureCode")
CARD_NAMES_BY_NUMBER = {number: name for name, number in TEST_CARDS.items()}
