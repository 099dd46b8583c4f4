"""Who may call each route. `{name}` is the id of that attribute of the `rows` fixture."""

import re
from uuid import uuid4

from tests.factories import PASSWORD

PLACEHOLDER = re.compile(r"{(\w+)(?:\.(\w+))?}")

OK = "ok"
# Expected results for: owner, manager, occupant, revoked member, non-member, anonymous.
PUBLIC = (OK, OK, OK, OK, OK, OK)
SIGNED_IN = (OK, OK, OK, OK, OK, 401)
MEMBERS = (OK, OK, OK, 404, 404, 401)
MANAGERS = (OK, OK, 403, 404, 404, 401)
OWNER = (OK, 403, 403, 404, 404, 401)

NAME = {"name": "Name"}
WINDOW = {"days": [1], "from": "08:00", "to": "18:00", "membershipId": "{membership}"}
DEVICE = NAME | {"serial": "A1B2", "type": "light", "zoneId": "{zone}", "gatewayId": "{gateway}"}
COMMAND = {"id": str(uuid4()), "action": "on"}
SCHEDULE = {"days": [1], "start": "08:00", "end": "18:00", "targetMode": "off"}
DATES = {"firstDate": "2027-03-01", "lastDate": "2027-03-01"}
CLOSED_DAY = NAME | DATES | {"mode": "off", "zoneIds": ["{zone}"]}
SCENE = NAME | {"actions": [{"deviceId": "{device}", "action": "on"}]}

ROUTES = [
    ("GET /health", PUBLIC, None),
    ("GET /join", PUBLIC, None),
    ("POST /auth/signup", PUBLIC, {"email": "new@example.com", "password": PASSWORD}),
    ("POST /auth/signin", PUBLIC, {"email": "{membership.email}", "password": PASSWORD}),
    ("POST /auth/signout", SIGNED_IN, None),
    ("GET /me", SIGNED_IN, None),
    ("GET /timezones", SIGNED_IN, None),
    ("GET /sites", SIGNED_IN, None),
    ("POST /sites", SIGNED_IN, NAME | {"type": "store", "timezone": "UTC"}),
    # Zones, devices and commands
    ("GET /sites/{site}/zones", MEMBERS, None),
    ("POST /sites/{site}/zones", MANAGERS, NAME),
    ("GET /zones/{zone}", MEMBERS, None),
    ("GET /zones/{other_zone}", MANAGERS, None),
    ("PATCH /zones/{zone}", MANAGERS, NAME),
    ("DELETE /zones/{zone}", MANAGERS, None),
    ("GET /sites/{site}/gateways", MANAGERS, None),
    ("POST /sites/{site}/gateways", MANAGERS, {"serial": "GW" + "A" * 20}),
    ("GET /sites/{site}/devices", MANAGERS, None),
    ("POST /sites/{site}/devices", MANAGERS, DEVICE),
    ("POST /commands", MANAGERS, COMMAND | {"deviceId": "{device}"}),
    ("POST /commands", MANAGERS, COMMAND | {"zoneId": "{zone}"}),
    ("GET /commands/{command}", MANAGERS, None),
    # People
    ("POST /invitations/preview", PUBLIC, {"inviteCode": "{invitation.inviteCode}"}),
    (
        "POST /invitations/accept",
        (400, 400, 400, 400, 400, 401),  # The code is for none of these addresses.
        {"inviteCode": "{invitation.inviteCode}"},
    ),
    ("POST /sites/{site}/leave", (403, OK, OK, 404, 404, 401), None),
    ("GET /sites/{site}/memberships", MANAGERS, None),
    ("POST /sites/{site}/memberships", MANAGERS, {"email": "a@example.com", "role": "manager"}),
    (
        "POST /sites/{site}/memberships/batch",
        MANAGERS,
        {"emails": ["a@example.com"], "role": "manager"},
    ),
    ("GET /memberships/{membership}", MANAGERS, None),
    ("PATCH /memberships/{membership}", MANAGERS, {"role": "manager"}),
    ("POST /memberships/{membership}/revoke", MANAGERS, None),
    ("POST /memberships/{membership}/transfer-ownership", OWNER, None),
    ("POST /memberships/{invitation}/resend", MANAGERS, None),
    # Doors
    ("GET /sites/{site}/doors", MEMBERS, None),
    ("PATCH /doors/{door}", MANAGERS, NAME),
    ("POST /doors/{door}/open", (OK, OK, OK, 403, 404, 401), None),
    ("POST /doors/{other_door}/open", (OK, OK, 403, 403, 404, 401), None),
    ("GET /sites/{site}/door-grants", MANAGERS, None),
    ("POST /sites/{site}/door-grants", MANAGERS, WINDOW | {"deviceId": "{door}"}),
    ("POST /sites/{site}/door-grants/batch", MANAGERS, WINDOW | {"deviceIds": ["{door}"]}),
    ("PATCH /door-grants/{grant}", MANAGERS, {"to": "19:00"}),
    ("DELETE /door-grants/{grant}", MANAGERS, None),
    ("GET /sites/{site}/access-groups", MANAGERS, None),
    ("POST /sites/{site}/access-groups", MANAGERS, NAME),
    ("PATCH /access-groups/{group}", MANAGERS, NAME),
    ("DELETE /access-groups/{group}", MANAGERS, None),
    ("GET /sites/{site}/access-events", MEMBERS, None),
    ("GET /sites/{site}/access-events/export", MANAGERS, None),
    # Schedules and scenes
    ("PATCH /sites/{site}", OWNER, NAME),
    ("GET /zones/{zone}/activity", MANAGERS, None),
    ("GET /sites/{site}/schedules", MANAGERS, None),
    ("GET /zones/{zone}/schedules", MANAGERS, None),
    ("POST /zones/{zone}/schedules", MANAGERS, SCHEDULE),
    ("PATCH /schedules/{schedule}", MANAGERS, SCHEDULE),
    ("DELETE /schedules/{schedule}", MANAGERS, None),
    ("POST /schedules/{schedule}/copy", MANAGERS, {"zoneIds": ["{other_zone}"]}),
    ("GET /sites/{site}/closed-days", MANAGERS, None),
    ("POST /sites/{site}/closed-days", MANAGERS, CLOSED_DAY),
    ("PUT /closed-days/{closed_day}", MANAGERS, CLOSED_DAY),
    ("DELETE /closed-days/{closed_day}", MANAGERS, None),
    ("GET /sites/{site}/scenes", MANAGERS, None),
    ("POST /sites/{site}/scenes", MANAGERS, SCENE),
    ("GET /sites/{site}/scene-runs", MANAGERS, None),
    ("PUT /scenes/{scene}", MANAGERS, SCENE),
    ("DELETE /scenes/{scene}", MANAGERS, None),
    ("POST /commands", MANAGERS, COMMAND | {"action": "scene", "value": {"sceneId": "{scene}"}}),
    # Occupancy, alerts and push
    ("GET /zones/{zone}/timeline", MANAGERS, None),
    ("GET /zones/{zone}/suggestions", MANAGERS, None),
    ("PATCH /devices/{device}", MANAGERS, NAME),
    ("GET /alerts?siteId={site}", MANAGERS, None),
    ("GET /alerts/{alert}", MANAGERS, None),
    ("POST /alerts/{alert}/ack", MANAGERS, None),
    ("GET /sites/{site}/notification-preferences", MANAGERS, None),
    ("PUT /sites/{site}/notification-preferences", MANAGERS, {"mutedAlertKinds": []}),
    ("PUT /me/push-token", SIGNED_IN, {"token": "phone"}),
    (f"POST /pushes/{uuid4()}/confirm", SIGNED_IN, None),
    # Energy
    ("GET /sites/{site}/energy", MANAGERS, None),
    ("GET /sites/{site}/energy/export", MANAGERS, None),
    ("GET /sites/{site}/occupancy-heatmap", MANAGERS, None),
    # Devices and deletion
    ("POST /sites/{site}/devices/batch", MANAGERS, {"devices": [DEVICE]}),
    ("GET /sites/{site}/discovered-devices", MANAGERS, None),
    ("DELETE /devices/{device}", MANAGERS, None),
    ("GET /devices/{device}/history", MANAGERS, None),
    ("POST /devices/{device}/identify", MANAGERS, None),
    ("POST /devices/{device}/pair", MANAGERS, None),
    ("PATCH /gateways/{gateway}", MANAGERS, NAME),
    ("DELETE /gateways/{gateway}", MANAGERS, None),
    ("DELETE /sites/{site}?name=Harbour+Office", OWNER, None),
    # Account
    ("PATCH /me", SIGNED_IN, {"locale": "vi"}),
    ("PUT /me/photo", (415, 415, 415, 415, 415, 401), NAME),  # It takes multipart data.
    ("DELETE /me/photo", SIGNED_IN, None),
    ("GET /users/{user}/photo", MEMBERS, None),
    ("POST /me/password", SIGNED_IN, {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    ("POST /me/delete", (400, OK, OK, OK, 400, 401), {"password": PASSWORD}),  # 400: owns a site.
    ("POST /auth/signout-everywhere", SIGNED_IN, None),
    ("POST /auth/password-reset", PUBLIC, {"email": "{user.email}"}),
    (
        "POST /auth/password-reset/confirm",
        PUBLIC,
        {"email": "{user.email}", "code": "{reset.code}", "password": PASSWORD},
    ),
]


def fill_placeholders(text, rows):
    return PLACEHOLDER.sub(
        lambda match: str(getattr(getattr(rows, match[1]), match[2] or "id")), text
    )
