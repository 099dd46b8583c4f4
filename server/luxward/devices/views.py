from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.devices.commissioning import identify_light, retry_pairing
from luxward.devices.selectors import (
    list_discovered_devices,
    list_gateways_with_device_count,
    list_installed_devices,
)
from luxward.devices.serializers import (
    DeviceBatchInputSerializer,
    DeviceInputSerializer,
    DeviceSerializer,
    DiscoveredDeviceSerializer,
    GatewayInputSerializer,
    GatewaySerializer,
)
from luxward.devices.services import add_device, add_devices, add_gateway
from luxward.sites.permissions import get_managed_object, require_manager
from luxward.sites.responses import SiteResponse


class GatewayListView(AuthenticatedView):
    @extend_schema("listGateways", responses=GatewaySerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        gateways = list_gateways_with_device_count().filter(site=site)
        return SiteResponse(GatewaySerializer(gateways, many=True), site)

    @extend_schema("addGateway", request=GatewayInputSerializer, responses={201: GatewaySerializer})
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        gateway = add_gateway(site=site, **validate_input(GatewayInputSerializer, request.data))
        gateway = list_gateways_with_device_count().get(id=gateway.id)
        return SiteResponse(GatewaySerializer(gateway), site, status.HTTP_201_CREATED)


class DeviceListView(AuthenticatedView):
    @extend_schema("listDevices", responses=DeviceSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        devices = list_installed_devices().filter(site=site).order_by("created_at", "id")
        rows = devices.only(*DeviceSerializer().fields)
        return SiteResponse(DeviceSerializer(rows, many=True), site)

    @extend_schema("addDevice", request=DeviceInputSerializer, responses={201: DeviceSerializer})
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        device = add_device(site=site, **validate_input(DeviceInputSerializer, request.data))
        return SiteResponse(DeviceSerializer(device), site, status.HTTP_201_CREATED)


class DeviceBatchView(AuthenticatedView):
    @extend_schema(
        "addDevices",
        request=DeviceBatchInputSerializer,
        responses={201: DeviceSerializer(many=True)},
    )
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        entries = validate_input(DeviceBatchInputSerializer, request.data)["devices"]
        devices = add_devices(site=site, entries=entries)
        return SiteResponse(DeviceSerializer(devices, many=True), site, status.HTTP_201_CREATED)


class DiscoveredDeviceListView(AuthenticatedView):
    @extend_schema("listDiscoveredDevices", responses=DiscoveredDeviceSerializer(many=True))
    def get(self, request: Request, site_id: UUID) -> Response:
        devices = list_discovered_devices(require_manager(self.user, site_id).site)
        return Response(DiscoveredDeviceSerializer(devices, many=True).data)


class IdentifyDeviceView(AuthenticatedView):
    @extend_schema("identifyDevice", request=None, responses={204: None})
    def post(self, request: Request, device_id: UUID) -> Response:
        """Blink a light."""
        identify_light(get_managed_object(self.user, list_installed_devices(), device_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PairDeviceView(AuthenticatedView):
    @extend_schema("pairDevice", request=None, responses=DeviceSerializer)
    def post(self, request: Request, device_id: UUID) -> Response:
        site = get_managed_object(self.user, list_installed_devices(), device_id).site
        return SiteResponse(DeviceSerializer(retry_pairing(device_id)), site)
