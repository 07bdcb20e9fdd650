from datetime import timedelta

import pytest

from app.models import Participant
from app.services import participants
from tests.support.api_process import ApiProcess
from tests.support.database import expire_rows, select_rows, trigger_maintenance
from tests.support.events import connect_events, receive_event, send_command, send_present_command
from tests.support.polling import wait_until
from tests.support.shares import PROJECT_ID, get_share_token, upload_share


@pytest.fixture
def presenter(network_client, owner_headers, share_token, reader):
    """The owner's WebSocket, presenting page 0 to `reader`."""
    with connect_events(network_client, share_token) as websocket:
        send_present_command(websocket, owner_headers)
        receive_event(websocket, "page")
        receive_event(websocket, "audience")
        receive_event(reader, "page")
        yield websocket


def test_reader_gets_every_turn_in_order_from_another_process(
    settings, owner_headers, share_token, reader
):
    page_indexes = [1, 2, 1, 0] * 10
    with ApiProcess(settings) as api, connect_events(api.client, share_token) as websocket:
        send_present_command(websocket, owner_headers)
        receive_event(reader, "page")

        for page_index in page_indexes:
            send_command(websocket, "turn", pageIndex=page_index)

        assert [receive_event(reader)["pageIndex"] for _ in page_indexes] == page_indexes


def test_late_reader_gets_the_current_page(network_client, share_token, presenter):
    send_command(presenter, "turn", pageIndex=2)
    receive_event(presenter, "page")

    with connect_events(network_client, share_token) as late_reader:
        assert receive_event(late_reader)["presentation"] == {"pageIndex": 2}


def test_presenter_gets_the_viewer_count_as_readers_join_and_leave(
    network_client, share_token, presenter
):
    with connect_events(network_client, share_token):
        count_after_join = receive_event(presenter, "audience")["viewerCount"]
    count_after_leave = receive_event(presenter, "audience")["viewerCount"]

    assert (count_after_join, count_after_leave) == (2, 1)


def test_reader_does_not_get_the_viewer_count(network_client, share_token, presenter, reader):
    with connect_events(network_client, share_token):
        receive_event(presenter, "audience")
        send_command(presenter, "turn", pageIndex=1)

        assert receive_event(reader) == {"type": "page", "pageIndex": 1}


def test_turns_do_not_reach_another_share(network_client, other_headers, presenter):
    other_token = get_share_token(upload_share(network_client, other_headers))
    with connect_events(network_client, other_token) as other_reader:
        receive_event(other_reader, "state")

        send_command(presenter, "turn", pageIndex=1)
        receive_event(presenter, "page")
        network_client.delete(f"/shares/{PROJECT_ID}", headers=other_headers)

        assert receive_event(other_reader) == {"type": "removed"}


def test_stop_command_ends_the_presentation(presenter, reader):
    send_command(presenter, "stop")

    assert receive_event(reader) == {"type": "presentation-ended"}


def test_presentation_continues_when_the_presenter_reconnects(
    network_client, owner_headers, share_token, presenter, reader
):
    presenter.close()

    with connect_events(network_client, share_token) as new_presenter:
        send_present_command(new_presenter, owner_headers, page_index=1)

        assert receive_event(reader) == {"type": "page", "pageIndex": 1}
        assert receive_event(new_presenter, "audience")["viewerCount"] == 1


def test_presentation_ends_when_the_presenter_does_not_reconnect(
    client, database_engine, presenter, reader, monkeypatch
):
    def is_presenter_removed():
        trigger_maintenance(client)
        return len(select_rows(database_engine, Participant)) == 1

    monkeypatch.setattr(participants, "RECONNECT_TIMEOUT", timedelta(0))

    presenter.close()

    wait_until(is_presenter_removed)
    assert receive_event(reader) == {"type": "presentation-ended"}


def test_presentation_of_a_killed_process_ends_when_its_lease_expires(
    client, settings, database_engine, owner_headers, share_token, reader
):
    with ApiProcess(settings) as api, connect_events(api.client, share_token) as websocket:
        send_present_command(websocket, owner_headers)
        receive_event(reader, "page")
        api.kill_process()

    expire_rows(database_engine, Participant)
    trigger_maintenance(client)

    assert receive_event(reader) == {"type": "presentation-ended"}


def test_presentation_survives_the_close_of_a_replaced_connection(
    network_client, owner_headers, share_token, presenter, reader
):
    with connect_events(network_client, share_token) as new_presenter:
        send_present_command(new_presenter, owner_headers, page_index=1)
        receive_event(reader, "page")

        presenter.close()
        while receive_event(new_presenter, "audience")["viewerCount"] != 1:
            pass
        send_command(new_presenter, "turn", pageIndex=2)

        assert receive_event(reader) == {"type": "page", "pageIndex": 2}


def test_replaced_presenter_cannot_turn(
    network_client, owner_headers, share_token, presenter, reader
):
    with connect_events(network_client, share_token) as new_presenter:
        send_present_command(new_presenter, owner_headers)
        receive_event(reader, "page")

        send_command(presenter, "turn", pageIndex=2)

        assert receive_event(presenter, "error")["code"] == "not_presenting"


def test_another_account_cannot_present(other_headers, reader):
    send_present_command(reader, other_headers)

    assert receive_event(reader)["code"] == "not_owner"


def test_invalid_session_token_cannot_present(reader):
    send_command(reader, "present", sessionToken="invalid", pageIndex=0)

    assert receive_event(reader)["code"] == "unauthorized"


def test_revoked_session_cannot_turn(client, owner_headers, presenter):
    client.delete("/auth/session", headers=owner_headers)

    send_command(presenter, "turn", pageIndex=1)

    assert receive_event(presenter)["code"] == "unauthorized"


@pytest.mark.usefixtures("presenter")
@pytest.mark.parametrize("command_type", ["turn", "stop"])
def test_reader_cannot_control_the_presentation(reader, command_type):
    send_command(reader, command_type, pageIndex=1)

    assert receive_event(reader)["code"] == "not_presenting"


def test_turn_past_the_last_page_is_refused(presenter):
    send_command(presenter, "turn", pageIndex=3)

    assert receive_event(presenter)["code"] == "page_not_found"
