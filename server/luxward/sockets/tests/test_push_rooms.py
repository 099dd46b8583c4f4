from luxward.core.rooms import get_user_room
from luxward.sockets.subscriptions import filter_push_rooms


def test_delayed_push_excludes_a_revoked_manager(owner_api, site, zone, manager, gateway):
    owner_api.send_command(zone, "mode", mode="antitheft")
    gateway.send_reading(gateway.add_device("pir"), 1)
    owner_room, manager_room = get_user_room(site.owner_id), get_user_room(manager.user_id)

    owner_api.post(f"/memberships/{manager.id}/revoke")

    assert filter_push_rooms(site.alerts.get().id, [owner_room, manager_room]) == [owner_room]
