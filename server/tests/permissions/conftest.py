from types import SimpleNamespace

import pytest

from luxward.accounts.passwords import issue_reset_code
from luxward.core.health import record_sweep
from tests.factories import (
    AccessGroupFactory,
    DoorGrantFactory,
    MembershipFactory,
    SceneActionFactory,
    SiteFactory,
    ZoneFactory,
)
from tests.helpers import ApiClient, encode_image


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


@pytest.fixture
def callers(site, zone, owner_api, occupant_api, anonymous_api):
    return {
        "owner": owner_api,
        "manager": ApiClient(MembershipFactory(site=site, role="manager").user),
        "occupant": occupant_api,
        "revoked": ApiClient(
            MembershipFactory(site=site, role="manager", status="revoked", zone=zone).user
        ),
        "stranger": ApiClient(SiteFactory().owner),
        "anonymous": anonymous_api,
    }
