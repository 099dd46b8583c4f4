"""A temporary deployment on loopback: PostgreSQL, Redis, two servers, a worker and beat."""

import asyncio
import os
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from functools import partial
from tempfile import TemporaryDirectory

import environ
from django.core.management import call_command
from django.db import connection

from fault_tests.phones import send_request
from fault_tests.polling import wait_until
from fault_tests.processes import ProcessGroup, find_free_ports

HOST = "127.0.0.1"
# PostgreSQL does not run as root. Like pg_virtualenv, root uses the postgres account.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else os.geteuid()


class Stack:
    def __init__(self, output_directory, exit_stack):
        self._output_directory = output_directory
        self._exit_stack = exit_stack
        self._postgres_port, self._redis_port, *self._server_ports = find_free_ports(4)
        self._database_url = f"postgres://luxward@{HOST}:{self._postgres_port}/postgres"
        self.server_urls = [f"http://{HOST}:{port}" for port in self._server_ports]
        self.processes = {}

    def start_postgres(self):
        """Create and migrate a cluster, and point this process's ORM at it."""
        binaries = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        data_directory = self._exit_stack.enter_context(TemporaryDirectory(prefix="luxward-"))
        shutil.chown(data_directory, POSTGRES_USER)
        options = {"user": POSTGRES_USER, "cwd": data_directory}
        initdb = [f"{binaries}/initdb", "--username=luxward", "--auth=trust", "--encoding=UTF8"]
        subprocess.check_output([*initdb, "--no-sync", data_directory], **options)

        address = ["-h", HOST, "-p", str(self._postgres_port)]
        command = [f"{binaries}/postgres", "-D", data_directory, "-k", "", *address]
        # Unlike SIGKILL, SIGQUIT releases the cluster's shared memory.
        self._start_process("postgres", command, stop_signal=signal.SIGQUIT, **options)
        probe = [f"{binaries}/pg_isready", "--quiet", *address]
        asyncio.run(wait_until(lambda: subprocess.call(probe) == 0))

        # Without a pool, the test's own queries never get a connection from before a fault.
        database = environ.Env.db_url_config(self._database_url)
        connection.settings_dict.update(database, OPTIONS={})
        call_command("migrate", verbosity=0)
        connection.close()

    def start_redis(self):
        command = ["redis-server", "--bind", HOST, "--port", self._redis_port, "--save", ""]
        self._start_process("redis", command, cwd=self._output_directory)

    def start_application(self):
        environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "fault_tests.settings",
            "DATABASE_URL": self._database_url,
            "REDIS_URL": f"redis://{HOST}:{self._redis_port}/0",
            "EMAIL_FILE_PATH": str(self._output_directory / "mail"),
        }
        celery = ["celery", "--app", "config"]
        uvicorn = ["uvicorn", "config.asgi:application", "--host", HOST, "--port"]
        commands = {
            "first_server": [*uvicorn, self._server_ports[0]],
            "second_server": [*uvicorn, self._server_ports[1]],
            "worker": [*celery, "worker"],
            "beat": [*celery, "beat", "--schedule", self._output_directory / "schedule"],
        }
        for name, command in commands.items():
            self._start_process(name, [sys.executable, "-m", *command], env=environment)

    async def restore_processes(self):
        """Undo every fault, and wait until both servers report that they are healthy."""
        for process in self.processes.values():
            process.restore_group()
        for url in self.server_urls:
            await wait_until(partial(send_request, "GET", f"{url}/health"))

    def read_mail(self):
        return "".join(path.read_text() for path in self._output_directory.glob("mail/*"))

    def _start_process(self, name, command, **options):
        process = ProcessGroup(command, self._output_directory / f"{name}.log", **options)
        self.processes[name] = process
        self._exit_stack.callback(process.stop_group)
        process.start_group()


@contextmanager
def run_stack(output_directory):
    with ExitStack() as exit_stack:
        stack = Stack(output_directory, exit_stack)
        stack.start_postgres()
        stack.start_redis()
        stack.start_application()
        yield stack
