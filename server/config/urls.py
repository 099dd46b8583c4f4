from django.urls import include, path

urlpatterns = [
    path("", include("luxward.core.urls")),
    path("", include("luxward.accounts.urls")),
    path("", include("luxward.sites.urls")),
    path("", include("luxward.devices.urls")),
    path("", include("luxward.commands.urls")),
    path("", include("luxward.access.urls")),
    path("", include("luxward.schedules.urls")),
    path("", include("luxward.alerts.urls")),
    path("", include("luxward.notifications.urls")),
    path("", include("luxward.occupancy.urls")),
    path("", include("luxward.energy.urls")),
    path("", include("luxward.automation.urls")),
    path("", include("luxward.workflows.urls")),
]

handler404 = "luxward.core.views.handle_not_found"
