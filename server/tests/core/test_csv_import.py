from datetime import date
from decimal import Decimal

import pytest
from pydantic import AliasChoices, BaseModel, Field

from duru.core import csv_import
from duru.core.csv_import import CsvImportError, CsvSource, read_rows
from duru.core.csv_values import CsvDate, CsvDecimal, CsvInteger, CsvWon, ValueFormat


class SampleRow(BaseModel):
    city_name: str = Field(validation_alias=AliasChoices("도시"))
    nights: CsvInteger
    seen_on: CsvDate | None = None
    price: CsvDecimal | None = None
    price_krw: CsvWon | None = None


@pytest.fixture
def read_text(tmp_path):
    def read_text(text, saved_encoding="utf-8", encoding="utf-8-sig", **value_format):
        path = tmp_path / "rows.csv"
        path.write_bytes(text.encode(saved_encoding))
        source = CsvSource(path, encoding, ValueFormat(**value_format))
        return [row for _, row in read_rows(source, SampleRow)]

    return read_text


@pytest.fixture
def read_cell(read_text):
    def read_cell(column, text, **value_format):
        rows = read_text(f"city_name;nights;{column}\nRome;3;{text}\n", **value_format)
        return getattr(rows[0], column)

    return read_cell


@pytest.mark.parametrize(
    "text",
    [
        "\ufeffcity_name,nights\r\n파리,3\r\n",
        "city_name,nights\r파리,3",
        "City Name;NIGHTS\n파리;3\n",
        "nights\tcityName\n3\t파리\n",
        "도시,nights,memo\n파리,3,x\n",
        "Trips of 2026\n\nsep=;\ncity_name;nights\n-----;-----\n파리;3\n;\n\n",
        'city_name, nights,\n "파리", "3" \n',
        "city_name,nights\ncity_name,nights\n파리,3.0,\n",
    ],
)
def test_layout_does_not_change_the_rows(read_text, text):
    assert [(row.city_name, row.nights) for row in read_text(text)] == [("파리", 3)]


def test_encoding_option_reads_cp949(read_text):
    assert read_text("도시,nights\n파리,3\n", "cp949", "cp949")[0].city_name == "파리"


def test_undecodable_file_names_the_encoding_option(read_text):
    with pytest.raises(CsvImportError, match="--encoding cp949"):
        read_text("도시,nights\n파리,3\n", "cp949")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("city_name,days\nRome,3\n", "The header lacks nights"),
        ("city_name,nights,Nights\nRome,3,4\n", "Line 1: the header has more than one nights"),
        ("city_name,nights\n", "no rows"),
        ('Title\ncity_name,nights\n"A\nB",1\n\nRome,x\n', "Line 6: nights is 'x'"),
        ("city_name,nights\nRome,\n", "Line 2: nights is empty"),
        ("city_name,nights\nRome,2.5\n", "Line 2: nights is '2.5'"),
        ("city_name,nights\nRome,1,200\n", "Line 2: the row has 3 cells"),
        ('city_name,nights\n"Rome,1\nParis,2\n', "Line 2: the quoting is invalid"),
        ("city_name,nights\nRo\x00me,1\n", "Line 2: a cell contains a NUL"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(read_text, text, expected_message):
    with pytest.raises(CsvImportError, match=expected_message):
        read_text(text)


def test_file_past_the_row_limit_is_refused_before_any_row_is_parsed(read_text, monkeypatch):
    monkeypatch.setattr(csv_import, "MAX_ROW_COUNT", 1)

    with pytest.raises(CsvImportError, match="too many rows; the limit is 1"):
        read_text("city_name,nights\nRome,x\nParis,2\n")


@pytest.mark.parametrize(
    "text",
    [
        "2027-05-19",
        "2027/5/19",
        "2027. 5. 19.",
        "2027년 5월 19일",
        "20270519",
        "19.05.2027",
        "5/19/2027",
        "19 May 2027",
        "May 19, 2027",
        "2027-05-19T23:30:00+09:00",
    ],
)
def test_date_spellings(read_cell, text):
    assert read_cell("seen_on", text) == date(2027, 5, 19)


def test_ambiguous_date_names_the_option(read_cell):
    with pytest.raises(CsvImportError, match=r"'01/02/2027'.*--date-order"):
        read_cell("seen_on", "01/02/2027")


@pytest.mark.parametrize(("order", "expected_month"), [("dmy", 2), ("mdy", 1)])
def test_date_order_resolves_an_ambiguous_date(read_cell, order, expected_month):
    assert read_cell("seen_on", "01/02/2027", date_order=order).month == expected_month


@pytest.mark.parametrize("text", ["1234.5", "1234,5", "1,234.50", "1.234,5", "1 234,5", "1'234.5"])
def test_number_spellings(read_cell, text):
    assert read_cell("price", text) == Decimal("1234.5")


@pytest.mark.parametrize("text", ["NaN", "inf", "n/a", "€12", "1,23,4"])
def test_text_that_is_not_a_number_is_refused(read_cell, text):
    with pytest.raises(CsvImportError, match="expected a number"):
        read_cell("price", text)


def test_ambiguous_number_names_the_option(read_cell):
    with pytest.raises(CsvImportError, match=r"'1.234'.*--decimal-mark"):
        read_cell("price", "1.234")


@pytest.mark.parametrize(("mark", "expected"), [(".", "1.234"), (",", "1234")])
def test_decimal_mark_resolves_an_ambiguous_number(read_cell, mark, expected):
    assert read_cell("price", "1.234", decimal_mark=mark) == Decimal(expected)


@pytest.mark.parametrize("text", ["185000", "₩185,000", "185,000원", "KRW 185.000", "185,000.00"])
def test_won_spellings(read_cell, text):
    assert read_cell("price_krw", text) == 185_000
