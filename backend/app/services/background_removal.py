"""The API's side of background removal: admission, queueing and waiting for a worker."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable
from datetime import timedelta
from http import HTTPStatus
from typing import BinaryIO

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.ext.asyncio import AsyncEngine

from app.errors import ApiError
from app.jobs.broker import create_celery_app, publish_removal_task
from app.jobs.settings import RemovalSettings
from app.jobs.spool import Job, Spool
from app.schemas.errors import ErrorCode
from app.schemas.media import CutoutOutput
from app.segmentation.validation import validate_image
from app.services.rate_limits import enforce_rate_limit

POLL_INTERVAL_SECONDS = 0.02
RETRY_AFTER_SECONDS = 5
SWEEP_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


def create_retryable_error(code: ErrorCode, detail: str) -> ApiError:
    headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
    return ApiError(HTTPStatus.SERVICE_UNAVAILABLE, code, detail, headers)


class RemovalQueue:
    def __init__(self, settings: RemovalSettings) -> None:
        self.settings = settings
        self.spool = Spool(settings.storage_directory)
        self.celery_app = create_celery_app(settings)

    async def admit_request(self, engine: AsyncEngine, client_address: str) -> None:
        """Raise every error that can be known before the upload is read."""
        await enforce_rate_limit(
            engine,
            f"remove-background:{client_address}",
            self.settings.removal_requests_per_minute,
            timedelta(minutes=1),
        )
        if not self.spool.has_worker():
            raise create_retryable_error("removal_unavailable", "No worker is running")
        self.check_capacity()

    def check_capacity(self) -> None:
        max_length = self.settings.removal_max_queue_length
        if self.spool.count_queued_jobs() >= max_length:
            raise create_retryable_error("queue_full", f"The queue's limit is {max_length} jobs")

    async def run_job(
        self, job: Job, output: CutoutOutput, is_disconnected: Callable[[], Awaitable[bool]]
    ) -> BinaryIO:
        """Queue a job whose upload is complete, wait for a worker, and open the resulting PNG."""
        await asyncio.to_thread(validate_image, job.upload_path)
        # An upload in progress is not counted, so that slow clients cannot fill the queue.
        self.check_capacity()
        job.request_heartbeat_path.touch()
        try:
            await asyncio.to_thread(publish_removal_task, self.celery_app, job.id, output)
        except BrokerError as error:
            logger.warning("Broker is unavailable: %s", error)
            raise create_retryable_error("removal_unavailable", "Broker is unavailable") from error
        await self.wait_until_finished(job, is_disconnected)
        return job.open_result()

    async def wait_until_finished(
        self, job: Job, is_disconnected: Callable[[], Awaitable[bool]]
    ) -> None:
        timeout_seconds = self.settings.removal_timeout_seconds
        deadline = time.monotonic() + timeout_seconds
        while not job.is_finished():
            if await is_disconnected():
                raise ApiError(HTTPStatus.BAD_REQUEST, "client_disconnected", "Client disconnected")
            if not self.spool.has_worker_for(job):
                raise create_retryable_error(
                    "removal_unavailable", "The worker stopped before the job finished"
                )
            if time.monotonic() > deadline:
                raise ApiError(
                    HTTPStatus.GATEWAY_TIMEOUT,
                    "removal_timeout",
                    f"The job did not finish in {timeout_seconds:g} seconds",
                )
            job.request_heartbeat_path.touch()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def sweep_spool_periodically(self) -> None:
        max_request_seconds = (
            self.settings.removal_upload_timeout_seconds + self.settings.removal_timeout_seconds
        )
        while True:
            await asyncio.to_thread(self.spool.delete_stale_files, max_request_seconds)
            await asyncio.sleep(SWEEP_INTERVAL_SECONDS)
