"""Which properties Zigbee2MQTT's state cache can repeat in a device's messages."""

from luxward_gateway.zigbee.payloads import BridgeConfig


class StateCache:
    """A `filtered_cache` entry purges its property only after the device's next message."""

    def __init__(self) -> None:
        self._config: BridgeConfig | None = None
        # Filters that predate the gateway's start are assumed to have purged their properties.
        self._initial_config: BridgeConfig | None = None
        self._applied_filters: dict[str, list[str]] = {}

    @property
    def is_enabled(self) -> bool:
        return self._config is None or self._config.is_cache_enabled

    def set_config(self, config: BridgeConfig) -> None:
        self._config = config
        self._initial_config = self._initial_config or config

    def record_message(self, ieee_address: str) -> None:
        """Record that Zigbee2MQTT has published the device's state, which applies its filter."""
        if self._config:
            self._applied_filters[ieee_address] = self._config.get_cache_filter(ieee_address)

    def list_uncached_properties(self, ieee_address: str) -> list[str]:
        """Return the properties that the next message has only if the device reported them."""
        if self._initial_config is None:
            return []
        initial_filter = self._initial_config.get_cache_filter(ieee_address)
        return self._applied_filters.get(ieee_address, initial_filter)
