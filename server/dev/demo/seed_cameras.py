from dev.cameras import DEAD_STREAM_PATH, LIVE_STREAM_PATH, build_stream_url
from luxward.devices.services import add_device
from luxward.zones.models import Zone
from luxward_control.devices import DeviceType

# Zone name, camera name and stream path.
DEMO_CAMERAS = (
    ("Records room", "Records room camera", LIVE_STREAM_PATH),
    ("Store room", "Store room camera", LIVE_STREAM_PATH),
    ("Reception", "Entrance camera", DEAD_STREAM_PATH),
    ("Loading bay", "Dock camera", LIVE_STREAM_PATH),
)


def seed_cameras() -> None:
    for index, (zone_name, name, stream_path) in enumerate(DEMO_CAMERAS, start=1):
        zone = Zone.objects.get(name=zone_name)
        add_device(
            site=zone.site,
            gateway_id=zone.site.gateways.get().id,
            zone_id=zone.id,
            serial=f"CAM{index:05}",
            type=DeviceType.CAMERA,
            name=name,
            stream_url=build_stream_url(stream_path),
        )
