from types import SimpleNamespace

import pytest

from luxward.accounts.passwords import issue_reset_code
from luxward.core.health import record_sweep
from tests.factories import (
    AccessGroupFactory,
    DoorGrantFactory,
    MembershipFactory,
    SceneActionFactory,
    ZoneFactory,
)
from tests.helpers import encode_image


@pytest.fixture
def rows(site, zone, gateway, light, door, occupant, owner_api, media_directory):
    """One object of each kind. The occupant is assigned to `zone` and has a grant for `door`."""
    gateway.send_state(light, batteryPercent=1)
    owner_api.upload_photo(encode_image())
    record_sweep()
    return SimpleNamespace(
        user=site.owner,
        reset=SimpleNamespace(code=issue_reset_code(site.owner)),
        alert=site.alerts.get(),
        site=site,
        zone=zone,
        other_zone=ZoneFactory(site=site),
        gateway=gateway.row,
        device=light,
        door=door,
        other_door=gateway.add_device("door"),
        meter=gateway.add_device("meter"),
        grant=DoorGrantFactory(device=door, membership=occupant),
        group=AccessGroupFactory(site=site),
        scene=SceneActionFactory(device=light).scene,
        schedule=SimpleNamespace(**owner_api.create_schedule(zone, "01:00", "02:00").json()),
        closed_day=SimpleNamespace(
            **owner_api.create_closed_day(zone, "2027-02-06", "2027-02-08").json()
        ),
        membership=MembershipFactory(site=site),
        invitation=SimpleNamespace(**owner_api.invite_person(site).json()),
        command=SimpleNamespace(**owner_api.send_command(light, "on").json()),
    )
