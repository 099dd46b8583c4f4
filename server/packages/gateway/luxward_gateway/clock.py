"""The server's time, as estimated from heartbeats."""

import time
from datetime import UTC, datetime, timedelta


class ServerClock:
    """Follows the system clock until the first heartbeat, and the monotonic clock after it.

    A gateway may have no battery-backed clock, so its system time can be wrong or jump.
    """

    def __init__(self) -> None:
        self._monotonic_origin: datetime | None = None

    def get_time(self) -> datetime:
        if self._monotonic_origin is None:
            return datetime.now(UTC)
        return self._monotonic_origin + timedelta(seconds=time.monotonic())

    def synchronize(self, *, server_time: datetime, round_trip: timedelta) -> None:
        """Apply the smallest correction that agrees with the `server_time` just received.

        The server read its clock at an unknown point of `round_trip`, so a slow response alone
        never moves this clock and never reorders timestamps.
        """
        corrected_time = min(max(self.get_time(), server_time), server_time + round_trip)
        self._monotonic_origin = corrected_time - timedelta(seconds=time.monotonic())
