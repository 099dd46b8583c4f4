from django.urls import path

from luxward.workflows.sites import views as site_views
from luxward.workflows.zones import views as zone_views

urlpatterns = [
    path("sites", site_views.SiteListView.as_view()),
    path("sites/<uuid:site_id>/zones", zone_views.ZoneListView.as_view()),
    path("zones/<uuid:zone_id>", zone_views.ZoneDetailView.as_view()),
]
