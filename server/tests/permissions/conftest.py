import pytest

from tests.factories import MembershipFactory, SiteFactory
from tests.helpers import ApiClient


@pytest.fixture
def callers(site, zone, owner_api, occupant_api, anonymous_api):
    return {
        "owner": owner_api,
        "manager": ApiClient(MembershipFactory(site=site, role="manager").user),
        "occupant": occupant_api,
        "revoked": ApiClient(
            MembershipFactory(site=site, role="manager", status="revoked", zone=zone).user
        ),
        "non_member": ApiClient(SiteFactory().owner),
        "anonymous": anonymous_api,
    }
