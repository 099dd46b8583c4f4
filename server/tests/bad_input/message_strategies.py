"""Gateway payloads: valid ones with extreme values, and ones with an arbitrary field."""

from datetime import UTC, datetime, timedelta, timezone

from hypothesis import strategies as st

from luxward_control import devices
from luxward_control.messages import READING_RANGES
from luxward_control.modes import ZoneMode
from tests.helpers import START_TIME

TEXTS = st.text() | st.sampled_from(["\x00", "\ud800", "0x", "x" * 300])
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(TEXTS, values, max_size=3),
    max_leaves=4,
)
OFFSETS = st.sampled_from([UTC, timezone(timedelta(hours=23)), timezone(timedelta(hours=-23))])
TIMESTAMPS = st.one_of(
    st.integers(-90_000, 60).map(lambda seconds: START_TIME + timedelta(seconds=seconds)),
    st.datetimes(timezones=OFFSETS),
).map(datetime.isoformat) | st.sampled_from(["1970-01-01T00:00:00Z", "2999-12-31T23:59:59Z"])


def sample_values(enum_class):
    return st.sampled_from([member.value for member in enum_class])


STATES = st.fixed_dictionaries(
    {"online": st.booleans()},
    optional={
        **dict.fromkeys(["on", "locked", "open"], st.booleans()),
        **dict.fromkeys(["level", "batteryPercent"], st.integers(0, 100)),
        "setpointC": st.floats(0, 50),
        "airconMode": sample_values(devices.AirconMode),
        "fanMode": sample_values(devices.FanMode),
        "source": sample_values(devices.StateSource),
    },
)
ACCESSES = st.fixed_dictionaries(
    {"result": sample_values(devices.AccessResult), "method": sample_values(devices.AccessMethod)}
)
MODES = st.fixed_dictionaries({"mode": sample_values(ZoneMode), "selectedAt": TIMESTAMPS})


@st.composite
def mutate_payload(draw, payload):
    """Return `payload` unchanged, with one arbitrary field, or replaced by arbitrary JSON."""
    match draw(st.sampled_from(["none", "none", "none", "field", "field", "payload"])):
        case "field":
            return payload | {draw(st.sampled_from(list(payload))): draw(JSON_VALUES)}
        case "payload":
            return draw(JSON_VALUES)
        case _:
            return payload


@st.composite
def generate_event(draw, device, reading_kind, sequence):
    contents = {"state": STATES, "access": ACCESSES}
    if reading_kind:
        values = st.sampled_from([1, 0]) | st.floats(*READING_RANGES[reading_kind])
        readings = st.fixed_dictionaries({"kind": st.just(reading_kind.value), "value": values})
        contents = {"reading": readings} | contents
    content_name = draw(st.sampled_from(list(contents)))
    fields = st.fixed_dictionaries(
        {"at": TIMESTAMPS, content_name: contents[content_name].flatmap(mutate_payload)},
        optional={"zoneMode": MODES, "isSnapshot": st.booleans()},
    )
    event = {"sequence": sequence, "serial": device.serial, "type": device.type} | draw(fields)
    return draw(mutate_payload(event))


def generate_ack(command_ids):
    return st.fixed_dictionaries(
        {"id": st.sampled_from(command_ids), "status": st.sampled_from(["done", "sent", "failed"])},
        optional={"state": STATES.flatmap(mutate_payload), "error": TEXTS},
    ).flatmap(mutate_payload)


def generate_inventory():
    entries = st.fixed_dictionaries(
        {"serial": TEXTS, "type": sample_values(devices.DeviceType)},
        optional={"endpoint": TEXTS, "model": TEXTS},
    ).flatmap(mutate_payload)
    return st.fixed_dictionaries({"devices": st.lists(entries, max_size=3)}).flatmap(mutate_payload)
