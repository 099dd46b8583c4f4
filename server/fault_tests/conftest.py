import pytest

from fault_tests.stack import run_stack


@pytest.fixture(scope="session")
def stack(tmp_path_factory, django_db_blocker):
    with django_db_blocker.unblock(), run_stack(tmp_path_factory.mktemp("stack")) as stack:
        yield stack
