from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.automation.user_commands import (
    CommandRequest,
    send_device_command,
    send_scene_command,
    send_zone_command,
)
from luxward.commands.models import CommandAction
from luxward.commands.selectors import list_commands_with_results
from luxward.commands.serializers import CommandInputSerializer, CommandSerializer
from luxward.core.validation import validate_input
from luxward.devices.selectors import list_installed_devices
from luxward.scenes.models import Scene
from luxward.sites.permissions import get_managed_object
from luxward.sites.responses import SiteResponse
from luxward.zones.models import Zone


class CommandListView(AuthenticatedView):
    @extend_schema(
        "createCommand", request=CommandInputSerializer, responses={201: CommandSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(CommandInputSerializer, request.data)
        command_request = CommandRequest(
            id=data["id"], user=self.user, action=data["action"], value=data["value"]
        )
        if data["action"] == CommandAction.SCENE:
            scene = get_managed_object(self.user, Scene.objects.all(), data["value"]["scene_id"])
            send_scene_command(scene, command_request)
        elif "device_id" in data:
            device = get_managed_object(self.user, list_installed_devices(), data["device_id"])
            send_device_command(device.id, command_request)
        else:
            zone = get_managed_object(self.user, Zone.objects.all(), data["zone_id"])
            send_zone_command(zone.id, command_request)

        command = list_commands_with_results().get(id=command_request.id)
        return SiteResponse(CommandSerializer(command), command.site, status.HTTP_201_CREATED)
