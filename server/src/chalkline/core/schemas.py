"""Base classes and field types for request and response bodies."""

from datetime import UTC, datetime
from decimal import ROUND_HALF_UP, Decimal
from functools import cache, lru_cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    InstanceOf,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from werkzeug.datastructures import FileStorage


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
    )


class RequestModel(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    # flask-openapi asks for the JSON schema of query and form models on every request.
    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        return super().model_json_schema(*args, **kwargs)

    def get_changes(self, *, exclude: tuple[str, ...] = ()) -> dict[str, Any]:
        """Return the fields that the client sent, for a PATCH."""
        return {name: getattr(self, name) for name in self.model_fields_set if name not in exclude}


class ResponseModel(ApiModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class IdPath(BaseModel):
    id: UUID


def convert_to_utc(value: datetime) -> datetime:
    if not 2000 <= value.year <= 2100:
        raise ValueError(f"year must be between 2000 and 2100: year={value.year}")
    return value.astimezone(UTC)


@lru_cache
def round_marks(value: Decimal) -> float:
    # Adding 0.0 turns -0.0 into 0.0.
    return float(value.quantize(Decimal("0.01"), ROUND_HALF_UP)) + 0.0


# Default of a PATCH field: the client may omit the field, but null must match the field's type.
OMITTED: Any = Field(default=None)

# PostgreSQL cannot store NUL characters.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=200)]
ShortText = Annotated[Text, StringConstraints(max_length=200)]
LongText = Annotated[Text, StringConstraints(max_length=10_000)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
# Marks stay exact in Python and are rounded to two decimals only in JSON.
Marks = Annotated[Decimal, PlainSerializer(round_marks, return_type=float, when_used="json")]
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
