import pytest
from sqlalchemy import delete

from app.models import (
    AccountSession,
    Participant,
    RateLimitCounter,
    Share,
    SignInCode,
    UnreferencedVersion,
)
from app.services import maintenance
from tests.support.accounts import request_code
from tests.support.api_thread import run_api_thread
from tests.support.database import expire_rows, select_rows, trigger_maintenance
from tests.support.events import connect_events, receive_event
from tests.support.polling import wait_until
from tests.support.shares import get_manifest, upload_share
from tests.support.uploads import list_stored_versions


@pytest.fixture(params=[AccountSession, RateLimitCounter, SignInCode])
def populated_model(request, client, owner_headers):
    request_code(client)
    return request.param


def test_expired_rows_are_deleted(client, database_engine, populated_model):
    expire_rows(database_engine, populated_model)

    trigger_maintenance(client)

    assert select_rows(database_engine, populated_model) == []


def test_unexpired_rows_are_kept(client, database_engine, populated_model):
    trigger_maintenance(client)

    assert select_rows(database_engine, populated_model) != []


def test_replaced_version_is_deleted(client, settings, database_engine, owner_headers, share_token):
    upload_share(client, owner_headers)
    expire_rows(database_engine, UnreferencedVersion)

    trigger_maintenance(client)

    assert list_stored_versions(settings) == [get_manifest(client, share_token)["version"]]


@pytest.mark.usefixtures("share_token")
def test_directory_without_a_database_row_is_kept(client, settings, database_engine):
    with database_engine.begin() as connection:
        connection.execute(delete(Share))

    trigger_maintenance(client)

    assert len(list_stored_versions(settings)) == 1


def test_lease_of_an_open_connection_is_extended_periodically(
    settings, database_engine, share_token, monkeypatch
):
    monkeypatch.setattr(maintenance, "INTERVAL_SECONDS", 0.05)

    with run_api_thread(settings) as client, connect_events(client, share_token) as websocket:
        receive_event(websocket, "state")
        [row] = select_rows(database_engine, Participant)

        wait_until(lambda: select_rows(database_engine, Participant)[0].expires_at > row.expires_at)
