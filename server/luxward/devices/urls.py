from django.urls import path

from luxward.devices import views

urlpatterns = [
    path("sites/<uuid:site_id>/gateways", views.GatewayListView.as_view()),
    path("sites/<uuid:site_id>/devices", views.DeviceListView.as_view()),
]
