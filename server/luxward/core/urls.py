from django.urls import path

from luxward.core import views

urlpatterns = [path("health", views.get_health)]
