from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.commands.serializers import CommandSerializer
from luxward.core.validation import validate_input
from luxward.scenes.models import Scene
from luxward.scenes.selectors import list_recent_runs, list_scenes
from luxward.scenes.serializers import SceneInputSerializer, SceneSerializer
from luxward.scenes.services import save_scene
from luxward.sites.permissions import get_managed_object, require_manager
from luxward.sites.responses import SiteResponse
from luxward.workflows.scenes.services import delete_scene


class SceneListView(AuthenticatedView):
    @extend_schema("listScenes", responses=SceneSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        return Response(SceneSerializer(list_scenes().filter(site=site), many=True).data)

    @extend_schema("createScene", request=SceneInputSerializer, responses={201: SceneSerializer})
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        scene = save_scene(site=site, **validate_input(SceneInputSerializer, request.data))
        return Response(SceneSerializer(scene).data, status.HTTP_201_CREATED)


class SceneDetailView(AuthenticatedView):
    @extend_schema("updateScene", request=SceneInputSerializer, responses=SceneSerializer)
    def put(self, request: Request, scene_id: UUID) -> Response:
        site = get_managed_object(self.user, Scene.objects.all(), scene_id).site
        fields = validate_input(SceneInputSerializer, request.data)
        return Response(SceneSerializer(save_scene(site=site, scene_id=scene_id, **fields)).data)

    @extend_schema("deleteScene", responses={204: None})
    def delete(self, request: Request, scene_id: UUID) -> Response:
        """Also deletes the schedules that run the scene."""
        delete_scene(get_managed_object(self.user, Scene.objects.all(), scene_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class SceneRunListView(AuthenticatedView):
    @extend_schema("listSceneRuns", responses=CommandSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        """The latest ten runs, newest first."""
        site = require_manager(self.user, site_id).site
        return SiteResponse(CommandSerializer(list_recent_runs(site), many=True), site)
