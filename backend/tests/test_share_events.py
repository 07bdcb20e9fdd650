import pytest

from app.schemas.events import PageEvent
from app.services.event_hub import MAX_QUEUED_EVENTS, Subscription
from tests.support.events import connect_events, receive_close_code, receive_event
from tests.support.polling import wait_until
from tests.support.shares import (
    PROJECT_ID,
    get_version,
    list_shares,
    set_passcode,
    update_share,
    upload_share,
)


def receive_first_event(client, token):
    with connect_events(client, token) as websocket:
        return receive_event(websocket)


def test_first_event_is_the_state(network_client, share_token):
    event = receive_first_event(network_client, share_token)

    version = get_version(network_client, share_token)
    assert event == {"type": "state", "version": version, "presentation": None}


def test_unknown_token_gets_the_removed_event(network_client):
    assert receive_first_event(network_client, "unknown") == {"type": "removed"}


def test_reshare_sends_the_new_version(client, owner_headers, share_token, reader):
    upload_share(client, owner_headers)

    assert receive_event(reader) == {"type": "updated", "version": get_version(client, share_token)}


@pytest.mark.parametrize("path", [f"/shares/{PROJECT_ID}", "/account"])
def test_deletion_disconnects_readers(client, owner_headers, reader, path):
    client.delete(path, headers=owner_headers)

    assert (receive_event(reader), receive_close_code(reader)) == ({"type": "removed"}, 1008)


def test_link_reset_disconnects_readers(client, owner_headers, reader):
    update_share(client, owner_headers, {"resetLink": True})

    assert (receive_event(reader), receive_close_code(reader)) == ({"type": "removed"}, 1008)


def test_new_passcode_disconnects_readers(client, owner_headers, reader):
    set_passcode(client, owner_headers, "tulip")

    assert (receive_event(reader), receive_close_code(reader)) == ({"type": "locked"}, 1008)


@pytest.mark.parametrize("message", ["", "not json", "[]", '{"type":"turn"}', b"\xff"])
def test_invalid_message_is_refused(reader, message):
    reader.send(message)

    assert (receive_event(reader)["code"], receive_close_code(reader)) == ("invalid_message", 1008)


def test_oversized_message_is_refused(reader):
    reader.send(" " * 1025)

    assert receive_event(reader)["code"] == "message_too_large"


@pytest.mark.usefixtures("reader")
@pytest.mark.parametrize("limit_name", ["max_websockets", "max_websockets_per_share"])
def test_connection_over_a_limit_is_told_to_retry(
    network_client, settings, share_token, limit_name
):
    setattr(settings, limit_name, 1)

    with connect_events(network_client, share_token, presenterKey="incorrect") as websocket:
        refusal = (receive_event(websocket)["code"], receive_close_code(websocket))

    assert refusal == ("too_many_connections", 1013)


@pytest.mark.usefixtures("reader")
@pytest.mark.parametrize("limit_name", ["max_websockets", "max_websockets_per_share"])
def test_presenter_connects_when_viewers_have_reached_a_limit(
    network_client, settings, owner_headers, share_token, limit_name
):
    setattr(settings, limit_name, 1)
    key = list_shares(network_client, owner_headers)["shares"][0]["presenterKey"]

    with connect_events(network_client, share_token, presenterKey=key) as websocket:
        assert receive_event(websocket)["type"] == "state"


def test_closed_connection_frees_capacity(network_client, settings, share_token, reader):
    settings.max_websockets_per_share = 1

    reader.close()

    wait_until(lambda: receive_first_event(network_client, share_token)["type"] == "state")


def test_queue_of_a_stalled_client_is_bounded_and_interrupted():
    subscription = Subscription(share_id=None)

    for _ in range(2 * MAX_QUEUED_EVENTS):
        subscription.enqueue_event(PageEvent(page_index=0))

    assert subscription.queue.qsize() == MAX_QUEUED_EVENTS + 1
    assert subscription.is_interrupted
