from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandParser

from dev.cameras import update_stream_urls
from dev.database import connect_to_redis, create_database, drop_database
from dev.demo.seed import seed_demo_data


class Command(BaseCommand):
    help = "Create and migrate the development database, and seed it once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-seed", action="store_true", help="Add no demo data.")

    def handle(self, *args: Any, **options: Any) -> None:
        with connect_to_redis() as client:
            client.ping()
        if options["reset"]:
            drop_database()
        create_database()
        call_command("migrate", verbosity=0)
        if not options["no_seed"] and seed_demo_data():
            self.stdout.write("Added the demo sites.")
        update_stream_urls()
