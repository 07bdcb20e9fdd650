import os
import secrets
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, select, text, update

from app.config import BACKEND_DIRECTORY
from app.services.maintenance import run_maintenance

DEFAULT_SERVER_URL = "postgresql:///postgres"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL)).set(
        drivername="postgresql+psycopg", database="postgres"
    )
    database_name = f"snipfold_test_{secrets.token_hex(4)}"
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    server_engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with server_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    try:
        with patch.dict(os.environ, DATABASE_URL=url):
            command.upgrade(Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml"), "head")
        yield url
    finally:
        with server_engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


def select_rows(engine, model):
    with engine.connect() as connection:
        return connection.execute(select(model.__table__)).all()


def expire_rows(engine, model):
    with engine.begin() as connection:
        connection.execute(
            update(model).values(expires_at=datetime.now(UTC) - timedelta(seconds=1))
        )


def trigger_maintenance(test_client):
    state = test_client.app.state
    test_client.portal.call(run_maintenance, state.engine, state.settings, state.event_hub)
