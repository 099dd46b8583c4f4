from django.urls import path

from luxward.commands import views

urlpatterns = [path("commands/<uuid:command_id>", views.CommandDetailView.as_view())]
