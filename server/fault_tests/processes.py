import os
import signal
import socket
import subprocess


class ProcessGroup:
    """A restartable child process and its descendants."""

    def __init__(self, command, log_path, stop_signal=signal.SIGKILL, **popen_options):
        self._command = [str(argument) for argument in command]
        self._log_path = log_path
        self._stop_signal = stop_signal
        self._popen_options = popen_options
        self._child = None

    @property
    def is_running(self):
        return self._child is not None and self._child.poll() is None

    def start_group(self):
        with self._log_path.open("ab") as log:
            self._child = subprocess.Popen(
                self._command, stdout=log, stderr=log, start_new_session=True, **self._popen_options
            )

    def kill_group(self):
        os.killpg(self._child.pid, signal.SIGKILL)
        self._child.wait()

    def suspend_group(self):
        os.killpg(self._child.pid, signal.SIGSTOP)

    def restore_group(self):
        """Resume the process if it is suspended, and start it if it has exited."""
        if self.is_running:
            os.killpg(self._child.pid, signal.SIGCONT)
        else:
            self.start_group()

    def stop_group(self):
        if self.is_running:
            os.killpg(self._child.pid, self._stop_signal)
            self._child.wait()


def find_free_ports(port_count):
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(port_count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports
