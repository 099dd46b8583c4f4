from datetime import time

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from luxward.access.models import AccessEvent, AccessGroup, DoorGrant
from luxward.accounts.models import User
from luxward.devices.models import Device, Gateway
from luxward.scenes.models import Scene, SceneAction
from luxward.sites.models import Membership, Site
from luxward.zones.models import Zone
from luxward_control.serials import derive_gateway_serial

PASSWORD = "correct horse battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    password = Password(PASSWORD)


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    user = factory.SubFactory(UserFactory)
    email = factory.SelfAttribute("user.email")
    role = "occupant"
    status = "active"


class SiteFactory(DjangoModelFactory):
    class Meta:
        model = Site
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Site {index}")
    type = "office"
    timezone = "Asia/Singapore"
    owner_membership = factory.RelatedFactory(
        MembershipFactory, "site", user=factory.SelfAttribute("site.owner"), role="owner"
    )


class ZoneFactory(DjangoModelFactory):
    class Meta:
        model = Zone

    site = factory.SubFactory(SiteFactory)
    name = factory.Sequence(lambda index: f"Zone {index}")
    artwork = "office"


class GatewayFactory(DjangoModelFactory):
    class Meta:
        model = Gateway

    site = factory.SubFactory(SiteFactory)
    serial = factory.Sequence(lambda index: derive_gateway_serial(str(index)))
    name = "Gateway"
    status = "online"
    last_seen_at = factory.LazyFunction(timezone.now)


class DeviceFactory(DjangoModelFactory):
    class Meta:
        model = Device

    zone = factory.SubFactory(ZoneFactory)
    site = factory.SelfAttribute("zone.site")
    gateway = factory.SubFactory(GatewayFactory, site=factory.SelfAttribute("..site"))
    serial = factory.Sequence(lambda index: f"00124B{index:010X}")
    type = "light"
    name = factory.Sequence(lambda index: f"Device {index}")
    state = "online"
    is_reported_online = factory.LazyAttribute(lambda device: device.state == "online")


class AccessGroupFactory(DjangoModelFactory):
    class Meta:
        model = AccessGroup

    name = factory.Sequence(lambda index: f"Group {index}")


class DoorGrantFactory(DjangoModelFactory):
    """Monday, 08:00 to 18:00."""

    class Meta:
        model = DoorGrant

    site = factory.SelfAttribute("device.site")
    days = (1,)
    start = time(8)
    end = time(18)


class AccessEventFactory(DjangoModelFactory):
    class Meta:
        model = AccessEvent

    site = factory.SelfAttribute("device.site")
    result = "granted"
    method = "card"
    at = factory.LazyFunction(timezone.now)


class SceneFactory(DjangoModelFactory):
    class Meta:
        model = Scene

    name = "Presentation"


class SceneActionFactory(DjangoModelFactory):
    class Meta:
        model = SceneAction

    scene = factory.SubFactory(SceneFactory, site=factory.SelfAttribute("..device.site"))
    action = "dim"
    value = factory.Dict({"level": 20})
