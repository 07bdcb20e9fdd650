import os
import secrets

import pytest
from aiosmtpd.controller import Controller
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, make_url, text

from app.config import BACKEND_DIRECTORY, Settings
from app.main import create_app
from app.models import Base
from tests.support.accounts import sign_in
from tests.support.api_thread import run_api_thread
from tests.support.events import connect_events, receive_event
from tests.support.mail import Mailbox
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.shares import get_share_token, upload_share

DEFAULT_SERVER_URL = "postgresql:///postgres"


@pytest.fixture(scope="session")
def alembic_config():
    return Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml")


@pytest.fixture(scope="session")
def database_url(alembic_config):
    """Create a migrated, temporary database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL)).set(
        drivername="postgresql+psycopg", database="postgres"
    )
    database_name = f"snipfold_test_{secrets.token_hex(4)}"
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    server_engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with server_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", url)
        command.upgrade(alembic_config, "head")
        yield url
    with server_engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture
def database_engine(database_url):
    """Return a synchronous engine for an empty database."""
    engine = create_engine(database_url, poolclass=NullPool)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return engine


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def smtp_server(mailbox):
    controller = Controller(mailbox, LOOPBACK_HOST, find_free_port(), server_hostname="localhost")
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def settings(database_url, database_engine, smtp_server, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        storage_directory=tmp_path / "storage",
        fonts_directory=tmp_path / "fonts",
        public_url="https://books.example.com",
        smtp_host=smtp_server.hostname,
        smtp_port=smtp_server.port,
        smtp_security="none",
        mail_from="Snipfold <no-reply@example.com>",
    )


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def network_client(settings):
    """A client of a second application, which shares only the database and the storage."""
    with run_api_thread(settings) as http_client:
        yield http_client


@pytest.fixture
def owner_headers(client, mailbox):
    return sign_in(client, mailbox)


@pytest.fixture
def other_headers(client, mailbox):
    return sign_in(client, mailbox, "other@example.com")


@pytest.fixture
def share_token(client, owner_headers):
    """Share a book of three pages, and return the token of its link."""
    return get_share_token(upload_share(client, owner_headers))


@pytest.fixture
def reader(network_client, share_token):
    """The events WebSocket of an open viewer that has received the initial state."""
    with connect_events(network_client, share_token) as websocket:
        receive_event(websocket, "state")
        yield websocket
