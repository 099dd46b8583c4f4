"""The simulator's control API, served on loopback."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from aiohttp import web
from aiohttp.typedefs import Handler
from pydantic import ValidationError

from dev.simulator import schemas
from dev.simulator.devices import SimulatedDevice
from dev.simulator.driver import SimulatedDriver
from dev.simulator.gateways import SimulatedGateway, Simulator
from dev.simulator.layout import DeviceLayout, GatewayLayout, RoomLayout
from luxward_control.messages import Reading
from luxward_control.serials import normalize_serial
from luxward_gateway.driver import DeviceError
from luxward_gateway.storage import Identity

SIMULATOR_KEY = web.AppKey("simulator", Simulator)

routes = web.RouteTableDef()


@asynccontextmanager
async def serve_api(simulator: Simulator, port: int) -> AsyncIterator[int]:
    """Serve the API and yield its port, which the system chooses when `port` is 0."""
    application = web.Application(middlewares=[convert_errors])
    application[SIMULATOR_KEY] = simulator
    application.add_routes(routes)
    runner = web.AppRunner(application, access_log=None)
    await runner.setup()
    try:
        await web.TCPSite(runner, "127.0.0.1", port).start()
        yield runner.addresses[0][1]
    finally:
        await runner.cleanup()


@web.middleware
async def convert_errors(request: web.Request, handler: Handler) -> web.StreamResponse:
    try:
        return await handler(request)
    except ValidationError as error:
        messages = [": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors()]
        return web.json_response({"error": "; ".join(messages)}, status=400)
    except DeviceError as error:
        return web.json_response({"error": str(error)}, status=400)
    except web.HTTPClientError as error:
        return web.json_response({"error": error.text}, status=error.status)


@routes.get("/gateways")
async def list_gateways(request: web.Request) -> web.Response:
    gateways = request.app[SIMULATOR_KEY].gateways.values()
    return web.json_response([_summarize_gateway(gateway).to_payload() for gateway in gateways])


@routes.post("/gateways")
async def create_gateway(request: web.Request) -> web.Response:
    body = schemas.NewGateway.model_validate_json(await request.read())
    simulator = request.app[SIMULATOR_KEY]
    number = len(simulator.gateways) + 1
    devices = tuple(
        DeviceLayout(device.type, f"{device.type} {index}")
        for index, device in enumerate(body.devices, start=1)
    )
    room = RoomLayout(name=f"Test room {number}", devices=devices, is_static=True)
    layout = GatewayLayout(
        name=f"Test gateway {number}", secret=Identity().secret, timezone="UTC", rooms=(room,)
    )
    gateway = simulator.start_gateway(layout)
    return web.json_response(_summarize_gateway(gateway).to_payload(), status=201)


@routes.put("/gateways/{serial}/behaviour")
async def set_behaviour(request: web.Request) -> web.Response:
    gateway = _find_gateway(request)
    body = schemas.BehaviourChange.model_validate_json(await request.read())
    gateway.set_behaviour(body.behaviour)
    return web.json_response(_summarize_gateway(gateway).to_payload())


@routes.get("/devices/{serial}")
async def get_device(request: web.Request) -> web.Response:
    return web.json_response(_summarize_device(*_find_device(request)).to_payload())


@routes.post("/devices/{serial}/readings")
async def set_reading(request: web.Request) -> web.StreamResponse:
    driver, device = _find_device(request)
    body = schemas.NewReading.model_validate_json(await request.read())
    reading = Reading(kind=body.kind, value=body.value)
    driver.set_reading(device, reading, timedelta(seconds=body.age_seconds))
    return await get_device(request)


@routes.post("/devices/{serial}/motion")
async def trigger_motion(request: web.Request) -> web.StreamResponse:
    driver, device = _find_device(request)
    driver.trigger_motion(device)
    return await get_device(request)


@routes.post("/devices/{serial}/access")
async def trigger_access(request: web.Request) -> web.StreamResponse:
    driver, device = _find_device(request)
    body = schemas.NewAccess.model_validate_json(await request.read())
    driver.trigger_access(device, body.kind)
    return await get_device(request)


@routes.post("/devices/{serial}/state")
async def set_state(request: web.Request) -> web.StreamResponse:
    driver, device = _find_device(request)
    body = schemas.StateChange.model_validate_json(await request.read())
    changes = body.model_dump(exclude={"source"}, exclude_none=True)
    driver.set_state(device, changes, body.get_source())
    return await get_device(request)


def _find_gateway(request: web.Request) -> SimulatedGateway:
    serial = normalize_serial(request.match_info["serial"])
    if gateway := request.app[SIMULATOR_KEY].gateways.get(serial):
        return gateway
    raise web.HTTPNotFound(text=f"no gateway has the serial {serial}")


def _find_device(request: web.Request) -> tuple[SimulatedDriver, SimulatedDevice]:
    serial = normalize_serial(request.match_info["serial"])
    for gateway in request.app[SIMULATOR_KEY].gateways.values():
        if device := gateway.driver.devices.get(serial):
            return gateway.driver, device
    raise web.HTTPNotFound(text=f"no device has the serial {serial}")


def _summarize_gateway(gateway: SimulatedGateway) -> schemas.GatewaySummary:
    driver = gateway.driver
    return schemas.GatewaySummary(
        serial=gateway.layout.serial,
        name=gateway.layout.name,
        behaviour=gateway.behaviour,
        is_connected=gateway.is_connected,
        is_spare=gateway.layout.is_spare,
        devices=[_summarize_device(driver, device) for device in driver.devices.values()],
    )


def _summarize_device(driver: SimulatedDriver, device: SimulatedDevice) -> schemas.DeviceSummary:
    return schemas.DeviceSummary(
        serial=device.address.serial,
        type=device.layout.type,
        name=device.layout.name,
        room=driver.get_room(device).layout.name,
        is_spare=device.layout.is_spare,
        state=device.state,
        reading=device.reading,
        blink_count=device.blink_count,
    )
