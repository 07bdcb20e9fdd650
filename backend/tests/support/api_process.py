import os
import subprocess
import sys

import httpx2

from app.config import BACKEND_DIRECTORY
from tests.support.network import LOOPBACK_HOST, create_http_client, find_free_port
from tests.support.polling import wait_until

STARTUP_TIMEOUT_SECONDS = 60


def build_environment(settings):
    return {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
    }


class ApiProcess:
    """A uvicorn process on a free loopback port, with an HTTP client for it."""

    def __init__(self, settings):
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "--factory", "app.main:create_app"]
        options = [f"--host={LOOPBACK_HOST}", f"--port={port}", "--log-level=warning"]
        self.process = subprocess.Popen(
            command + options, cwd=BACKEND_DIRECTORY, env=build_environment(settings)
        )
        self.client = create_http_client(port)

    def __enter__(self):
        try:
            wait_until(self.is_healthy, STARTUP_TIMEOUT_SECONDS)
        except BaseException:
            self.kill_process()
            raise
        return self

    def __exit__(self, *_exception_info):
        self.client.close()
        self.kill_process()

    def is_healthy(self):
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False

    def kill_process(self):
        self.process.kill()
        self.process.wait()
