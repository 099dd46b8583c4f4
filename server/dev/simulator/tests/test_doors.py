import pytest

from dev.simulator.layout import OccupancyPattern
from dev.simulator.schemas import AccessKind
from dev.simulator.tests.simulation import Simulation
from luxward_control.messages import Access
from luxward_gateway.driver import DeviceOfflineError

ALWAYS_OCCUPIED = OccupancyPattern(range(24), 0.99, 0.99, mean_visit_minutes=1e9)


def list_accesses(events):
    return [event.content.to_payload() for event in events if isinstance(event.content, Access)]


def test_door_opens_once_and_closes_after_an_unlock():
    simulation = Simulation()
    simulation.execute_action("door", "open_door")

    open_states = []
    for _ in range(4):
        simulation.advance_time(seconds=2)
        open_states.append(simulation.devices["door"].state.open)

    assert open_states == [True, True, False, False]


def test_occupied_room_has_card_entries():
    events = Simulation(occupancy=ALWAYS_OCCUPIED).advance_time(hours=5)

    assert list_accesses(events) == [{"result": "granted", "method": "card"}]


def test_empty_room_has_no_card_entries():
    assert list_accesses(Simulation().advance_time(hours=5)) == []


def test_offline_door_has_no_card_entries():
    simulation = Simulation(occupancy=ALWAYS_OCCUPIED)
    simulation.devices["door"].update_state({"online": False})

    assert list_accesses(simulation.advance_time(hours=5)) == []


def test_offline_door_refuses_an_access_event():
    door = Simulation().devices["door"]
    door.update_state({"online": False})

    with pytest.raises(DeviceOfflineError):
        door.report_access(AccessKind.FORCED)
