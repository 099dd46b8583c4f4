from django.urls import path

from luxward.alerts import views

urlpatterns = [
    path("alerts", views.AlertListView.as_view()),
    path("alerts/<uuid:alert_id>", views.AlertDetailView.as_view()),
    path("alerts/<uuid:alert_id>/ack", views.AcknowledgeAlertView.as_view()),
    path(
        "sites/<uuid:site_id>/notification-preferences", views.NotificationPreferencesView.as_view()
    ),
]
