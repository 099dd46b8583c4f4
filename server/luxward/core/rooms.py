"""Names of Socket.IO rooms."""

from uuid import UUID


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_site_room(site_id: UUID) -> str:
    """Return the room of the site's owner and managers."""
    return f"site:{site_id}"


def get_zone_room(zone_id: UUID) -> str:
    """Return the room of the occupants assigned to the zone."""
    return f"zone:{zone_id}"


def get_gateway_room(gateway_id: UUID) -> str:
    return f"gateway:{gateway_id}"
