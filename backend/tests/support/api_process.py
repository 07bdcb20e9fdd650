import os
import subprocess
import sys

import httpx2

from app.config import BACKEND_DIRECTORY
from tests.support.network import LOOPBACK_HOST, create_http_client, find_free_port
from tests.support.service_process import ServiceProcess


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


class ApiProcess(ServiceProcess):
    """A uvicorn process on a free loopback port, with an HTTP client for it."""

    def __init__(self, settings):
        self.environment = build_environment(settings)
        self.port = find_free_port()
        self.client = create_http_client(self.port)

    def __exit__(self, *_exception_info):
        self.client.close()
        self.kill_process()

    def spawn_process(self):
        command = [sys.executable, "-m", "uvicorn", "--factory", "app.main:create_app"]
        options = [f"--host={LOOPBACK_HOST}", f"--port={self.port}", "--log-level=warning"]
        return subprocess.Popen(command + options, cwd=BACKEND_DIRECTORY, env=self.environment)

    def is_ready(self):
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False
