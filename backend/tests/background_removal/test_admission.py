import pytest
from PIL import Image

from tests.background_removal.client import PHOTO_JPEG, ROUTE, list_job_paths, post_image
from tests.background_removal.images import create_photo, encode_image
from tests.support.polling import wait_until
from tests.support.responses import get_error


@pytest.fixture
def removal_settings(client):
    return client.app.state.removal_queue.settings


def test_route_is_unavailable_without_a_worker(client):
    assert get_error(post_image(client)) == (503, "removal_unavailable")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", b"\0\0\0\x18ftypheic" + bytes(64), encode_image(create_photo(), "TIFF")],
    ids=["empty", "svg", "heic", "tiff"],
)
def test_unsupported_format_is_refused(busy_worker, client, content):
    assert get_error(post_image(client, content)) == (415, "unsupported_image")


@pytest.mark.parametrize("size", [(8000, 6251), (15_000, 15_000), (32_001, 1)])
def test_excessive_dimensions_are_refused_from_the_header_alone(busy_worker, client, size):
    header = encode_image(Image.new("1", size), "PNG")[:100]

    assert get_error(post_image(client, header)) == (413, "image_too_large")


def test_upload_over_25_megabytes_is_refused(busy_worker, client):
    response = post_image(client, PHOTO_JPEG + bytes(25 * 1024**2))

    assert get_error(response) == (413, "image_too_large")


def test_part_with_another_name_is_refused(busy_worker, client):
    assert get_error(client.post(ROUTE, files={"photo": PHOTO_JPEG})) == (422, "invalid_request")


def test_refused_upload_is_deleted(busy_worker, client, spool):
    post_image(client, b"not an image")

    assert list_job_paths(spool) == []


def test_request_over_the_rate_limit_is_refused(client, removal_settings):
    removal_settings.removal_requests_per_minute = 2

    status_codes = [post_image(client).status_code for _ in range(3)]

    assert status_codes == [503, 503, 429]


def test_full_queue_is_refused_with_retry_after(
    busy_worker, client, removal_settings, spool, executor
):
    removal_settings.removal_max_queue_length = 1
    executor.submit(post_image, client)
    wait_until(spool.count_queued_jobs)

    response = post_image(client)
    spool.remove_worker_heartbeat("busy")

    assert get_error(response) == (503, "queue_full")
    assert response.headers["Retry-After"] == "5"


def test_job_that_times_out_is_deleted(busy_worker, client, removal_settings, spool):
    removal_settings.removal_timeout_seconds = 0.1

    assert get_error(post_image(client)) == (504, "removal_timeout")
    assert list_job_paths(spool) == []
