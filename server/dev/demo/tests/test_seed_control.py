from django.utils import timezone

from luxward.scenes.selectors import list_recent_runs
from luxward.sites.models import Site
from luxward.zones.models import Zone, ZoneActivity


def test_no_schedule_scene_or_closed_day_addresses_the_store_room():
    zone = Zone.objects.get(name="Store room")

    assert zone.mode == "auto"
    assert not zone.schedules.exists()
    assert not zone.closed_days.exists()
    assert not zone.devices.filter(scene_actions__isnull=False).exists()


def test_each_site_has_a_complete_and_a_partial_scene_run():
    statuses = [{run.status for run in list_recent_runs(site)} for site in Site.objects.all()]

    assert statuses == [{"done", "expired"}] * 3


def test_each_zone_has_activity():
    assert not Zone.objects.filter(activity__isnull=True).exists()


def test_no_activity_is_in_the_future():
    assert not ZoneActivity.objects.filter(at__gt=timezone.now()).exists()
