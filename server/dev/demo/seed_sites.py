"""Sites, zones and devices. The devices stay pending until the simulator confirms them."""

from dev.demo.description import DemoSite, DemoZone
from dev.demo.sites import DEMO_SITES
from luxward.accounts.models import User
from luxward.devices.models import Gateway
from luxward.devices.services import add_device, add_gateway
from luxward.sites.services import create_site
from luxward.zones.services import create_zone


def seed_sites() -> None:
    for demo_site in DEMO_SITES:
        site = create_site(
            owner=User.objects.get(email=demo_site.owner_email),
            name=demo_site.name,
            type=demo_site.type,
            timezone=demo_site.timezone,
            lat=demo_site.lat,
            lng=demo_site.lng,
        )
        gateway = add_gateway(
            site=site, serial=demo_site.gateway.serial, name=demo_site.gateway_name
        )
        for demo_zone in demo_site.zones:
            _seed_zone(gateway, demo_site, demo_zone)


def _seed_zone(gateway: Gateway, demo_site: DemoSite, demo_zone: DemoZone) -> None:
    zone = create_zone(
        site=gateway.site,
        name=demo_zone.name,
        artwork=demo_zone.artwork,
        vacancy_timeout_min=demo_zone.vacancy_timeout_min,
        lux_target=demo_zone.lux_target,
    )
    for device in demo_zone.devices:
        if not device.is_spare:
            add_device(
                site=gateway.site,
                gateway_id=gateway.id,
                zone_id=zone.id,
                serial=demo_site.gateway.derive_device_serial(demo_zone, device),
                type=device.type,
                name=device.name,
            )
