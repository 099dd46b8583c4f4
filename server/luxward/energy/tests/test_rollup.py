from unittest.mock import Mock

from django.utils import timezone

from luxward.energy.tasks import roll_up_buckets
from tests.factories import SiteFactory
from tests.helpers import parse_site_time


def test_failing_site_does_not_block_the_next_one(monkeypatch, site):
    SiteFactory(rolled_up_at=parse_site_time("08:00"))
    rebuild_buckets = Mock(side_effect=[RuntimeError, None])
    monkeypatch.setattr("luxward.energy.rollup.rebuild_energy_buckets", rebuild_buckets)

    roll_up_buckets()

    site.refresh_from_db()
    assert site.rolled_up_at == timezone.now()
