"""The Celery configuration that the API and the worker share."""

from celery import Celery
from kombu.transport import TRANSPORT_ALIASES

from app.jobs.settings import RemovalSettings

REMOVE_BACKGROUND_TASK = "remove_background"
REDIS_TIMEOUT_SECONDS = 5

TRANSPORT_ALIASES["database"] = "app.jobs.postgres_transport:Transport"


def create_celery_app(settings: RemovalSettings) -> Celery:
    celery_app = Celery("snipfold")
    celery_app.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        # One process holds the model and runs one task at a time, on all of its threads.
        worker_pool="solo",
        worker_concurrency=1,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    if settings.celery_broker_url:
        celery_app.conf.update(
            broker_url=settings.celery_broker_url,
            broker_transport_options={
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )
    else:
        celery_app.conf.update(
            broker_url=f"database+{settings.database_url}",
            broker_transport_options={"pool_pre_ping": True},
        )
    return celery_app


def publish_removal_task(celery_app: Celery, job_id: str, output: str) -> None:
    """Queue the task, or raise at once if the broker is unreachable."""
    with celery_app.connection_for_write() as connection:
        connection.ensure_connection(max_retries=0)
        celery_app.send_task(
            REMOVE_BACKGROUND_TASK, (job_id, output), connection=connection, retry=False
        )
