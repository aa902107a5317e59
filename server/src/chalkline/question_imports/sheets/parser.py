"""Reads the questions of a CSV, XLSX, XLS or ODS file."""

import re
from dataclasses import replace
from typing import IO

from chalkline.question_imports.parsing.answers import parse_numeric_answer
from chalkline.question_imports.parsing.plain_text import split_options
from chalkline.question_imports.parsing.results import (
    MAX_QUESTION_COUNT,
    Answer,
    DraftWarning,
    ParsedFile,
    ParsedOption,
    ParsedQuestion,
)
from chalkline.question_imports.sheets.columns import ColumnLayout, find_layout
from chalkline.question_imports.sheets.conventions import list_readings, resolve_column
from chalkline.question_imports.sheets.options import read_options
from chalkline.tables.reading import (
    FORMULA_ERROR_PATTERN,
    Table,
    TableRow,
    create_file_error,
    read_tables,
)

# "Multiple choice" and "multichoice" usually mean one correct option, so they do not match.
MULTIPLE_TYPE_PATTERN = re.compile(
    r"multi(ple)?([\s_-]*(select|correct|answer|response)s?)?|msq|checkbox", re.IGNORECASE
)
# A comma before three digits may separate thousands, so it does not match.
DECIMAL_COMMA_PATTERN = re.compile(r"(?<=[0-9]),(?=[0-9]{1,2}$)")
TOTAL_ROW_PATTERN = re.compile(
    r"(grand )?totals?(marks|questions|points|score|[\s0-9:=.,])*", re.IGNORECASE
)


def remove_total_row(rows: list[TableRow]) -> list[TableRow]:
    """Remove a last row that holds only a label, such as "Total marks", and numbers."""
    is_total = TOTAL_ROW_PATTERN.fullmatch(" ".join(rows[-1].cells).strip())
    return rows[:-1] if is_total else rows


def read_stem_and_options(row: TableRow, layout: ColumnLayout) -> tuple[str, list[str]]:
    text, answer = layout.get_cell(row, "text"), layout.get_cell(row, "answer")
    if distractors := list(filter(None, map(row.get_cell, layout.distractor_indexes))):
        # Sorting keeps the position of the correct option from revealing it.
        return text, sorted([answer, *distractors])
    options = read_options([row.get_cell(index) for index in layout.option_indexes])
    if not layout.option_indexes:
        text, options = split_options(text)
    if not options and answer.lower() in ("true", "false"):
        options = ["True", "False"]
    return text, options


def read_numeric_answer(row: TableRow, layout: ColumnLayout) -> tuple[Answer | None, bool]:
    """Return the answer, and whether it is ambiguous or its tolerance cell is unreadable."""
    value, comma_count = DECIMAL_COMMA_PATTERN.subn(".", layout.get_cell(row, "answer"))
    answer = parse_numeric_answer(value)
    if answer is None:
        return None, False
    # "1,3" may also be a list of two answers.
    is_ambiguous = comma_count > 0
    tolerance = DECIMAL_COMMA_PATTERN.sub(".", layout.get_cell(row, "tolerance").lstrip("± "))
    if re.fullmatch(r"[0-9]{0,8}\.?[0-9]{1,8}", tolerance):
        return replace(answer, tolerance=tolerance), is_ambiguous
    return answer, is_ambiguous or bool(tolerance)


def has_formula_error(question: ParsedQuestion) -> bool:
    texts = [question.text, question.explanation, question.topic]
    texts += [option.text for option in question.options]
    return any(map(FORMULA_ERROR_PATTERN.fullmatch, texts))


def parse_table(table: Table, layout: ColumnLayout) -> list[ParsedQuestion]:
    contents = [read_stem_and_options(row, layout) for row in table.rows]
    readings = [
        list_readings(layout.get_cell(row, "answer"), options)
        for row, (_, options) in zip(table.rows, contents, strict=True)
    ]
    resolutions = resolve_column(readings, may_be_zero_based=layout.may_be_zero_based)

    questions = []
    for row, (text, options), resolution in zip(table.rows, contents, resolutions, strict=True):
        if not text and not options:
            continue
        answer, is_ambiguous = resolution if options else read_numeric_answer(row, layout)
        question = ParsedQuestion(
            number=0,
            text=text,
            options=[ParsedOption(option) for option in options],
            answer=answer,
            allows_multiple=bool(MULTIPLE_TYPE_PATTERN.fullmatch(layout.get_cell(row, "type"))),
            explanation=layout.get_cell(row, "explanation"),
            sheet_name=table.name,
            row_number=row.number,
            subject_name=layout.get_cell(row, "subject"),
            topic=layout.get_cell(row, "topic"),
            marks=layout.get_cell(row, "marks"),
            negative=layout.get_cell(row, "negative"),
        )
        if is_ambiguous:
            question.warnings.append(DraftWarning.ANSWER_UNCERTAIN)
        if has_formula_error(question):
            question.warnings.append(DraftWarning.TEXT_UNCERTAIN)
        # A URL in a file is never fetched.
        if layout.get_cell(row, "image"):
            question.warnings.append(DraftWarning.IMAGE_MISSING)
        questions.append(question)
    return questions


def parse_spreadsheet(stream: IO[bytes]) -> ParsedFile:
    tables = read_tables(stream)
    question_tables = []
    for table in tables:
        layout, rows = find_layout(remove_total_row(table.rows))
        if layout:
            question_tables.append((Table(table.name if len(tables) > 1 else "", [*rows]), layout))

    row_count = sum(len(table.rows) for table, _ in question_tables)
    if row_count > MAX_QUESTION_COUNT:
        raise create_file_error(
            "too_many_question_rows",
            f"file has too many rows: row_count={row_count}, max_row_count={MAX_QUESTION_COUNT}",
        )
    questions = [item for table, layout in question_tables for item in parse_table(table, layout)]
    if not questions:
        raise create_file_error("sheet_without_questions", "file has no question column")
    for number, question in enumerate(questions, start=1):
        question.number = number
    return ParsedFile(questions)
