"""The production entry point as separate processes, with backing services that tests can stop."""

import asyncio
import os
import sys
from pathlib import Path

from redis.asyncio import Redis
from sqlalchemy import make_url

from dev.settings import create_development_settings
from tests.production.loopback_servers import MailServer, PushRelay, TcpProxy
from tests.support.processes import ApiProcess, ManagedProcess, find_free_port

# CI sets this to a wheel installed outside the checkout, with no development package.
SERVER_EXECUTABLE = os.environ.get(
    "PERRON_SERVER_EXECUTABLE", Path(sys.executable).with_name("perron-server")
)
UNLOCK_TIMEOUT_SECONDS = 4
RING_TIMEOUT_SECONDS = 10
JOB_QUEUE_KEY = "perron:jobs:celery"


class Cluster:
    def __init__(self, database_url, directory):
        database = make_url(database_url)
        self.database_proxy = TcpProxy(database.host or "127.0.0.1", database.port or 5432)
        self.mail_server = MailServer()
        self.push_relay = PushRelay()
        self._servers = [self.database_proxy, self.mail_server, self.push_relay]

        redis_port = find_free_port()
        self._redis_url = f"redis://127.0.0.1:{redis_port}/0"
        proxied_database = database.set(host="127.0.0.1", port=self.database_proxy.port)
        environment = {
            "SECRET_KEY": create_development_settings().secret_key.get_secret_value(),
            "DATABASE_URL": proxied_database.render_as_string(hide_password=False),
            "DATABASE_POOL_SIZE": "3",
            "REDIS_URL": self._redis_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.mail_server.port),
            "SMTP_SECURITY": "none",
            "EMAIL_SENDER": "no-reply@example.com",
            "PUSH_RELAY_URL": f"http://127.0.0.1:{self.push_relay.port}",
            "SNAPSHOT_STORAGE_URL": (directory / "snapshots").as_uri(),
            "UNLOCK_TIMEOUT_SECONDS": str(UNLOCK_TIMEOUT_SECONDS),
            "RING_TIMEOUT_SECONDS": str(RING_TIMEOUT_SECONDS),
            "DOOR_OPEN_SECONDS": "0.1",
        }
        self.redis = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            directory / "redis.log",
        )
        self.apis = [
            ApiProcess(SERVER_EXECUTABLE, directory / f"{name}.log", environment)
            for name in ("phone_api", "kiosk_api", "controller_api")
        ]
        self.phone_api, self.kiosk_api, self.controller_api = self.apis
        self.worker, self.scheduler = (
            ManagedProcess([SERVER_EXECUTABLE, name], directory / f"{name}.log", environment)
            for name in ("worker", "scheduler")
        )
        self.server_processes = [*self.apis, self.worker, self.scheduler]

    async def start_stopped_services(self):
        for server in self._servers:
            await server.start()
        for process in [self.redis, *self.server_processes]:
            process.start()
        await asyncio.gather(*(api.wait_for_readiness_status() for api in self.apis))

    async def delete_queued_jobs(self, job_name):
        """Return the number of jobs deleted."""
        async with Redis.from_url(self._redis_url, decode_responses=True) as redis:
            jobs = [job for job in await redis.lrange(JOB_QUEUE_KEY, 0, -1) if job_name in job]
            return sum([await redis.lrem(JOB_QUEUE_KEY, 0, job) for job in jobs])

    def stop_services(self):
        for process in [*self.server_processes, self.redis]:
            process.kill()
        for server in self._servers:
            server.stop()
