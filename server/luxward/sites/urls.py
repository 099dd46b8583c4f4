from django.urls import path

from luxward.sites import views

urlpatterns = [path("timezones", views.TimezoneListView.as_view())]
