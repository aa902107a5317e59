from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from chalkline.core.pagination import PageQuery
from chalkline.core.schemas import RequestModel, ResponseModel, ShortText
from chalkline.institutes.schemas import LabelledValue

ColumnKeys = Annotated[list[ShortText], Field(max_length=50)]
FilterSelections = Annotated[
    list[ShortText], Field(max_length=20, description="Each item is `<filter key>:<value>`.")
]


class ReportValueType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    MONEY = "money"
    # From 0 to 100.
    PERCENT = "percent"
    DATE = "date"


class ReportPath(BaseModel):
    key: str


class ReportSettings(RequestModel):
    columns: ColumnKeys
    filters: FilterSelections
    sort: ShortText
    descending: bool


class ReportScope(RequestModel):
    filters: FilterSelections = Field(default_factory=list)
    search: ShortText = Field(default="", description="Part of the student's name.")
    member_id: UUID | None = None


class ReportQuery(ReportScope):
    columns: ColumnKeys = Field(default_factory=list, description="Empty selects the defaults.")
    sort: ShortText | None = None
    descending: bool = False


class ReportPageQuery(ReportQuery, PageQuery):
    pass


class ReportColumnResponse(ResponseModel):
    key: str
    label: str
    type: ReportValueType


class ReportFilterResponse(ResponseModel):
    key: str
    label: str
    choices: list[LabelledValue] = Field(description="Each value is an item for `filters`.")


class ReportResponse(ResponseModel):
    key: str
    title: str
    row_noun: str
    empty_message: str
    columns: list[ReportColumnResponse] = Field(description="The first is always in the rows.")
    filters: list[ReportFilterResponse]
    settings: ReportSettings


class ReportRow(ResponseModel):
    id: UUID
    member_id: UUID
    cells: dict[str, str | None]


class ReportBar(ResponseModel):
    label: str
    value: str


class ReportChart(ResponseModel):
    title: str
    type: ReportValueType
    bars: list[ReportBar]
