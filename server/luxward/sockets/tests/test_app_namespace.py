import pytest

from luxward.accounts.passwords import issue_reset_code, reset_password
from luxward.core.events import Event, send_through_redis
from luxward.core.rooms import get_site_room, get_user_room
from luxward.sockets.database import run_with_database
from tests.factories import MembershipFactory
from tests.helpers import ApiClient


@pytest.mark.parametrize("auth", [None, {"token": "unknown"}, {"token": 5}])
async def test_invalid_token_is_refused(connect_socket, auth):
    client = await connect_socket(auth)

    assert await client.receive_payload("connect_error") == {"message": "authentication_failed"}


async def test_owner_receives_the_sites_events(owner_api, zone, connect_socket):
    client = await connect_socket({"token": owner_api.token})

    await run_with_database(owner_api.patch, f"/zones/{zone.id}", {"name": "Lobby"})

    assert (await client.receive_payload("zone:update"))["zones"][0]["name"] == "Lobby"


async def test_connected_socket_joins_a_site_created_later(owner_api, connect_socket):
    client = await connect_socket({"token": owner_api.token})
    body = {"name": "Shop A", "type": "store", "timezone": "UTC"}

    site = (await run_with_database(owner_api.post, "/sites", body)).json()
    await run_with_database(owner_api.post, f"/sites/{site['id']}/zones", {"name": "Floor"})

    assert (await client.receive_payload("zone:update"))["siteId"] == site["id"]


async def test_event_from_a_worker_arrives_through_redis(owner_api, site, connect_socket):
    client = await connect_socket({"token": owner_api.token})

    send_through_redis(Event("example", {"number": 1}, [get_site_room(site.id)], "/"))

    assert await client.receive_payload("example") == {"number": 1}


async def test_sign_out_disconnects_the_socket(owner_api, connect_socket):
    client = await connect_socket({"token": owner_api.token})

    await run_with_database(owner_api.post, "/auth/signout")

    assert await client.receive_payload("disconnect") == "server disconnect"


async def test_password_reset_disconnects_the_socket(site, owner_api, connect_socket):
    client = await connect_socket({"token": owner_api.token})
    code = await run_with_database(issue_reset_code, site.owner)

    await run_with_database(reset_password, email=site.owner.email, code=code, password="new")

    assert await client.receive_payload("disconnect") == "server disconnect"


@pytest.mark.parametrize("change", [{"status": "revoked"}, {"role": "occupant"}])
async def test_no_event_follows_a_loss_of_rights_in_another_process(site, connect_socket, change):
    manager = await run_with_database(MembershipFactory, site=site, role="manager")
    manager_api = await run_with_database(ApiClient, manager.user)
    client = await connect_socket({"token": manager_api.token})
    user_rooms = [get_user_room(manager.user_id)]

    await run_with_database(site.memberships.filter(id=manager.id).update, **change)
    send_through_redis(Event("membership:update", {}, user_rooms, "/"))
    send_through_redis(Event("device:state", {}, [get_site_room(site.id)], "/"))
    send_through_redis(Event("sentinel", {}, user_rooms, "/"))

    names = [name for name, _ in await client.receive_until("sentinel")]
    assert names == ["membership:update", "sentinel"]
