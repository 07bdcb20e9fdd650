"""Settings, read from environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent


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
