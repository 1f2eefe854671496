import os
import signal
import socket
import subprocess
from contextlib import contextmanager

import httpx2

from tests.support.waiting import wait_until

STARTUP_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ManagedProcess:
    """A child process that a test can kill and start again. Its output goes to `log_path`."""

    def __init__(self, command, log_path, environment=None):
        self.log_path = log_path
        self._command = [str(argument) for argument in command]
        self._environment = {**os.environ, **(environment or {})}
        self._process = None

    @property
    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def start(self):
        if self.is_running:
            return
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                env=self._environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    @contextmanager
    def suspend(self):
        """Stop the process for the duration of the block, with its connections left open."""
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)

    def request_shutdown(self):
        self._process.terminate()

    def kill(self):
        if self.is_running:
            self._process.kill()
            self._process.wait()


class ApiProcess(ManagedProcess):
    def __init__(self, executable, log_path, environment):
        port, metrics_port = find_free_port(), find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.metrics_url = f"http://127.0.0.1:{metrics_port}/metrics"
        ports = {"API_PORT": str(port), "METRICS_PORT": str(metrics_port)}
        super().__init__([executable, "api"], log_path, environment | ports)

    async def get_readiness_status(self):
        try:
            async with httpx2.AsyncClient(verify=False) as client:
                return (await client.get(f"{self.url}/ready")).status_code
        except httpx2.TransportError:
            return None

    async def wait_for_readiness_status(self, expected_status=204):
        async def has_expected_status():
            assert self.is_running, self.log_path.read_text()
            return await self.get_readiness_status() == expected_status

        await wait_until(has_expected_status, STARTUP_TIMEOUT_SECONDS, poll_interval_seconds=0.1)
