from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from luxward.accounts.base_view import AuthenticatedView
from luxward.core.validation import validate_input
from luxward.devices.selectors import list_gateways_with_device_count, list_installed_devices
from luxward.devices.serializers import (
    DeviceInputSerializer,
    DeviceSerializer,
    GatewayInputSerializer,
    GatewaySerializer,
)
from luxward.devices.services import add_device, add_gateway
from luxward.sites.permissions import require_manager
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
        return SiteResponse(DeviceSerializer(devices, many=True), site)

    @extend_schema("addDevice", request=DeviceInputSerializer, responses={201: DeviceSerializer})
    def post(self, request: Request, site_id: UUID) -> Response:
        site = require_manager(self.user, site_id).site
        device = add_device(site=site, **validate_input(DeviceInputSerializer, request.data))
        return SiteResponse(DeviceSerializer(device), site, status.HTTP_201_CREATED)
