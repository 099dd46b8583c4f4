from django.urls import path

from luxward.schedules import views

urlpatterns = [
    path("sites/<uuid:site_id>/schedules", views.SiteScheduleListView.as_view()),
    path("zones/<uuid:zone_id>/schedules", views.ZoneScheduleListView.as_view()),
    path("schedules/<uuid:schedule_id>", views.ScheduleDetailView.as_view()),
    path("schedules/<uuid:schedule_id>/copy", views.ScheduleCopyView.as_view()),
    path("sites/<uuid:site_id>/closed-days", views.ClosedDayListView.as_view()),
    path("closed-days/<uuid:closed_day_id>", views.ClosedDayDetailView.as_view()),
]
