import os
import subprocess
import sys

import redis

from app.config import BACKEND_DIRECTORY
from app.jobs.spool import Spool
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.service_process import ServiceProcess

MODEL_PACKAGE_DIRECTORY = BACKEND_DIRECTORY.parent / "node_modules/@imgly/background-removal-data"


class WorkerProcess(ServiceProcess):
    def __init__(self, database_url, storage_directory):
        self.variables = {"DATABASE_URL": database_url, "STORAGE_DIRECTORY": str(storage_directory)}
        self.workers_directory = Spool(storage_directory).workers_directory

    def spawn_process(self):
        self.previous_heartbeat_paths = set(self.workers_directory.glob("*"))
        command = [sys.executable, "-m", "celery", "--quiet", "--app", "app.jobs.worker", "worker"]
        return subprocess.Popen(command, cwd=BACKEND_DIRECTORY, env=os.environ | self.variables)

    def is_ready(self):
        return bool(set(self.workers_directory.glob("*")) - self.previous_heartbeat_paths)


class RedisProcess(ServiceProcess):
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}"

    def spawn_process(self):
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""]
        return subprocess.Popen(command, stdout=subprocess.DEVNULL)

    def is_ready(self):
        try:
            with redis.from_url(self.url) as connection:
                return connection.ping()
        except redis.ConnectionError:
            return False
