import asyncio
import socket

import pytest

from dev.demo.sites import DEMO_GATEWAYS, HARBOUR_POINT, SPARE_GATEWAY
from dev.simulator.cli import main


@pytest.fixture
async def run_cli(simulator, simulator_port, monkeypatch, capsys):
    monkeypatch.setenv("SIMULATOR_PORT", str(simulator_port))
    for layout in DEMO_GATEWAYS:
        simulator.start_gateway(layout)

    async def run_cli(*arguments, expected_exit_code=0):
        assert await asyncio.to_thread(main, arguments) == expected_exit_code
        return capsys.readouterr()

    return run_cli


async def test_list_prints_the_spare_serials(run_cli, simulator):
    device_serials = simulator.gateways[SPARE_GATEWAY.serial].driver.devices

    output = await run_cli("list")

    assert {SPARE_GATEWAY.serial, *device_serials} <= set(output.out.split())


@pytest.mark.parametrize("target", ["Store room", " STORE-ROOM ", "store room / motion sensor"])
async def test_motion_finds_the_sensor_by_room_in_any_case(run_cli, target):
    output = await run_cli("motion", target)

    (line,) = output.out.splitlines()
    assert "Store room/Motion sensor" in line
    assert line.endswith("occupancy=1")


async def test_reading_accepts_a_decimal_comma(run_cli):
    output = await run_cli("reading", "server room", "TEMP", "31,2")

    assert "temp=31.2" in output.out


async def test_switch_sets_every_light_of_the_room(run_cli):
    output = await run_cli("switch", "corridor", "20%")

    assert output.out.count("on=true level=20") == 2


async def test_door_is_forced_open_while_locked(run_cli):
    output = await run_cli("door", "store room", "Forced")

    assert "locked=true open=true" in output.out


async def test_offline_finds_a_device_by_serial(run_cli, simulator):
    serial = next(iter(simulator.gateways[SPARE_GATEWAY.serial].driver.devices))

    await run_cli("offline", f"0x{serial.lower()}")
    output = await run_cli("show", serial)

    assert "online=false" in output.out


async def test_gateway_changes_the_behaviour(run_cli, simulator):
    await run_cli("gateway", "level 2 gateway", "Silent")

    assert simulator.gateways[HARBOUR_POINT.gateway.serial].behaviour == "silent"


@pytest.mark.parametrize(
    ("arguments", "expected_error"),
    [
        (["motion", "Attic"], 'No pir device matches "Attic"'),
        (["motion", "Motion sensor"], 'as in "Open office/Motion sensor"'),
        (["gateway", "Attic", "silent"], 'No gateway matches "Attic"'),
        (["switch", "Corridor", "140"], "less than or equal to 100"),
    ],
)
async def test_bad_input_prints_an_error(run_cli, arguments, expected_error):
    output = await run_cli(*arguments, expected_exit_code=1)

    assert expected_error in output.err


def test_connection_error_names_the_start_command(monkeypatch, capsys):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        monkeypatch.setenv("SIMULATOR_PORT", str(reserved_socket.getsockname()[1]))

        assert main(["list"]) == 1

    assert "Start it with `npm run dev`" in capsys.readouterr().err


async def test_battery_sets_the_charge(run_cli):
    output = await run_cli("battery", "corridor/motion sensor", "12%")

    assert "batteryPercent=12" in output.out
