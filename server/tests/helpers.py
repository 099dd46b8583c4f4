from contextlib import contextmanager
from datetime import datetime, time, timedelta
from io import BytesIO
from operator import itemgetter
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection, transaction
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from PIL import Image
from rest_framework.test import APIClient

from luxward.accounts.services import create_session_token
from luxward.workflows.tasks import SWEEP_STEPS

START_TIME = datetime(2027, 1, 4, 9, 0, tzinfo=ZoneInfo("Asia/Singapore"))
DAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]

# Items of the list that `FakeGateway.execute_commands` returns.
FULL_ON = ("dim", {"level": 100})
OFF = ("off", {})


def parse_site_time(text):
    """Return "09:30" or "Tue 09:30" in the week of START_TIME, which is a Monday."""
    day_name, _, clock_time = text.rpartition(" ")
    date = START_TIME.date() + timedelta(days=DAY_NAMES.index(day_name or "Mon"))
    return datetime.combine(date, time.fromisoformat(clock_time), START_TIME.tzinfo)


def run_commit_hooks():
    """Run the block's `on_commit` callbacks, although a test's transaction never commits."""
    return TestCase.captureOnCommitCallbacks(execute=True)


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def run_sweep():
    with run_commit_hooks():
        for step in SWEEP_STEPS:
            step()


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


def encode_image(image=None, format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 64))).save(output, format, **options)
    return output.getvalue()


def get_error(response):
    """Return the status code, and the code and field of the response's only error."""
    [error] = response.json()["errors"]
    return response.status_code, error["code"], error["attr"]


class ApiClient(APIClient):
    default_format = "json"

    def __init__(self, user=None):
        super().__init__()
        self.user = user
        self.token = ""
        if user:
            self.use_token(create_session_token(user=user))

    def use_token(self, token):
        self.token = token
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def request(self, **kwargs):
        with run_commit_hooks():
            return super().request(**kwargs)

    def send_command(self, target, action, **value):
        """Send a command to `target`, a device or a zone."""
        target_field = f"{target._meta.model_name}Id"
        body = {"id": uuid4(), target_field: target.id, "action": action, "value": value}
        return self.post("/commands", body)

    def upload_photo(self, content):
        return self.put("/me/photo", {"photo": SimpleUploadedFile("photo", content)}, "multipart")

    def run_scene(self, scene):
        body = {"id": uuid4(), "action": "scene", "value": {"sceneId": scene.id}}
        return self.post("/commands", body)

    def create_schedule(self, zone, start, end, **fields):
        """Create a schedule, by default for Stealth on Monday."""
        target = {} if "sceneId" in fields else {"targetMode": "stealth"}
        body = {"days": [1], "start": start, "end": end} | target | fields
        return self.post(f"/zones/{zone.id}/schedules", body)

    def create_closed_day(self, zone, first_date, last_date, **fields):
        dates = {"firstDate": first_date, "lastDate": last_date}
        body = {"name": "Holiday", "mode": "off", "zoneIds": [zone.id]} | dates | fields
        return self.post(f"/sites/{zone.site_id}/closed-days", body)

    def open_door(self, door, **body):
        return self.post(f"/doors/{door.id}/open", body)

    def invite_person(self, site, email="kim@example.com", **fields):
        body = {"email": email, "role": "occupant"} | fields
        return self.post(f"/sites/{site.id}/memberships", body)

    def list_alerts(self, *fields, **filters):
        """Return the given `fields` of each alert, newest first."""
        alerts = self.get("/alerts", filters).json()["results"]
        return [itemgetter(*fields)(alert) for alert in alerts]

    def list_doors(self, site):
        return self.get(f"/sites/{site.id}/doors").json()

    def list_access_events(self, site, **filters):
        return self.get(f"/sites/{site.id}/access-events", filters).json()["results"]

    def list_all_pages(self, path):
        page = self.get(path).json()
        results = page["results"]
        while page["nextCursor"]:
            page = self.get(path, {"cursor": page["nextCursor"]}).json()
            results += page["results"]
        return results

    def get_command(self, command):
        return self.get(f"/commands/{command['id']}").json()

    def get_zone(self, zone):
        return self.get(f"/zones/{zone.id}").json()

    def get_device(self, device):
        devices = self.get(f"/sites/{device.site_id}/devices").json()
        return next(item for item in devices if item["id"] == str(device.id))


class EventLog(list):
    def list_payloads(self, name, room=None):
        return [
            event.payload
            for event in self
            if event.name == name and (room is None or room in event.rooms)
        ]
