import pytest
from fastapi.routing import APIWebSocketRoute, iter_route_contexts

from app.models import Share
from app.services import share_access
from tests.support.concurrency import map_concurrently
from tests.support.database import select_rows
from tests.support.events import connect_events, receive_event
from tests.support.responses import get_error
from tests.support.shares import TITLE, get_share_token, set_passcode, update_share, upload_share

PASSCODE = "café 4B"
PASSCODE_REQUIRED = (403, "passcode_required")


@pytest.fixture(autouse=True)
def access_key(client, owner_headers, share_token):
    return set_passcode(client, owner_headers, PASSCODE)


def unlock_share(client, token, passcode=PASSCODE):
    return client.post(f"/shares/{token}/unlock", json={"passcode": passcode})


def get_book(client, token, key):
    return client.get(f"/shares/{token}/book", params={"key": key})


def is_route_closed(client, route, url):
    if isinstance(route.original_route, APIWebSocketRoute):
        with client.websocket_connect(url) as websocket:
            event = websocket.receive_json()
            return event == {"type": "locked"} and websocket.receive()["type"] == "websocket.close"
    responses = [client.request(method, url, json={"passcode": "x"}) for method in route.methods]
    return all(response.status_code == 403 and TITLE not in response.text for response in responses)


@pytest.mark.parametrize("query", ["", "?key=", "?key=incorrect", "?key=%C3%A9"])
def test_every_route_with_a_share_token_is_closed(client, share_token, query):
    routes = [route for route in iter_route_contexts(client.app.routes) if "{token}" in route.path]

    open_paths = [
        route.path
        for route in routes
        if not is_route_closed(client, route, route.path.format(token=share_token, index=0) + query)
    ]

    assert {"/v/{token}", "/shares/{token}/events"} < {route.path for route in routes}
    assert open_paths == []


@pytest.mark.parametrize("resource", ["manifest", "pages/0", "book"])
def test_passcode_gives_a_key_for_the_content(client, share_token, resource):
    key = unlock_share(client, share_token).json()["accessKey"]

    assert client.get(f"/shares/{share_token}/{resource}", params={"key": key}).status_code == 200


def test_key_opens_the_events(network_client, share_token, access_key):
    with connect_events(network_client, share_token, key=access_key) as websocket:
        assert receive_event(websocket)["type"] == "state"


def test_passcode_with_a_trailing_space_and_a_combining_accent_is_accepted(client, share_token):
    response = unlock_share(client, share_token, "cafe\N{COMBINING ACUTE ACCENT} 4B ")

    assert response.status_code == 200


def test_incorrect_passcode_is_refused(client, share_token):
    assert get_error(unlock_share(client, share_token, "incorrect")) == (403, "invalid_passcode")


def test_passcode_is_stored_as_an_argon2_hash(database_engine):
    [row] = select_rows(database_engine, Share)

    assert row.passcode_hash.startswith("$argon2id$")


@pytest.mark.parametrize("passcode", ["", "abc", "  ab  ", "a" * 65])
def test_passcode_of_invalid_length_is_refused(client, owner_headers, passcode):
    response = update_share(client, owner_headers, {"passcode": passcode})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "limit_name", ["MAX_FAILED_ATTEMPTS_PER_ADDRESS", "MAX_FAILED_ATTEMPTS_PER_SHARE"]
)
def test_failed_attempts_are_rate_limited(client, share_token, monkeypatch, limit_name):
    monkeypatch.setattr(share_access, limit_name, 3)

    map_concurrently(lambda _: unlock_share(client, share_token, "incorrect"), range(3))

    assert get_error(unlock_share(client, share_token)) == (429, "rate_limited")


@pytest.mark.parametrize(
    "limit_name", ["MAX_FAILED_ATTEMPTS_PER_ADDRESS", "MAX_FAILED_ATTEMPTS_PER_SHARE"]
)
def test_passcode_change_resets_the_rate_limit(
    client, owner_headers, share_token, monkeypatch, limit_name
):
    monkeypatch.setattr(share_access, limit_name, 1)
    unlock_share(client, share_token, "incorrect")

    set_passcode(client, owner_headers, "new passcode")

    assert unlock_share(client, share_token, "new passcode").status_code == 200


def test_successful_attempts_do_not_count(client, share_token, monkeypatch):
    monkeypatch.setattr(share_access, "MAX_FAILED_ATTEMPTS_PER_ADDRESS", 1)

    assert [unlock_share(client, share_token).status_code for _ in range(3)] == [200] * 3


def test_class_of_40_unlocks_from_one_address(client, share_token):
    responses = map_concurrently(lambda _: unlock_share(client, share_token), range(40))

    assert {response.status_code for response in responses} == {200}


def test_passcode_change_invalidates_the_key(client, owner_headers, share_token, access_key):
    set_passcode(client, owner_headers, "new passcode")

    assert get_error(get_book(client, share_token, access_key)) == PASSCODE_REQUIRED


def test_key_does_not_open_another_share_with_the_same_passcode(client, other_headers, access_key):
    other_token = get_share_token(upload_share(client, other_headers))
    set_passcode(client, other_headers, PASSCODE)

    assert get_error(get_book(client, other_token, access_key)) == PASSCODE_REQUIRED


def test_null_passcode_opens_the_share(client, owner_headers, share_token):
    set_passcode(client, owner_headers, None)

    assert client.get(f"/shares/{share_token}/book").status_code == 200


def test_reshare_keeps_the_passcode_and_the_key(client, owner_headers, share_token, access_key):
    upload_share(client, owner_headers)

    assert get_error(client.get(f"/shares/{share_token}/book")) == PASSCODE_REQUIRED
    assert get_book(client, share_token, access_key).status_code == 200


def test_link_reset_replaces_the_link(client, owner_headers, share_token, access_key):
    response = update_share(client, owner_headers, {"resetLink": True})

    assert get_error(get_book(client, share_token, access_key)) == (404, "share_not_found")
    assert get_book(client, get_share_token(response), response.json()["accessKey"]).is_success


def test_link_reset_keeps_the_passcode_and_invalidates_the_key(client, owner_headers, access_key):
    new_token = get_share_token(update_share(client, owner_headers, {"resetLink": True}))

    assert get_error(get_book(client, new_token, access_key)) == PASSCODE_REQUIRED
