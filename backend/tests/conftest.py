import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine

from app.main import create_app
from app.models import Base
from tests.support.accounts import sign_in
from tests.support.api_thread import run_api_thread
from tests.support.database import create_temporary_database
from tests.support.events import connect_events, receive_event
from tests.support.mail import Mailbox, run_smtp_server
from tests.support.settings import create_settings
from tests.support.shares import get_share_token, upload_share


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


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
    with run_smtp_server(mailbox) as controller:
        yield controller


@pytest.fixture
def settings(database_url, database_engine, smtp_server, tmp_path):
    return create_settings(database_url, smtp_server, tmp_path)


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
