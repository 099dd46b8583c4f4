from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.access.doors.selectors import list_doors, list_managed_doors, list_permitted_doors
from luxward.access.doors.serializers import (
    DoorInputSerializer,
    DoorSerializer,
    OpenDoorInputSerializer,
)
from luxward.access.doors.services import open_door, update_door
from luxward.access.labels import DENIAL_LABELS
from luxward.accounts.base_view import AuthenticatedView
from luxward.commands.serializers import CommandSerializer
from luxward.core.validation import validate_input
from luxward.sites.permissions import get_managed_object, require_member
from luxward.sites.responses import SiteResponse


class DoorListView(AuthenticatedView):
    @extend_schema("listDoors", responses=DoorSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        """An occupant gets the doors that they can open now or later."""
        membership = require_member(self.user, site_id)
        doors = list_permitted_doors(membership)
        return SiteResponse(DoorSerializer(doors, many=True), membership.site)


class DoorDetailView(AuthenticatedView):
    @extend_schema("updateDoor", request=DoorInputSerializer, responses=DoorSerializer)
    def patch(self, request: Request, door_id: UUID) -> Response:
        site = get_managed_object(self.user, list_doors(), door_id).site
        changes = validate_input(DoorInputSerializer, request.data, partial=True)
        update_door(door_id=door_id, **changes)
        [door] = list_managed_doors(list_doors().filter(id=door_id))
        return SiteResponse(DoorSerializer(door), site)


class OpenDoorView(AuthenticatedView):
    throttle_scope = "open_door"

    @extend_schema("openDoor", request=OpenDoorInputSerializer, responses={201: CommandSerializer})
    def post(self, request: Request, door_id: UUID) -> Response:
        """A denial is a 403 whose code is a `DenialReason`."""
        data = validate_input(OpenDoorInputSerializer, request.data)
        command_id = data.get("command_id") or uuid4()
        event = open_door(user=self.user, door_id=door_id, command_id=command_id)
        if event.command is None:
            raise PermissionDenied(DENIAL_LABELS[event.reason], code=str(event.reason))
        return SiteResponse(CommandSerializer(event.command), event.site, status.HTTP_201_CREATED)
