import pytest
from django.db import transaction

from dev.demo.seed import seed_demo_data


@pytest.fixture(scope="module")
def seeded_database(django_db_setup, django_db_blocker):
    """Seed once for each module. `db` rolls each test back to a savepoint in this transaction."""
    with django_db_blocker.unblock(), transaction.atomic():
        seed_demo_data()
        yield
        transaction.set_rollback(True)


@pytest.fixture(autouse=True)
def demo_data(seeded_database, db):
    """Give every test of this directory the seeded database."""
