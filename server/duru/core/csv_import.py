"""The CSV reader and command-line options that every importer shares.

An importer declares its row as a Pydantic model, with the field types of `csv_values`. A field's
name is its column; `validation_alias=AliasChoices(...)` lists other headers. An empty cell takes
the field's default.

    @cli.command("import")
    @import_command
    def run_import(source: CsvSource) -> None:
        for line_number, row in read_rows(source, FareRow):
            ...
"""

import codecs
import csv
import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from functools import wraps
from itertools import islice
from pathlib import Path
from typing import Any, TypeVar

import click
from pydantic import AliasChoices, BaseModel, ValidationError

from duru.core.csv_values import ValueFormat
from duru.core.database import db

Row = TypeVar("Row", bound=BaseModel)

MAX_ROW_COUNT = 5_000_000
MAX_HEADER_LINE_NUMBER = 50
PROGRESS_INTERVAL_ROWS = 100_000
DELIMITERS = ",;\t|"
# Empty rows, and rules such as "-----" under a header.
BLANK_ROW = re.compile(r"[-=_\s]*")


class CsvImportError(click.ClickException):
    """Ends the command before it commits. Raise it for a row that breaks a domain's rule."""

    def __init__(self, cause: str, line_number: int | None = None) -> None:
        location = f"Line {line_number}: " if line_number else ""
        super().__init__(f"{location}{cause}. Nothing was imported.")


@dataclass(frozen=True)
class CsvSource:
    path: Path
    encoding: str = "utf-8-sig"
    value_format: ValueFormat = field(default_factory=ValueFormat)


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cells: list[str]
    index_by_field: dict[str, int]


def import_command(command: Callable[..., None]) -> Callable[..., None]:
    """Add the FILE argument and shared options, pass them as `source`, and commit on success."""

    @click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
    @click.option(
        "--encoding",
        default="utf-8-sig",
        callback=_validate_encoding,
        help="The file's encoding, such as cp949 or utf-16. Defaults to UTF-8.",
    )
    @click.option("--date-order", type=click.Choice(["dmy", "mdy"]), help="How to read 01/02/2027.")
    @click.option("--decimal-mark", type=click.Choice([".", ","]), help="How to read 1.234.")
    @wraps(command)
    def run_command(file: Path, encoding: str, **options: Any) -> None:  # noqa: ANN401
        value_format = ValueFormat(options.pop("date_order"), options.pop("decimal_mark"))
        command(source=CsvSource(file, encoding, value_format), **options)
        db.session.commit()

    return run_command


def read_rows(source: CsvSource, model: type[Row]) -> Iterator[tuple[int, Row]]:
    """Stream each data row of `source` with its line number, printing progress to stderr."""
    header = _find_header(_read_lines(source), model)
    lines = (line for line in islice(_read_lines(source), header.line_number, None) if line != "\n")
    line_count = sum(1 for _ in islice(lines, MAX_ROW_COUNT + 1))
    if line_count > MAX_ROW_COUNT:
        raise CsvImportError(f"The file has too many rows; the limit is {MAX_ROW_COUNT:,}")

    row_count = 0
    for line_number, cells in _read_records(source, header):
        yield line_number, _parse_row(cells, line_number, header, model, source.value_format)
        row_count += 1
        if row_count % PROGRESS_INTERVAL_ROWS == 0:
            click.echo(f"Read {row_count:,} of {line_count:,} rows", err=True)
    if row_count == 0:
        raise CsvImportError("The file has a header and no rows")
    click.echo(f"Read {row_count:,} rows", err=True)


def _read_lines(source: CsvSource) -> Iterator[str]:
    try:
        with source.path.open(encoding=source.encoding) as file:
            for line in file:
                # The strict parser refuses spaces after a closing quote.
                yield unicodedata.normalize("NFC", line.rstrip(" \n")) + "\n"
    except UnicodeError as error:
        raise CsvImportError(
            f"The file is not {source.encoding} text. Save it as CSV UTF-8, or pass its "
            "encoding, such as --encoding cp949 or --encoding utf-16"
        ) from error


def _read_records(source: CsvSource, header: Header) -> Iterator[tuple[int, list[str]]]:
    lines = islice(_read_lines(source), header.line_number, None)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            if cells != header.cells and not BLANK_ROW.fullmatch("".join(cells)):
                yield line_number, cells
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        raise CsvImportError(f"the quoting is invalid ({error})", line_number) from error


def _find_header(lines: Iterable[str], model: type[BaseModel]) -> Header:
    """Return the first line that names every required column. Lines above it are titles."""
    field_by_column = _map_columns(model)
    required_fields = [name for name, info in model.model_fields.items() if info.is_required()]
    fewest_missing = required_fields
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            reader = csv.reader(
                [line[: csv.field_size_limit()]], delimiter=delimiter, skipinitialspace=True
            )
            cells = next(reader)
            fields = [field_by_column.get(_normalize_column(cell)) for cell in cells]
            missing = [name for name in required_fields if name not in fields]
            if not missing:
                return Header(line_number, delimiter, cells, _index_fields(fields, line_number))
            fewest_missing = min(fewest_missing, missing, key=len)
    raise CsvImportError(
        f"The header lacks {', '.join(fewest_missing)}; "
        f"the required columns are {', '.join(required_fields)}"
    )


def _map_columns(model: type[BaseModel]) -> dict[str, str]:
    field_by_column = {}
    for name, info in model.model_fields.items():
        alias = info.validation_alias
        for column in [name, *(alias.choices if isinstance(alias, AliasChoices) else [])]:
            field_by_column[_normalize_column(str(column))] = name
    return field_by_column


def _normalize_column(column: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", column).casefold())


def _index_fields(fields: list[str | None], line_number: int) -> dict[str, int]:
    for name in fields:
        if name and fields.count(name) > 1:
            raise CsvImportError(f"the header has more than one {name} column", line_number)
    return {name: index for index, name in enumerate(fields) if name}


def _parse_row(
    cells: list[str], line_number: int, header: Header, model: type[Row], value_format: ValueFormat
) -> Row:
    if "".join(cells[len(header.cells) :]).strip():
        raise CsvImportError(
            f"the row has {len(cells)} cells and the header has {len(header.cells)}; "
            f"quote a value that contains {header.delimiter!r}",
            line_number,
        )
    values = {
        name: text
        for name, index in header.index_by_field.items()
        if index < len(cells) and (text := cells[index].strip())
    }
    if "\x00" in "".join(values.values()):
        raise CsvImportError("a cell contains a NUL character", line_number)
    try:
        return model.model_validate(values, context=value_format, by_alias=False, by_name=True)
    except ValidationError as error:
        raise CsvImportError(_describe_error(error, values), line_number) from error


def _describe_error(error: ValidationError, values: dict[str, str]) -> str:
    detail = error.errors()[0]
    cause = detail["msg"].removeprefix("Value error, ").rstrip(".")
    if not detail["loc"]:
        return cause
    name = str(detail["loc"][0])
    return f"{name} is {values[name][:80]!r}: {cause}" if name in values else f"{name} is empty"


def _validate_encoding(_context: click.Context, _parameter: click.Parameter, name: str) -> str:
    try:
        codecs.lookup(name)
    except LookupError as error:
        raise click.BadParameter(f"unknown encoding {name!r}") from error
    return name
