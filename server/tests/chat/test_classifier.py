import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.topics.bot_accuracy import classify_phrases
from kalitka.support.bot import classifier
from kalitka.support.bot.answers import ANSWER_FUNCTIONS, SMALL_TALK_INTENTS
from kalitka.support.bot.classifier import Intent, classify_text


@pytest.mark.parametrize("set_name", ["tuning", "held_out"])
def test_at_least_90_percent_of_phrases_are_classified_correctly(set_name):
    predictions = classify_phrases(set_name)

    assert sum(prediction.is_right for prediction in predictions) / len(predictions) >= 0.9


@pytest.mark.parametrize("set_name", ["tuning", "held_out"])
def test_at_most_3_percent_of_phrases_get_a_wrong_intent(set_name):
    predictions = classify_phrases(set_name)

    assert sum(prediction.has_wrong_intent for prediction in predictions) / len(predictions) <= 0.03


@pytest.mark.parametrize("text", ["BALANCE?", "balnace", "balances", "балансом", "болансом", "задолженностью"])
def test_recognizes_typos_and_word_forms(text):
    assert classify_text(text) is Intent.BALANCE


def test_question_takes_precedence_over_a_greeting():
    assert classify_text("hi, no internet") is Intent.INTERNET_DOWN


def test_intercom_that_does_not_call_me_is_not_a_callback_request():
    assert classify_text("the intercom doesn't call me") is Intent.INTERCOM_NOT_RINGING


def test_rules_name_only_existing_concepts():
    used_concepts = {
        concept
        for definition in classifier.DEFINITIONS.values()
        for concepts in [*definition.rules, definition.unless]
        for concept in concepts
    }

    assert used_concepts == set(classifier.VOCABULARY["concepts"])


def test_no_listed_word_is_neutral():
    assert classifier.NEUTRAL_WORDS & set(classifier.STEMS_BY_WORD) == set()


def test_every_intent_has_a_reaction():
    assert {Intent.HANDOVER, *SMALL_TALK_INTENTS, *ANSWER_FUNCTIONS} == set(classifier.DEFINITIONS) == set(Intent)


@settings(deadline=None)
@given(st.text())
def test_classifies_any_text(text):
    assert classify_text(text) in [None, *Intent]
