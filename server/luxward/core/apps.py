from django.apps import AppConfig


class CoreConfig(AppConfig):
    name = "luxward.core"

    def ready(self) -> None:
        import luxward.core.lookups  # noqa: F401
