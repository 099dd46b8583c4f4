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


def get_member_room(site_id: UUID, user_id: UUID) -> str:
    """Return the room of one user's phones, for as long as they are a member of the site."""
    return f"member:{site_id}:{user_id}"


def get_door_room(door_id: UUID) -> str:
    """Return the room of the occupants who have a grant for the door."""
    return f"door:{door_id}"


def list_manager_and_member_rooms(site_id: UUID, user_id: UUID | None) -> list[str]:
    member_rooms = [get_member_room(site_id, user_id)] if user_id else []
    return [get_site_room(site_id), *member_rooms]
