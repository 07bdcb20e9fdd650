import os
import socket

from fastapi.testclient import TestClient
from sqlalchemy import text

from app.main import create_app
from tests.background_removal.client import PHOTO_JPEG, ROUTE, list_job_paths, post_image
from tests.support.api_thread import run_api_thread
from tests.support.polling import wait_until


def send_upload(client, withheld_byte_count=0):
    """Send a request on a socket that the test closes."""
    request = client.build_request("POST", ROUTE, files={"image": PHOTO_JPEG})
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    message = f"POST {ROUTE} HTTP/1.1\r\n{header_lines}\r\n".encode() + request.read()
    connection = socket.create_connection((client.base_url.host, client.base_url.port))
    connection.sendall(message[: len(message) - withheld_byte_count])
    return connection


def test_disconnect_during_the_upload_deletes_it(busy_worker, network_client, spool):
    with send_upload(network_client, withheld_byte_count=100):
        wait_until(lambda: list_job_paths(spool, "*/*"))

    wait_until(lambda: list_job_paths(spool) == [])


def test_stalled_upload_times_out_and_is_deleted(busy_worker, settings, spool, monkeypatch):
    monkeypatch.setenv("REMOVAL_UPLOAD_TIMEOUT_SECONDS", "0.2")

    with (
        run_api_thread(settings) as client,
        send_upload(client, withheld_byte_count=100) as connection,
    ):
        response = connection.recv(1024)

    assert response.startswith(b"HTTP/1.1 408")
    assert list_job_paths(spool) == []


def test_disconnect_while_queued_deletes_the_upload(busy_worker, network_client, spool):
    with send_upload(network_client):
        wait_until(spool.count_queued_jobs)

    wait_until(lambda: list_job_paths(spool) == [])


def test_sweep_deletes_only_stale_jobs(settings, spool):
    stale_job, recent_job = spool.get_job("stale"), spool.get_job("recent")
    for job in (stale_job, recent_job):
        job.directory.mkdir(parents=True)
        job.upload_path.write_bytes(PHOTO_JPEG)
    os.utime(stale_job.directory, (0, 0))

    with TestClient(create_app(settings)):
        wait_until(lambda: not stale_job.directory.exists())

    assert list_job_paths(spool) == [recent_job.directory]


def test_broker_message_holds_no_image(busy_worker, client, database_engine):
    client.app.state.removal_queue.settings.removal_timeout_seconds = 0.1

    post_image(client, PHOTO_JPEG + bytes(100_000))

    with database_engine.connect() as connection:
        assert connection.scalar(text("SELECT max(length(payload)) FROM kombu_message")) < 2000
