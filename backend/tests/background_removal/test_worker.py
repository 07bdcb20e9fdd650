"""Requests that a real Celery worker serves with the real model."""

from sqlalchemy import text

from app.jobs.broker import publish_removal_task
from tests.background_removal.client import PHOTO_JPEG, list_job_paths, post_image
from tests.background_removal.images import (
    SUBJECT_POINT,
    compute_iou,
    create_subject_mask,
    open_png,
)
from tests.background_removal.processes import WorkerProcess
from tests.support.polling import wait_until
from tests.support.responses import get_error


def test_postgres_broker_delivers_a_cutout_and_leaves_no_file(worker, client, spool):
    response = post_image(client)

    assert response.headers["Content-Type"] == "image/png"
    assert compute_iou(open_png(response.content), create_subject_mask()) > 0.97
    assert list_job_paths(spool) == []


def test_redis_broker_delivers_the_requested_output(redis_broker, worker, client):
    cutout = open_png(post_image(client, params={"output": "edges"}).content)

    assert compute_iou(cutout, create_subject_mask()) > 0.97
    assert cutout.getpixel(SUBJECT_POINT) == (0, 0, 0, 255)


def test_error_in_the_worker_reaches_the_client_and_leaves_no_file(worker, client, spool):
    assert get_error(post_image(client, PHOTO_JPEG[:-1000])) == (422, "invalid_image")
    assert list_job_paths(spool) == []


def test_job_without_a_waiting_request_does_not_run(worker, client, spool):
    with spool.create_job() as job:
        job.upload_path.write_bytes(PHOTO_JPEG)
        publish_removal_task(client.app.state.removal_queue.celery_app, job.id, "full")

        assert post_image(client).status_code == 200
        assert list(job.directory.iterdir()) == [job.upload_path]


def test_killed_worker_fails_its_request_and_a_new_worker_serves_the_next(
    worker, client, spool, executor
):
    pending_response = executor.submit(post_image, client)
    wait_until(lambda: list_job_paths(spool, "*/worker-id"))

    worker.kill_process()
    worker.start_process()

    assert get_error(pending_response.result()) == (503, "removal_unavailable")
    assert post_image(client).status_code == 200


def test_terminated_worker_finishes_its_job_first(worker, client, spool, executor):
    pending_response = executor.submit(post_image, client)
    wait_until(lambda: list_job_paths(spool, "*/worker-id"))

    worker.process.terminate()
    worker.process.wait(timeout=60)

    assert pending_response.result().status_code == 200
    assert not spool.has_worker()


def test_redis_outage_is_reported_and_needs_no_restart(redis_broker, worker, client):
    redis_broker.kill_process()
    response_during_outage = post_image(client)
    redis_broker.start_process()

    assert get_error(response_during_outage) == (503, "removal_unavailable")
    assert post_image(client).status_code == 200


def test_worker_reconnects_to_postgres(worker, client, database_engine):
    post_image(client)

    with database_engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

    assert post_image(client).status_code == 200


def test_delivered_messages_do_not_accumulate_in_postgres(worker, client, database_engine):
    for _ in range(3):
        post_image(client, PHOTO_JPEG[:-1000])

    with database_engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM kombu_message")) == 1


def test_worker_without_a_model_exits_and_names_the_path(settings, monkeypatch, capfd):
    monkeypatch.setenv("SEGMENTATION_MODEL_PATH", "missing.onnx")

    process = WorkerProcess(settings.database_url, settings.storage_directory).spawn_process()

    assert process.wait(timeout=60) == 1
    assert "missing.onnx" in capfd.readouterr().err
