"""The `luxward-gateway` command."""

import argparse
import asyncio
import logging
import os
import signal
import sqlite3
import sys
import textwrap
from collections.abc import Sequence
from contextlib import closing, suppress
from pathlib import Path

import segno

from luxward_gateway.agent import GatewayAgent
from luxward_gateway.state_directory import AlreadyRunningError, StateDirectory
from luxward_gateway.timing import Timing
from luxward_gateway.urls import (
    InvalidUrlError,
    is_loopback,
    parse_broker_url,
    parse_server_url,
)
from luxward_gateway.zigbee.driver import ZigbeeDriver

logger = logging.getLogger(__name__)

# There is no matching option, because every user of a computer can read a process's arguments.
PASSWORD_VARIABLE = "LUXWARD_BROKER_PASSWORD"
# Name, default and help text.
OPTIONS = [
    ("server-url", "", "the Luxward server, such as https://luxward.example.com"),
    ("broker-url", "mqtt://localhost", "Zigbee2MQTT's broker; mqtts:// uses TLS"),
    ("broker-username", "", f"the broker login, whose password is ${PASSWORD_VARIABLE}"),
    ("base-topic", "zigbee2mqtt", "Zigbee2MQTT's mqtt.base_topic"),
    ("state-directory", "/var/lib/luxward-gateway", "holds the secret and unsent events"),
]


def main(argv: Sequence[str] | None = None) -> None:
    parser = build_parser()
    arguments = parser.parse_args(argv)
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(message)s")
    try:
        COMMANDS[arguments.command](arguments)
    except InvalidUrlError as error:
        parser.error(str(error))
    except (AlreadyRunningError, OSError, sqlite3.Error) as error:
        parser.exit(1, f"{parser.prog}: error: {error}\n")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="luxward-gateway", description="Connect Zigbee2MQTT's devices to a Luxward server."
    )
    parser.add_argument(
        "command",
        nargs="?",
        choices=COMMANDS,
        default="run",
        help="run the gateway (default), print its serial, or reset it for another site",
    )
    for name, default, description in OPTIONS:
        variable = f"LUXWARD_{name.upper().replace('-', '_')}"
        sources = f"${variable} or {default}" if default else f"${variable}"
        parser.add_argument(
            f"--{name}",
            default=os.environ.get(variable) or default,
            help=f"{description} (default: {sources})",
        )
    parser.add_argument("--yes", action="store_true", help="reset without a confirmation prompt")
    return parser


def run_gateway(arguments: argparse.Namespace) -> None:
    server_url = parse_server_url(arguments.server_url)
    broker = parse_broker_url(
        arguments.broker_url,
        username=arguments.broker_username or None,
        password=os.environ.get(PASSWORD_VARIABLE),
        base_topic=arguments.base_topic,
    )
    if not broker.use_tls and not is_loopback(broker.hostname):
        logger.warning("The connection to broker %s is not encrypted", broker.hostname)
    directory = StateDirectory(Path(arguments.state_directory))
    with directory.acquire_lock(), closing(directory.open_storage()) as storage:
        print_label(storage.serial)
        agent = GatewayAgent(
            server_url=server_url, storage=storage, driver=ZigbeeDriver(broker), timing=Timing()
        )
        asyncio.run(run_until_signal(agent))
        logger.info("Gateway %s stopped", storage.serial)


async def run_until_signal(agent: GatewayAgent) -> None:
    task = asyncio.create_task(agent.run())
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
    with suppress(asyncio.CancelledError):
        await task


def show_serial(arguments: argparse.Namespace) -> None:
    with closing(StateDirectory(Path(arguments.state_directory)).open_storage()) as storage:
        print_label(storage.serial)


def reset_gateway(arguments: argparse.Namespace) -> None:
    """Replace the secret too, so that the old serial cannot be used to claim the gateway."""
    directory = StateDirectory(Path(arguments.state_directory))
    with directory.acquire_lock():
        if not arguments.yes and not confirm_reset():
            sys.exit("Reset cancelled.")
        directory.delete_storage()
        show_serial(arguments)


def confirm_reset() -> bool:
    print("Delete this gateway's serial, site and unsent events? [y/N] ", end="", flush=True)
    return sys.stdin.readline().strip().lower() in {"y", "yes"}


def print_label(serial: str) -> None:
    segno.make_qr(serial).terminal(compact=True)
    print("Serial:", serial[:2], *textwrap.wrap(serial[2:], 4), flush=True)


COMMANDS = {"run": run_gateway, "serial": show_serial, "reset": reset_gateway}

if __name__ == "__main__":
    main()
