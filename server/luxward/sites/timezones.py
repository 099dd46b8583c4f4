"""The timezones that a site can have, from the IANA database in the `tzdata` package."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from django.utils import timezone

from luxward.core.collections import group_by


@dataclass(frozen=True)
class Timezone:
    name: str
    country: str
    aliases: list[str]

    @property
    def city(self) -> str:
        return self.name.rpartition("/")[2].replace("_", " ")

    @property
    def utc_offset_minutes(self) -> int:
        return get_utc_offset_minutes(self.name)


def get_utc_offset_minutes(name: str) -> int:
    offset = timezone.localtime(timezone=ZoneInfo(name)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


@cache
def list_timezones() -> list[Timezone]:
    """Return UTC and one entry for each region of each country."""
    country_names = {row[0]: row[1] for row in _read_table("iso3166.tab", separator="\t")}
    countries = {row[2]: country_names[row[0]] for row in _read_table("zone.tab", separator="\t")}
    countries["Etc/UTC"] = ""
    link_targets = _index_link_targets()
    links = group_by(link_targets, lambda link: link_targets[link])
    timezones = [
        Timezone(name, country, [link for link in links[name] if link not in countries])
        for name, country in countries.items()
    ]
    return sorted(timezones, key=lambda entry: entry.city)


def find_timezone_name(text: str) -> str | None:
    """Return the IANA name that `text` spells in any letter case."""
    return _index_names().get(text.lower())


def get_database_timezone(name: str) -> ZoneInfo:
    """Return the timezone `name` for use in a query, under the name of its link's target.

    PostgreSQL reads a name such as CET as an abbreviation, which has no daylight saving.
    """
    return ZoneInfo(_index_link_targets().get(name, name))


@cache
def _index_link_targets() -> dict[str, str]:
    return {row[2]: row[1] for row in _read_table("tzdata.zi", separator=" ") if row[0] == "L"}


@cache
def _index_names() -> dict[str, str]:
    names = (files("tzdata") / "zones").read_text(encoding="utf-8").split()
    return {name.lower(): name for name in names}


def _read_table(file_name: str, *, separator: str) -> list[list[str]]:
    lines = (files("tzdata") / "zoneinfo" / file_name).read_text(encoding="utf-8").splitlines()
    return [line.split(separator) for line in lines if not line.startswith("#")]
