from django.urls import path

from luxward.occupancy import views

urlpatterns = [
    path("zones/<uuid:zone_id>/timeline", views.ZoneTimelineView.as_view()),
    path("zones/<uuid:zone_id>/suggestions", views.ZoneSuggestionsView.as_view()),
]
