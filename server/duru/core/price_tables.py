"""Price tables: YAML files that say when their figures were valid."""

from datetime import date
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ConfigDict

from duru.core.schemas import ApiModel


class TableRecord(ApiModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class PriceTable(TableRecord):
    valid_from: date


Table = TypeVar("Table", bound=TableRecord)


def read_table(path: Path, model: type[Table]) -> Table:
    # The base loader leaves scalars as strings, so amounts reach Decimal without passing a float.
    return model.model_validate(yaml.load(path.read_bytes(), yaml.CBaseLoader))
