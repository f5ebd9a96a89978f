"""Chooses the tool whose rules in `rules.yaml` score highest."""

import re
from functools import cache
from pathlib import Path

import yaml

RULES_PATH = Path(__file__).with_name("rules.yaml")
# Its rules describe what no tool answers.
NO_TOOL = "none"
MIN_SCORE = 2

Rules = list[tuple[float, re.Pattern[str]]]


def choose_tool(masked_text: str) -> str | None:
    """`masked_text` is that of `find_mentions`. On a tie, the earlier tool in the file wins."""
    scores = {
        name: sum(weight for weight, pattern in rules if pattern.search(masked_text))
        for name, rules in _load_rules().items()
    }
    name = max(scores, key=scores.__getitem__)
    return name if name != NO_TOOL and scores[name] >= MIN_SCORE else None


@cache
def _load_rules() -> dict[str, Rules]:
    document = yaml.safe_load(RULES_PATH.read_text(encoding="utf-8"))

    def compile_rule(alternatives: list[str]) -> re.Pattern[str]:
        pattern = "|".join(alternatives)
        for name, term in document["terms"].items():
            pattern = pattern.replace(f"<{name}>", f"(?:{term})")
        # `\b` is ASCII, so that an English word may be followed by a Korean particle.
        return re.compile(pattern, re.ASCII)

    return {
        name: [(weight, compile_rule(alternatives)) for weight, *alternatives in rules]
        for name, rules in document["tools"].items()
    }
