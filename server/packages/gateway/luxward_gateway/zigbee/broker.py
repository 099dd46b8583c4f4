"""The connection to the MQTT broker. Topics are relative to Zigbee2MQTT's base topic."""

import json
import logging
import ssl
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import NoReturn, Protocol

import aiomqtt

from luxward_gateway.driver import DeviceOfflineError
from luxward_gateway.timing import Backoff, Timing

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class BrokerSettings:
    hostname: str
    port: int = 1883
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    use_tls: bool = False
    base_topic: str = "zigbee2mqtt"


class BrokerListener(Protocol):
    def handle_message(self, topic: str, payload: bytes, is_retained: bool) -> None: ...

    def handle_disconnect(self) -> None: ...


class BrokerConnection:
    def __init__(self, settings: BrokerSettings) -> None:
        self._settings = settings
        self._topic_prefix = f"{settings.base_topic}/"
        self._client: aiomqtt.Client | None = None

    async def run(self, listener: BrokerListener) -> NoReturn:
        """Pass every message to `listener`, and reconnect after each connection error."""
        backoff = Backoff(Timing())
        while True:
            try:
                async with self._create_client() as self._client:
                    # A friendly name can contain slashes, so no narrower filter matches them all.
                    await self._client.subscribe(f"{self._topic_prefix}#")
                    logger.info("Connected to MQTT broker %s", self._settings.hostname)
                    backoff.reset()
                    async for message in self._client.messages:
                        self._dispatch_message(listener, message)
            except aiomqtt.MqttError as error:
                level = logging.DEBUG if backoff.retry_count else logging.WARNING
                logger.log(level, "MQTT broker %s failed: %s", self._settings.hostname, error)
            self._client = None
            listener.handle_disconnect()
            await backoff.wait()

    async def publish_message(self, topic: str, payload: Mapping[str, object]) -> None:
        """Publish unretained and at most once, so that the broker never repeats a command."""
        if self._client is None:
            raise DeviceOfflineError("the MQTT broker is not connected")
        try:
            await self._client.publish(
                self._topic_prefix + topic, json.dumps(payload), qos=0, retain=False
            )
        except aiomqtt.MqttError as error:
            raise DeviceOfflineError(f"publishing to {topic} failed: {error}") from error

    def _create_client(self) -> aiomqtt.Client:
        return aiomqtt.Client(
            hostname=self._settings.hostname,
            port=self._settings.port,
            username=self._settings.username,
            password=self._settings.password,
            tls_context=ssl.create_default_context() if self._settings.use_tls else None,
        )

    def _dispatch_message(self, listener: BrokerListener, message: aiomqtt.Message) -> None:
        topic = message.topic.value.removeprefix(self._topic_prefix)
        try:
            listener.handle_message(topic, message.payload, message.retain)
        except ValueError as error:
            logger.warning("Ignored an invalid message on %s: %s", topic, error)
        except Exception:
            logger.exception("Handling a message on %s failed", topic)
