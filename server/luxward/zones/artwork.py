from enum import StrEnum

from luxward.sites.models import Site, SiteType


class ZoneArtwork(StrEnum):
    CORRIDOR = "corridor"
    EMPTY = "empty"
    HOTEL = "hotel"
    LOBBY = "lobby"
    MEETING = "meeting"
    OFFICE = "office"
    PARKING = "parking"
    STORE = "store"
    SUPERMARKET = "supermarket"
    WAREHOUSE = "warehouse"


def get_default_artwork(site: Site) -> ZoneArtwork:
    return ZoneArtwork.LOBBY if site.type == SiteType.CONDO_COMMON else ZoneArtwork(site.type)
