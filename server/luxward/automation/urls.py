from django.urls import path

from luxward.automation import views

urlpatterns = [path("commands", views.CommandListView.as_view())]
