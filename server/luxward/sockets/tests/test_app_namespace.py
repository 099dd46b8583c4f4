import pytest

from luxward.core.events import Event, send_through_redis
from luxward.core.rooms import get_site_room
from luxward.sockets.database import run_with_database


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
