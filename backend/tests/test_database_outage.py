import pytest
from sqlalchemy import make_url

from app.models import UnreferencedVersion
from tests.support.database import expire_rows, trigger_maintenance
from tests.support.events import connect_events, receive_close_code, receive_event
from tests.support.network import LOOPBACK_HOST
from tests.support.responses import get_error
from tests.support.shares import get_manifest, upload_share
from tests.support.tcp_proxy import TcpProxy
from tests.support.uploads import list_stored_versions

DATABASE_UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
def database_proxy(database_engine):
    with database_engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    with TcpProxy(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, database_proxy):
    # Without TLS, the proxy can match the text of a statement.
    url = make_url(settings.database_url).set(
        host=LOOPBACK_HOST, port=database_proxy.port, query={"sslmode": "disable"}
    )
    settings.database_url = url.render_as_string(hide_password=False)
    return settings


def test_connection_lost_during_a_query_is_503(client, database_proxy, share_token):
    database_proxy.disabling_bytes = share_token.encode()

    assert get_error(client.get(f"/shares/{share_token}/book")) == DATABASE_UNAVAILABLE


def test_first_request_after_an_outage_succeeds(client, database_proxy, share_token):
    database_proxy.is_enabled = False
    assert get_error(client.get("/health")) == DATABASE_UNAVAILABLE

    database_proxy.enable_relay()

    assert client.get(f"/shares/{share_token}/book").status_code == 200


def test_connection_lost_during_a_reshare_keeps_only_the_previous_version(
    client, settings, database_engine, database_proxy, owner_headers, share_token
):
    manifest = get_manifest(client, share_token)
    database_proxy.disabling_bytes = b"UPDATE shares"

    response = upload_share(client, owner_headers, title="Second")
    database_proxy.enable_relay()
    expire_rows(database_engine, UnreferencedVersion)
    trigger_maintenance(client)

    assert get_error(response) == DATABASE_UNAVAILABLE
    assert get_manifest(client, share_token) == manifest
    assert list_stored_versions(settings) == [manifest["version"]]


def test_outage_tells_readers_to_reconnect(database_proxy, reader):
    database_proxy.is_enabled = False

    assert (receive_event(reader)["type"], receive_close_code(reader)) == ("error", 1013)


def test_events_resume_after_an_outage(
    network_client, database_proxy, owner_headers, share_token, reader
):
    database_proxy.is_enabled = False
    receive_event(reader, "error")
    database_proxy.enable_relay()

    with connect_events(network_client, share_token) as websocket:
        receive_event(websocket, "state")
        upload_share(network_client, owner_headers)

        assert receive_event(websocket)["type"] == "updated"
