from typing import Any

from django.core.management.base import BaseCommand

from dev.database import drop_database


class Command(BaseCommand):
    help = "Delete the development database, its Redis keys and its state directory."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        drop_database()
