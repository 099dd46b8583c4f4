import asyncio
import io
import os
import signal
import stat
import sys
from contextlib import closing
from uuid import uuid4

import pytest
import segno

from luxward_control.messages import GatewayConfig
from luxward_gateway.cli import main
from luxward_gateway.state_directory import DATABASE_NAME, StateDirectory
from luxward_gateway.storage import GatewayStorage, Identity
from packages.gateway.tests.fake_server import wait_until

SERIAL = "GWMDQFXUNRSWXS7FARF6TR"
SECRET = "0" * 64
BROKER_PASSWORD = "correct horse"
CONNACK_NOT_AUTHORIZED = bytes([0x20, 2, 0, 5])


@pytest.fixture(autouse=True)
def state_directory(tmp_path, monkeypatch):
    """The state directory of a gateway that serves a site."""
    for variable in [name for name in os.environ if name.startswith("LUXWARD_")]:
        monkeypatch.delenv(variable)
    monkeypatch.setenv("LUXWARD_STATE_DIRECTORY", str(tmp_path))
    with closing(GatewayStorage(tmp_path / DATABASE_NAME, Identity(secret=SECRET))) as storage:
        storage.save_config(GatewayConfig(site_id=uuid4(), timezone="UTC", devices=[], zones=[]))
    return StateDirectory(tmp_path)


@pytest.fixture
async def connect_packets(monkeypatch):
    """The CONNECT packets received by a broker that refuses every login."""
    packets = []

    async def refuse_login(reader, writer):
        with closing(writer):
            packets.append(await reader.read(1024))
            writer.write(CONNACK_NOT_AUTHORIZED)

    async with await asyncio.start_server(refuse_login, "127.0.0.1", 0) as broker:
        port = broker.sockets[0].getsockname()[1]
        monkeypatch.setenv("LUXWARD_BROKER_URL", f"mqtt://127.0.0.1:{port}")
        monkeypatch.setenv("LUXWARD_BROKER_USERNAME", "gateway")
        monkeypatch.setenv("LUXWARD_BROKER_PASSWORD", BROKER_PASSWORD)
        yield packets


@pytest.fixture
async def process(server, connect_packets):
    command = [sys.executable, "-m", "luxward_gateway.cli", "--server-url", server.url]
    server.refusal = "not_claimed"
    process = await asyncio.create_subprocess_exec(
        *command, stdout=asyncio.subprocess.PIPE, stderr=asyncio.subprocess.STDOUT
    )
    try:
        await process.stdout.readuntil(b"Serial:")
        await wait_until(lambda: server.auths and connect_packets)
        yield process
    finally:
        if process.returncode is None:
            process.kill()
            await process.communicate()


def run_failing_command(*argv):
    with pytest.raises(SystemExit) as error:
        main(argv)
    return error.value.code


def read_serial(state_directory):
    with closing(state_directory.open_storage()) as storage:
        return storage.serial


def test_prints_the_serial_as_a_qr_code_and_in_groups(capsys):
    qr_code = io.StringIO()
    segno.make_qr(SERIAL).terminal(qr_code, compact=True)

    main(["serial"])

    assert capsys.readouterr().out == f"{qr_code.getvalue()}Serial: GW MDQF XUNR SWXS 7FAR F6TR\n"


def test_prints_the_serial_of_a_running_gateway(state_directory, capsys):
    with state_directory.acquire_lock():
        main(["serial"])

    assert "GW MDQF" in capsys.readouterr().out


def test_state_directory_option_overrides_the_variable(tmp_path):
    main(["serial", "--state-directory", str(tmp_path / "other")])

    assert (tmp_path / "other" / DATABASE_NAME).exists()


def test_only_the_owner_can_read_a_new_state_directory(tmp_path):
    main(["serial", "--state-directory", str(tmp_path / "other")])

    assert stat.S_IMODE((tmp_path / "other").stat().st_mode) == 0o700


def test_restricts_a_world_readable_database_and_its_side_files(state_directory, tmp_path):
    with closing(state_directory.open_storage()):
        for path in tmp_path.iterdir():
            path.chmod(0o644)

        main(["serial"])

        assert [stat.S_IMODE(path.stat().st_mode) for path in tmp_path.iterdir()] == [0o600] * 3


def test_missing_server_url_is_a_usage_error(capsys):
    assert run_failing_command() == 2
    assert "error: --server-url must be https://" in capsys.readouterr().err


def test_corrupt_database_is_reported_without_a_traceback(tmp_path, capsys):
    (tmp_path / DATABASE_NAME).write_text("corrupt")

    assert run_failing_command("serial") == 1
    assert capsys.readouterr().err == "luxward-gateway: error: file is not a database\n"


@pytest.mark.parametrize(("options", "answer"), [(["--yes"], ""), ([], " Y\n")])
def test_confirmed_reset_replaces_the_serial(state_directory, monkeypatch, options, answer):
    monkeypatch.setattr(sys, "stdin", io.StringIO(answer))

    main(["reset", *options])

    assert read_serial(state_directory) != SERIAL


def test_reset_deletes_the_config(state_directory):
    main(["reset", "--yes"])

    with closing(state_directory.open_storage()) as storage:
        assert storage.get_config() is None


@pytest.mark.parametrize("answer", ["n\n", "\n", ""])
def test_unconfirmed_reset_changes_nothing(state_directory, monkeypatch, answer):
    monkeypatch.setattr(sys, "stdin", io.StringIO(answer))

    assert run_failing_command("reset") == "Reset cancelled."
    assert read_serial(state_directory) == SERIAL


def test_refuses_to_reset_a_running_gateway(state_directory):
    with state_directory.acquire_lock():
        assert run_failing_command("reset", "--yes") == 1

    assert read_serial(state_directory) == SERIAL


async def test_refuses_a_second_instance(process, server, capsys):
    assert run_failing_command("--server-url", server.url) == 1
    assert "another instance is using" in capsys.readouterr().err


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT])
async def test_stops_cleanly_on_a_signal(process, signal_number):
    process.send_signal(signal_number)
    output, _ = await process.communicate()

    assert process.returncode == 0
    assert output.decode().endswith(f"Gateway {SERIAL} stopped\n")


async def test_sends_the_stored_secret_to_the_server(process, server):
    assert server.auths[0]["secret"] == SECRET


async def test_sends_the_password_to_the_broker(process, connect_packets):
    assert connect_packets[0].endswith(BROKER_PASSWORD.encode())


async def test_refused_logins_log_no_credentials(process, connect_packets):
    await wait_until(lambda: len(connect_packets) > 1)
    process.terminate()
    output, _ = await process.communicate()

    assert SECRET not in output.decode()
    assert BROKER_PASSWORD not in output.decode()
