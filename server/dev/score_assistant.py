"""`python -m dev.score_assistant [FILE]`: scores the built-in matcher on a file of questions.

FILE is a CSV with the columns `text` and `expected_tool`, which is a tool's name or `none`.
"""

import argparse
import csv
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import NamedTuple

from duru.assistant.matching.intents import NO_TOOL, choose_tool
from duru.assistant.matching.mentions import find_mentions
from duru.assistant.tools.registry import TOOLS
from duru.catalog.files import DATA_DIRECTORY, read_catalog
from duru.catalog.snapshot import Catalog

QUESTIONS_PATH = Path(__file__).with_name("assistant_questions.csv")


class Question(NamedTuple):
    text: str
    expected_tool: str


def read_questions(path: Path) -> list[Question]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        rows = list(csv.DictReader(file))
    if not rows or not set(Question._fields) <= rows[0].keys():
        raise ValueError(f"{path} needs the columns text and expected_tool, and at least one row")
    questions = [Question(row["text"], row["expected_tool"]) for row in rows]
    if unknown := {question.expected_tool for question in questions} - {*TOOLS, NO_TOOL}:
        raise ValueError(f"{path} has unknown expected_tool values: {sorted(map(str, unknown))}")
    return questions


def list_misses(
    catalog: Catalog, city_ids: Sequence[str], questions: Iterable[Question]
) -> list[str]:
    misses = []
    for text, expected_tool in questions:
        tool = choose_tool(find_mentions(catalog, city_ids, text).masked_text) or NO_TOOL
        if tool != expected_tool:
            misses.append(f"expected {expected_tool}, got {tool}: {text}")
    return misses


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.score_assistant")
    parser.add_argument("file", type=Path, nargs="?", default=QUESTIONS_PATH)
    parser.add_argument(
        "--cities", nargs="+", default=["paris", "interlaken", "rome"], help="the trip's city ids"
    )
    arguments = parser.parse_args()
    try:
        questions = read_questions(arguments.file)
    except (OSError, ValueError) as error:
        parser.error(str(error))
    misses = list_misses(read_catalog(DATA_DIRECTORY), arguments.cities, questions)
    correct_count = len(questions) - len(misses)
    print(*misses, f"{correct_count} of {len(questions)} correct", sep="\n")


if __name__ == "__main__":
    main()
