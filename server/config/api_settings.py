"""Settings of Django REST framework and of the OpenAPI generator."""

from typing import Any

import environ

env = environ.Env()

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["luxward.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["djangorestframework_camel_case.parser.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["luxward.core.camel_case.CamelCaseRenderer"],
    "DEFAULT_SCHEMA_CLASS": "luxward.core.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "luxward.core.negotiation.FixedContentNegotiation",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "DEFAULT_THROTTLE_CLASSES": [
        "luxward.core.throttles.RequestRateThrottle",
        "rest_framework.throttling.ScopedRateThrottle",
    ],
    "DEFAULT_THROTTLE_RATES": {
        "user": "1200/minute",
        "sign_up": "60/hour",
        "sign_in": "30/minute",
        "invite_code": "30/minute",
        "open_door": "60/minute",
        "password_check": "20/hour",
        "password_reset": "20/hour",
    },
    # With 0, X-Forwarded-For is ignored, so a client cannot choose its own throttle key.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "luxward.core.error_format.ErrorHandler",
    "EXCEPTION_FORMATTER_CLASS": "luxward.core.error_format.ErrorFormatter",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Luxward API",
    "VERSION": "1",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "OAS_VERSION": "3.1.0",
    "POSTPROCESSING_HOOKS": [
        "luxward.sockets.schema.add_event_components",
        "luxward.core.schema.camelize_path_parameters",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
    "ENUM_NAME_OVERRIDES": {
        "AccessMethod": "luxward_control.devices.AccessMethod",
        "AccessResult": "luxward_control.devices.AccessResult",
        "AssignableRole": "luxward.sites.models.AssignableRole",
        "DenialReason": "luxward.access.models.DenialReason",
        "MembershipStatus": "luxward.sites.models.MembershipStatus",
        "SkipReason": "luxward.workflows.invitations.services.SkipReason",
        "ActivityKind": "luxward.zones.models.ActivityKind",
        "Cause": "luxward.zones.models.Cause",
        "ClosedMode": "luxward.zones.models.ClosedMode",
        "SceneIcon": "luxward.scenes.models.SceneIcon",
        "AlertKind": "luxward.alerts.models.AlertKind",
        "AlertState": "luxward.alerts.models.AlertState",
        "BaselineOrigin": "luxward.energy.baseline.BaselineOrigin",
        "Locale": "luxward.accounts.models.Locale",
        "AirconMode": "luxward_control.devices.AirconMode",
        "CommandAction": "luxward.commands.models.CommandAction",
        "CommandError": "luxward.commands.models.CommandError",
        "CommandStatus": "luxward.commands.models.CommandStatus",
        "DeviceState": "luxward.devices.models.DeviceState",
        "DeviceType": "luxward_control.devices.DeviceType",
        "ErrorType": "luxward.core.error_format.ErrorType",
        "FanMode": "luxward_control.devices.FanMode",
        "GatewayStatus": "luxward.devices.models.GatewayStatus",
        "OccupancyStatus": "luxward_control.occupancy.OccupancyStatus",
        "ReadingKind": "luxward_control.devices.ReadingKind",
        "Role": "luxward.sites.models.Role",
        "SiteType": "luxward.sites.models.SiteType",
        "ZoneArtworkKind": "luxward.zones.artwork.ZoneArtwork",
        "ZoneMode": "luxward_control.modes.ZoneMode",
        "ZoneStatusCode": "luxward_control.zone_state.StatusCode",
    },
}
