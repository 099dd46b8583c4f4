from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.devices.selectors import list_gateways_with_device_count, list_installed_devices
from luxward.devices.serializers import (
    DeviceChangesSerializer,
    DeviceSerializer,
    GatewayChangesSerializer,
    GatewaySerializer,
)
from luxward.sites.permissions import get_managed_object
from luxward.sites.responses import SiteResponse
from luxward.workflows.devices import services
from luxward.workflows.devices.history import list_history_points
from luxward.workflows.devices.serializers import HistoryPointSerializer


class DeviceDetailView(AuthenticatedView):
    @extend_schema("updateDevice", request=DeviceChangesSerializer, responses=DeviceSerializer)
    @transaction.atomic
    def patch(self, request: Request, device_id: UUID) -> Response:
        device = get_managed_object(self.user, list_installed_devices(), device_id)
        changes = validate_input(DeviceChangesSerializer, request.data, partial=True)
        if "zone_id" in changes:
            services.move_device(device=device, zone_id=changes.pop("zone_id"))
        updated_device = services.update_device(device_id=device_id, **changes)
        return SiteResponse(DeviceSerializer(updated_device), device.site)

    @extend_schema("removeDevice", responses={204: None})
    def delete(self, request: Request, device_id: UUID) -> Response:
        """Keeps the device's history and frees its serial."""
        services.remove_device(get_managed_object(self.user, list_installed_devices(), device_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceHistoryView(AuthenticatedView):
    @extend_schema("getDeviceHistory", responses=HistoryPointSerializer(many=True))
    def get(self, request: Request, device_id: UUID) -> Response:
        """The last 24 hours, in 15-minute points."""
        device = get_managed_object(self.user, list_installed_devices(), device_id)
        return SiteResponse(
            HistoryPointSerializer(list_history_points(device), many=True), device.site
        )


class GatewayDetailView(AuthenticatedView):
    @extend_schema("updateGateway", request=GatewayChangesSerializer, responses=GatewaySerializer)
    def patch(self, request: Request, gateway_id: UUID) -> Response:
        gateway = get_managed_object(self.user, list_gateways_with_device_count(), gateway_id)
        services.rename_gateway(
            gateway=gateway, **validate_input(GatewayChangesSerializer, request.data)
        )
        return SiteResponse(GatewaySerializer(gateway), gateway.site)

    @extend_schema("removeGateway", responses={204: None})
    def delete(self, request: Request, gateway_id: UUID) -> Response:
        """Also removes the gateway's devices."""
        gateway = get_managed_object(self.user, list_gateways_with_device_count(), gateway_id)
        services.remove_gateway(gateway)
        return Response(status=status.HTTP_204_NO_CONTENT)
