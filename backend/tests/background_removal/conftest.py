import os
import time
from concurrent.futures import ThreadPoolExecutor

import pytest

from app.jobs.spool import Spool
from app.segmentation.prepare import prepare_model
from tests.background_removal.processes import MODEL_PACKAGE_DIRECTORY, RedisProcess, WorkerProcess


@pytest.fixture(scope="package", autouse=True)
def worker_environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.delenv("CELERY_BROKER_URL", raising=False)
        monkeypatch.setenv("SEGMENTATION_THREAD_COUNT", "2")
        yield


@pytest.fixture(scope="session")
def prepared_model():
    prepare_model(MODEL_PACKAGE_DIRECTORY)


@pytest.fixture
def spool(settings):
    return Spool(settings.storage_directory)


@pytest.fixture
def redis_broker(monkeypatch):
    with RedisProcess() as server:
        monkeypatch.setenv("CELERY_BROKER_URL", server.url)
        yield server


@pytest.fixture
def worker(prepared_model, settings):
    with WorkerProcess(settings.database_url, settings.storage_directory) as process:
        yield process


@pytest.fixture
def busy_worker(spool):
    """The heartbeat of a worker that stays alive and takes no task."""
    spool.record_worker_heartbeat("busy")
    future_time = time.time() + 3600
    os.utime(spool.workers_directory / "busy", (future_time, future_time))


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=8) as thread_pool:
        yield thread_pool
