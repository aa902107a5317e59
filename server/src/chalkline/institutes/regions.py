"""The time zones, currencies and countries that an institute can choose from."""

from functools import cache
from operator import attrgetter

import phonenumbers
from babel import Locale
from babel.numbers import get_territory_currencies

from chalkline.institutes.schemas import LabelledValue, RegionalChoices, get_timezone_names


def build_choices(labels_by_value: dict[str, str]) -> list[LabelledValue]:
    choices = [LabelledValue(value=value, label=label) for value, label in labels_by_value.items()]
    return sorted(choices, key=attrgetter("label"))


@cache
def list_regional_choices() -> RegionalChoices:
    locale = Locale("en")
    countries = phonenumbers.SUPPORTED_REGIONS
    currencies = {code for country in countries for code in get_territory_currencies(country)}
    timezones = [name for name in get_timezone_names() if "/" in name and name[:4] != "Etc/"]
    return RegionalChoices(
        timezones=build_choices({name: name.replace("_", " ") for name in [*timezones, "UTC"]}),
        currencies=build_choices(
            {code: f"{locale.currencies.get(code, code)} ({code})" for code in currencies}
        ),
        countries=build_choices({code: locale.territories.get(code, code) for code in countries}),
    )
