from django.urls import path

from luxward.energy import views

urlpatterns = [
    path("sites/<uuid:site_id>/energy", views.EnergyView.as_view()),
    path("sites/<uuid:site_id>/energy/export", views.EnergyExportView.as_view()),
    path("sites/<uuid:site_id>/occupancy-heatmap", views.OccupancyHeatmapView.as_view()),
]
