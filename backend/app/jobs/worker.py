"""The background removal worker: `celery --app app.jobs.worker worker`."""

import logging
import secrets
import threading
from functools import cache

import cv2
from celery import signals

from app.errors import ApiError, convert_to_api_error
from app.jobs.broker import REMOVE_BACKGROUND_TASK, create_celery_app
from app.jobs.heartbeat import HEARTBEAT_INTERVAL_SECONDS, is_alive
from app.jobs.settings import RemovalSettings
from app.jobs.spool import Spool
from app.schemas.media import CutoutOutput
from app.segmentation.cutout import create_cutout_png
from app.segmentation.model import SegmentationModel
from app.segmentation.settings import ModelSettings

logger = logging.getLogger(__name__)
settings = RemovalSettings()
celery_app = create_celery_app(settings)
spool = Spool(settings.storage_directory)
worker_id = secrets.token_hex(8)
shutdown_event = threading.Event()


@cache
def get_model() -> SegmentationModel:
    model_settings = ModelSettings()
    if model_settings.thread_count:
        cv2.setNumThreads(model_settings.thread_count)
    return SegmentationModel(model_settings)


@celery_app.task(name=REMOVE_BACKGROUND_TASK)
def remove_background(job_id: str, output: CutoutOutput) -> None:
    job = spool.get_job(job_id)
    if not is_alive(job.request_heartbeat_path):
        logger.info("Skipped job %s: its request has ended", job_id)
        return
    try:
        job.assign_worker(worker_id)
        job.write_result(create_cutout_png(get_model(), job.upload_path, output))
    except FileNotFoundError:
        logger.info("Discarded job %s: its request has ended", job_id)
    except ApiError as error:
        job.write_error(error)
    except Exception as error:
        job.write_error(convert_to_api_error(error))
        raise


@signals.worker_init.connect
def load_model(**_arguments: object) -> None:
    try:
        get_model()
    except Exception as error:
        # Celery logs any other exception from a signal handler and starts the worker regardless.
        raise SystemExit(f"Cannot load the segmentation model: {error}") from error


def send_heartbeats() -> None:
    while not shutdown_event.wait(HEARTBEAT_INTERVAL_SECONDS):
        try:
            spool.record_worker_heartbeat(worker_id)
        except OSError as error:
            logger.warning("Cannot record the heartbeat: %s", error)


@signals.worker_ready.connect
def start_heartbeats(**_arguments: object) -> None:
    spool.record_worker_heartbeat(worker_id)
    threading.Thread(target=send_heartbeats, daemon=True).start()
    logger.warning("Background removal worker is ready")


@signals.worker_shutdown.connect
def stop_heartbeats(**_arguments: object) -> None:
    shutdown_event.set()
    spool.remove_worker_heartbeat(worker_id)
