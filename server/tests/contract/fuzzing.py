"""Hypothesis settings and strategies. `FUZZ_FACTOR=50 pytest tests/contract` runs 50 times the examples, at random."""

import os
import re
import tracemalloc
from contextlib import contextmanager

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

FUZZ_FACTOR = int(os.environ.get("FUZZ_FACTOR", "1"))
MAX_EXAMPLE_MEMORY_BYTES = 4 * 1024**2
MAX_EDIT_COUNT = 4
MAX_RANDOM_LENGTH = 20
LONG_RUN_LENGTH = 5000
TOKEN_PATTERN = re.compile(r"\w+|\W")

replacement_texts = st.one_of(
    st.sampled_from(["", "\x00", "\r", "\n", "-1", "0", "²", "NaN", "1e999", *"\"'<>[]{}#=,;:@%\\/ "]),
    st.sampled_from([*"9 [a", "ab,"]).map(lambda text: text * (LONG_RUN_LENGTH // len(text))),
    st.text(max_size=MAX_RANDOM_LENGTH),
)


def build_fuzz_settings(example_count):
    """Set no deadline, which a busy machine would miss: pytest's `timeout` ends a test that hangs."""
    return settings(
        max_examples=example_count * FUZZ_FACTOR,
        derandomize=FUZZ_FACTOR == 1,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )


@contextmanager
def limit_memory(max_bytes=MAX_EXAMPLE_MEMORY_BYTES):
    """Fail if the Python objects that the block allocates exceed `max_bytes` at any time."""
    tracemalloc.start()
    try:
        yield
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()
    assert peak_bytes <= max_bytes, f"peak_bytes={peak_bytes} exceeds max_bytes={max_bytes}"


def mutate_text(text):
    """Return a strategy for `text` with a few of its words and separators replaced."""
    tokens = TOKEN_PATTERN.findall(text)
    edits = st.dictionaries(st.sampled_from(range(len(tokens))), replacement_texts, max_size=MAX_EDIT_COUNT)
    return edits.map(lambda replacements: "".join(replacements.get(index, token) for index, token in enumerate(tokens)))
