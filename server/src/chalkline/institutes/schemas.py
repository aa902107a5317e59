from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from babel.numbers import is_currency
from pydantic import AfterValidator, BaseModel, StringConstraints

from chalkline.core.schemas import OMITTED, LongText, Name, RequestModel, ResponseModel, ShortText

get_timezone_names = cache(available_timezones)


def validate_timezone(timezone: str) -> str:
    if timezone not in get_timezone_names():
        raise ValueError(f"must be an IANA time zone name: timezone={timezone!r}")
    return timezone


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise ValueError(f"must be an ISO 4217 code: currency={currency!r}")
    return currency


def validate_country(country: str) -> str:
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"must be an ISO 3166-1 alpha-2 code: country={country!r}")
    return country


UpperCaseCode = Annotated[str, StringConstraints(to_upper=True, max_length=3)]
Timezone = Annotated[Name, AfterValidator(validate_timezone)]
Currency = Annotated[UpperCaseCode, AfterValidator(validate_currency)]
Country = Annotated[UpperCaseCode, AfterValidator(validate_country)]


class InstituteChildPath(BaseModel):
    id: UUID
    record_id: UUID


class InstituteCreate(RequestModel):
    name: Name
    timezone: Timezone
    currency: Currency
    country: Country


class InstituteUpdate(RequestModel):
    name: Name = OMITTED
    timezone: Timezone = OMITTED
    currency: Currency = OMITTED
    country: Country = OMITTED
    contact_email: ShortText | None = OMITTED
    contact_phone: ShortText | None = OMITTED
    address: LongText = OMITTED
    upi_id: ShortText | None = OMITTED
    bank_details: LongText = OMITTED


class InstituteResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str
    currency: str
    country: str
    contact_email: str | None
    contact_phone: str | None
    address: str
    upi_id: str | None
    bank_details: str


class LabelledValue(ResponseModel):
    value: str
    label: str


class RegionalChoices(ResponseModel):
    timezones: list[LabelledValue]
    currencies: list[LabelledValue]
    countries: list[LabelledValue]


class SubjectInput(RequestModel):
    name: Name


class SubjectResponse(ResponseModel):
    id: UUID
    name: str
