"""The directory through which the API and the workers exchange images and heartbeats."""

import json
import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path
from typing import BinaryIO

from app.errors import ApiError
from app.jobs.heartbeat import is_alive, is_modified_within


def write_atomically(path: Path, content: bytes) -> None:
    partial_path = path.with_suffix(".partial")
    partial_path.write_bytes(content)
    partial_path.replace(path)


class Job:
    """One request's files. Only the API creates the directory, so deleting it cancels the job."""

    def __init__(self, directory: Path) -> None:
        self.id = directory.name
        self.directory = directory
        self.upload_path = directory / "upload"
        self.request_heartbeat_path = directory / "request-heartbeat"
        self.worker_id_path = directory / "worker-id"
        self.result_path = directory / "result.png"
        self.error_path = directory / "error.json"

    def assign_worker(self, worker_id: str) -> None:
        write_atomically(self.worker_id_path, worker_id.encode())

    def write_result(self, png: bytes) -> None:
        write_atomically(self.result_path, png)

    def write_error(self, error: ApiError) -> None:
        fields = [error.status, error.code, error.detail]
        write_atomically(self.error_path, json.dumps(fields).encode())

    def is_finished(self) -> bool:
        return self.result_path.exists() or self.error_path.exists()

    def open_result(self) -> BinaryIO:
        """Open the PNG of a finished job, or raise the error that the worker wrote."""
        if self.error_path.exists():
            status, code, detail = json.loads(self.error_path.read_bytes())
            raise ApiError(HTTPStatus(status), code, detail)
        return self.result_path.open("rb")


class Spool:
    def __init__(self, storage_directory: Path) -> None:
        self.jobs_directory = storage_directory / "removals" / "jobs"
        self.workers_directory = storage_directory / "removals" / "workers"

    def get_job(self, job_id: str) -> Job:
        return Job(self.jobs_directory / job_id)

    @contextmanager
    def create_job(self) -> Iterator[Job]:
        """Yield an empty job, and delete its files on exit."""
        job = self.get_job(secrets.token_hex(16))
        job.directory.mkdir(parents=True)
        try:
            yield job
        finally:
            # The rename keeps a worker from adding a file while the directory is being emptied.
            shutil.rmtree(job.directory.rename(job.directory.with_suffix(".deleted")))

    def count_queued_jobs(self) -> int:
        """Count the waiting and running jobs of all API processes."""
        jobs = map(Job, self.jobs_directory.glob("*"))
        return sum(is_alive(job.request_heartbeat_path) for job in jobs)

    def record_worker_heartbeat(self, worker_id: str) -> None:
        self.workers_directory.mkdir(parents=True, exist_ok=True)
        (self.workers_directory / worker_id).touch()

    def remove_worker_heartbeat(self, worker_id: str) -> None:
        (self.workers_directory / worker_id).unlink(missing_ok=True)

    def has_worker(self) -> bool:
        return any(map(is_alive, self.workers_directory.glob("*")))

    def has_worker_for(self, job: Job) -> bool:
        if job.worker_id_path.exists():
            return is_alive(self.workers_directory / job.worker_id_path.read_text())
        return self.has_worker()

    def delete_stale_files(self, max_age_seconds: float) -> None:
        """Delete the jobs and heartbeats that killed processes left."""
        for job_directory in self.jobs_directory.glob("*"):
            if not is_modified_within(job_directory, max_age_seconds):
                shutil.rmtree(job_directory, ignore_errors=True)
        for heartbeat_path in self.workers_directory.glob("*"):
            if not is_modified_within(heartbeat_path, max_age_seconds):
                heartbeat_path.unlink(missing_ok=True)
