import pytest

from tests.factories import SiteFactory
from tests.helpers import ApiClient, count_queries


@pytest.fixture
def alert_id(owner_api, gateway, light):
    gateway.send_state(light, online=False)
    return owner_api.list_alerts("id")[0]


def test_first_acknowledgement_is_kept(owner_api, manager_api, alert_id):
    manager_api.post(f"/alerts/{alert_id}/ack")

    alert = owner_api.post(f"/alerts/{alert_id}/ack").json()

    assert (alert["state"], alert["ackByName"]) == ("acked", "Minh")


def test_acknowledged_alert_still_clears(owner_api, gateway, light, alert_id):
    owner_api.post(f"/alerts/{alert_id}/ack")

    gateway.send_state(light, online=True)

    assert owner_api.list_alerts("state") == ["cleared"]


def test_site_summary_counts_only_open_alerts(owner_api, gateway, pir, alert_id):
    gateway.send_state(pir, online=False)

    owner_api.post(f"/alerts/{alert_id}/ack")

    assert owner_api.get("/sites").json()[0]["summary"]["openAlertCount"] == 1


def test_unfiltered_list_holds_only_managed_sites(occupant_api, alert_id):
    assert occupant_api.list_alerts("id") == ApiClient(SiteFactory().owner).list_alerts("id") == []


def test_query_count_is_independent_of_the_alert_count(owner_api, gateway, alert_id):
    expected_count = count_queries(lambda: owner_api.list_alerts("id"))
    for _ in range(5):
        gateway.send_state(gateway.add_device("light"), online=False)

    assert count_queries(lambda: owner_api.list_alerts("id")) == expected_count
