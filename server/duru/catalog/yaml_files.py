"""Parses YAML into records that remember the file and line they came from."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Generic, TypeVar

import yaml
from pydantic import BaseModel, ValidationError

RecordType = TypeVar("RecordType", bound=BaseModel)
FieldPath = Sequence[str | int]


class CatalogError(Exception):
    """Each of `problems` reads `<file>:<line>: <field>: <cause>`."""

    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


@dataclass(frozen=True)
class Source:
    path: Path
    node: yaml.Node

    def get_child(self, field_path: FieldPath) -> "Source":
        return Source(self.path, _find_node(self.node, field_path))

    def describe_problem(self, field_path: FieldPath, cause: str) -> str:
        line_number = _find_node(self.node, field_path).start_mark.line + 1
        return f"{self.path}:{line_number}: {'.'.join(map(str, field_path))}: {cause}"


@dataclass(frozen=True)
class Sourced(Generic[RecordType]):
    record: RecordType
    source: Source


class RecordReader:
    """Collects every problem instead of stopping at the first."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.problems: list[str] = []

    def read_records(self, pattern: str, model: type[RecordType]) -> list[Sourced[RecordType]]:
        """Read the files that match `pattern`. Each holds one record or a list of them."""
        records = []
        for path in sorted(self.directory.glob(pattern)):
            for source, value in self._parse_file(path):
                self.problems += _check_duplicate_keys(source, source.node)
                try:
                    records.append(Sourced(model.model_validate(value), source))
                except ValidationError as error:
                    self.problems += [
                        source.describe_problem(detail["loc"], detail["msg"])
                        for detail in error.errors()
                    ]
        return records

    def _parse_file(self, path: Path) -> list[tuple[Source, object]]:
        relative_path = path.relative_to(self.directory)
        # The base loader leaves every scalar a string for Pydantic to convert. The safe loader
        # would read Norway's code, NO, as false.
        loader = yaml.CBaseLoader(path.read_bytes())
        try:
            root = loader.get_single_node()
            if root is None:
                return []
            nodes = root.value if isinstance(root, yaml.SequenceNode) else [root]
            return [
                (Source(relative_path, node), loader.construct_document(node)) for node in nodes
            ]
        except yaml.MarkedYAMLError as error:
            line_number = error.problem_mark.line + 1 if error.problem_mark else 1
            self.problems.append(f"{relative_path}:{line_number}: {error.problem}")
        except yaml.YAMLError as error:
            self.problems.append(f"{relative_path}:1: not UTF-8 text: {error}")
        return []


def _check_duplicate_keys(source: Source, node: yaml.Node) -> Iterator[str]:
    """PyYAML keeps the last of two equal keys without an error."""
    if isinstance(node, yaml.SequenceNode):
        for child in node.value:
            yield from _check_duplicate_keys(source, child)
    elif isinstance(node, yaml.MappingNode):
        seen_keys = set()
        for key, child in node.value:
            if key.value in seen_keys:
                yield Source(source.path, key).describe_problem([key.value], "duplicate key")
            seen_keys.add(key.value)
            yield from _check_duplicate_keys(source, child)


def _find_node(node: yaml.Node, field_path: FieldPath) -> yaml.Node:
    """Return the deepest node that exists along `field_path`."""
    for key in field_path:
        if isinstance(node, yaml.SequenceNode) and isinstance(key, int):
            node = node.value[key]
        elif isinstance(node, yaml.MappingNode):
            node = next((child for name, child in node.value if name.value == key), node)
    return node
