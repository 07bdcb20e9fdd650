"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent

Origin = Annotated[
    str, Field(pattern=r"^https?://[^/?#\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    storage_directory: Path
    fonts_directory: Path = BACKEND_DIRECTORY / "fonts"
    cors_origins: list[str] = []
    public_url: Origin

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = Field(pattern="@")

    quota_bytes: int = Field(default=2 * 1024**3, gt=0)
    max_websockets: int = Field(default=5000, gt=0)
    max_websockets_per_share: int = Field(default=1000, gt=0)

    ios_app_ids: list[str] = []
    android_package_name: str = ""
    android_certificate_fingerprints: list[str] = []
