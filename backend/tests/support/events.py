import json

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.accounts import get_session_token
from tests.support.polling import DEFAULT_TIMEOUT_SECONDS


def build_events_url(client, token, **query):
    url = client.base_url.copy_with(scheme="ws", path=f"/shares/{token}/events", params=query)
    return str(url)


def connect_events(client, token, **query):
    return connect(build_events_url(client, token, **query), proxy=None, max_queue=None)


def receive_event(websocket, event_type=None):
    """Return the next event, or the next one of `event_type`."""
    while True:
        event = json.loads(websocket.recv(DEFAULT_TIMEOUT_SECONDS))
        if event_type in (None, event["type"]):
            return event


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_event(websocket)
    return closure.value.rcvd.code


def send_command(websocket, command_type, **fields):
    websocket.send(json.dumps({"type": command_type, **fields}))


def send_present_command(websocket, headers, page_index=0):
    send_command(
        websocket, "present", sessionToken=get_session_token(headers), pageIndex=page_index
    )
