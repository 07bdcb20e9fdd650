from pathlib import Path

from pydantic import PositiveFloat, PositiveInt

from app.config import DatabaseSettings


class RemovalSettings(DatabaseSettings):
    """Settings of the background removal queue. The worker needs none of the API's secrets."""

    storage_directory: Path
    celery_broker_url: str | None = None
    removal_max_queue_length: PositiveInt = 12
    removal_requests_per_minute: PositiveInt = 60
    removal_timeout_seconds: PositiveFloat = 30
    removal_upload_timeout_seconds: PositiveFloat = 120
