from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.devices.selectors import list_installed_devices
from luxward.devices.serializers import DeviceChangesSerializer, DeviceSerializer
from luxward.sites.permissions import get_managed_object
from luxward.sites.responses import SiteResponse
from luxward.workflows.devices.services import update_device


class DeviceDetailView(AuthenticatedView):
    @extend_schema("updateDevice", request=DeviceChangesSerializer, responses=DeviceSerializer)
    def patch(self, request: Request, device_id: UUID) -> Response:
        site = get_managed_object(self.user, list_installed_devices(), device_id).site
        changes = validate_input(DeviceChangesSerializer, request.data, partial=True)
        return SiteResponse(DeviceSerializer(update_device(device_id=device_id, **changes)), site)
