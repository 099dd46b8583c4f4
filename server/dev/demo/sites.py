"""The three demo sites and the spare gateway."""

from dataclasses import replace

from dev.demo.description import (
    AIRCON_METER,
    LIGHTING_METER,
    SENSORS,
    DemoSite,
    DemoZone,
    build_aircon,
    build_door,
    build_lights,
    derive_demo_secret,
)
from dev.simulator.layout import DeviceLayout, GatewayLayout, OccupancyPattern, RoomLayout
from luxward_control.devices import DeviceType

ALEX = "alex@example.com"
MINH = "minh@example.com"

# Cleaners, guards and night shifts keep every off-peak share above zero.
DESK_WORK = OccupancyPattern(
    range(8, 19), peak_share=0.97, off_peak_share=0.5, mean_visit_minutes=25
)
MEETINGS = OccupancyPattern(range(9, 18), peak_share=0.5, off_peak_share=0.1, mean_visit_minutes=12)
FOOTFALL = OccupancyPattern(range(7, 21), peak_share=0.6, off_peak_share=0.4, mean_visit_minutes=1)
ERRANDS = OccupancyPattern(range(6, 20), peak_share=0.2, off_peak_share=0.08, mean_visit_minutes=2)
SHOPPING = OccupancyPattern(range(7, 23), peak_share=0.97, off_peak_share=0.6, mean_visit_minutes=8)

HARBOUR_POINT = DemoSite(
    name="Harbour Point Office",
    type="office",
    timezone="Asia/Singapore",
    lat=1.2839,
    lng=103.8515,
    owner_email=ALEX,
    gateway_name="Level 2 gateway",
    baseline_kwh_per_day=88,
    tariff_per_kwh=0.31,
    currency="SGD",
    zones=(
        DemoZone(
            name="Open office",
            artwork="office",
            occupancy=DESK_WORK,
            lux_target=500,
            noon_daylight_lux=260,
            full_lamp_lux=680,
            devices=(
                *build_lights("Window row", "Centre row", "Back row", "Pantry", power_kw=0.35),
                build_aircon(power_kw=2.2),
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Meeting room",
            artwork="meeting",
            occupancy=MEETINGS,
            vacancy_timeout_min=5,
            noon_daylight_lux=180,
            devices=(
                *build_lights("Table pendant", "Wall lights", power_kw=0.15),
                build_aircon(power_kw=0.9),
                *SENSORS,
                DeviceLayout(DeviceType.LIGHT, "Floor lamp", power_kw=0.04, is_spare=True),
            ),
        ),
        # No occupancy pattern: it stays dark until someone triggers its motion sensor.
        DemoZone(
            name="Store room",
            artwork="warehouse",
            vacancy_timeout_min=1,
            full_lamp_lux=220,
            ambient_temperature_c=25.5,
            devices=(
                *build_lights("Ceiling light", "Shelf lights", power_kw=0.08),
                build_door("Store room door"),
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Corridor",
            artwork="corridor",
            occupancy=FOOTFALL,
            vacancy_timeout_min=2,
            full_lamp_lux=180,
            ambient_temperature_c=24.5,
            devices=(*build_lights("East end", "West end", power_kw=0.12), *SENSORS),
        ),
        DemoZone(
            name="Reception",
            artwork="lobby",
            occupancy=FOOTFALL,
            lux_target=300,
            noon_daylight_lux=240,
            full_lamp_lux=420,
            devices=(
                *build_lights("Front desk", "Lounge pendants", power_kw=0.18),
                build_aircon(power_kw=1),
                build_door("Main entrance"),
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Server room",
            artwork="empty",
            occupancy=ERRANDS,
            vacancy_timeout_min=3,
            ambient_temperature_c=30,
            is_always_cooled=True,
            devices=(
                *build_lights("Rack lights", power_kw=0.08),
                build_aircon(power_kw=0.7),
                build_door("Server room door"),
                LIGHTING_METER,
                AIRCON_METER,
                *SENSORS,
            ),
        ),
        # Zones with an Anti-theft schedule have no occupancy pattern, which would raise intrusions.
        DemoZone(
            name="Records room",
            artwork="warehouse",
            vacancy_timeout_min=1,
            devices=(*build_lights("Aisle lights", power_kw=0.08), *SENSORS),
        ),
    ),
)

GREEN_BASKET = DemoSite(
    name="Green Basket Market",
    type="supermarket",
    timezone="Asia/Ho_Chi_Minh",
    lat=10.8032,
    lng=106.7329,
    owner_email=ALEX,
    gateway_name="Market gateway",
    baseline_kwh_per_day=260,
    tariff_per_kwh=3100,
    currency="VND",
    zones=(
        DemoZone(
            name="Fresh produce",
            artwork="supermarket",
            occupancy=SHOPPING,
            full_lamp_lux=750,
            devices=(
                *build_lights("Fruit stands", "Vegetable stands", "Chiller wall", power_kw=0.9),
                build_aircon(power_kw=7),
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Checkouts",
            artwork="store",
            occupancy=SHOPPING,
            lux_target=600,
            noon_daylight_lux=300,
            full_lamp_lux=750,
            devices=(
                *build_lights("Till lights", "Window display", power_kw=0.7),
                build_aircon(power_kw=4.5),
                build_door("Staff entrance"),
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Loading bay",
            artwork="warehouse",
            occupancy=ERRANDS,
            vacancy_timeout_min=5,
            full_lamp_lux=240,
            devices=(
                *build_lights("Dock lights", "Racking lights", power_kw=0.4),
                build_door("Loading bay door"),
                LIGHTING_METER,
                AIRCON_METER,
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Cash office",
            artwork="office",
            devices=(*build_lights("Desk lights", power_kw=0.06), *SENSORS),
        ),
    ),
)

RIVERSIDE = DemoSite(
    name="Riverside Car Park",
    type="parking",
    timezone="Europe/London",
    lat=51.4584,
    lng=-0.3072,
    owner_email=MINH,
    gateway_name="Car park gateway",
    baseline_kwh_per_day=None,
    tariff_per_kwh=0.26,
    currency="GBP",
    zones=(
        DemoZone(
            name="Ground level",
            artwork="parking",
            occupancy=FOOTFALL,
            vacancy_timeout_min=3,
            noon_daylight_lux=140,
            full_lamp_lux=110,
            ambient_temperature_c=14,
            devices=(
                *build_lights("Entry ramp", "North bays", "South bays", power_kw=0.3),
                LIGHTING_METER,
                *SENSORS,
            ),
        ),
        DemoZone(
            name="Basement",
            artwork="parking",
            occupancy=ERRANDS,
            vacancy_timeout_min=3,
            full_lamp_lux=100,
            ambient_temperature_c=15,
            devices=(*build_lights("Down ramp", "Charging bays", power_kw=0.3), *SENSORS),
        ),
        DemoZone(
            name="Stairwell",
            artwork="corridor",
            occupancy=FOOTFALL,
            vacancy_timeout_min=2,
            full_lamp_lux=150,
            ambient_temperature_c=16,
            devices=(
                *build_lights("Upper landing", "Lower landing", power_kw=0.05),
                build_door("Street door"),
                *SENSORS,
            ),
        ),
    ),
)

SPARE_DEVICES = (
    *build_lights("Light 1", "Light 2", power_kw=0.1),
    build_aircon(power_kw=1),
    build_door("Door"),
    DeviceLayout(DeviceType.METER, "Meter"),
    *SENSORS,
)
SPARE_GATEWAY = GatewayLayout(
    name="Spare gateway",
    secret=derive_demo_secret("Spare gateway"),
    timezone=HARBOUR_POINT.timezone,
    is_spare=True,
    rooms=(
        RoomLayout(
            name="Spare room",
            noon_daylight_lux=150,
            devices=tuple(replace(device, is_spare=True) for device in SPARE_DEVICES),
        ),
    ),
)

DEMO_SITES = (HARBOUR_POINT, GREEN_BASKET, RIVERSIDE)
DEMO_GATEWAYS = (*(site.gateway for site in DEMO_SITES), SPARE_GATEWAY)
