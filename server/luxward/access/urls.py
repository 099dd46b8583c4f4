from django.urls import path

from luxward.access.doors import views as door_views
from luxward.access.grants import views as grant_views
from luxward.access.groups import views as group_views
from luxward.access.log import views as log_views

urlpatterns = [
    path("sites/<uuid:site_id>/doors", door_views.DoorListView.as_view()),
    path("doors/<uuid:door_id>", door_views.DoorDetailView.as_view()),
    path("doors/<uuid:door_id>/open", door_views.OpenDoorView.as_view()),
    path("sites/<uuid:site_id>/door-grants", grant_views.GrantListView.as_view()),
    path("sites/<uuid:site_id>/door-grants/batch", grant_views.GrantBatchView.as_view()),
    path("door-grants/<uuid:grant_id>", grant_views.GrantDetailView.as_view()),
    path("sites/<uuid:site_id>/access-groups", group_views.GroupListView.as_view()),
    path("access-groups/<uuid:group_id>", group_views.GroupDetailView.as_view()),
    path("sites/<uuid:site_id>/access-events", log_views.AccessEventListView.as_view()),
    path("sites/<uuid:site_id>/access-events/export", log_views.AccessEventExportView.as_view()),
]
