"""Oversized requests are refused by a process that cannot hold them in memory."""

import io
import itertools
import json
from zipfile import ZIP_DEFLATED, ZipFile

import psutil
import pytest

from tests.support.api_process import ApiProcess
from tests.support.responses import get_error
from tests.support.shares import PROJECT_ID, create_archive, create_document, upload_share
from tests.support.uploads import list_stored_versions, start_upload

MEGABYTE = 1024**2
MEMORY_HEADROOM_BYTES = 190 * MEGABYTE


@pytest.fixture
def capped_client(settings):
    if not psutil.LINUX:
        pytest.skip("Limiting the memory of another process requires Linux")
    with ApiProcess(settings) as api:
        process = psutil.Process(api.process.pid)
        max_bytes = process.memory_info().data + MEMORY_HEADROOM_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (max_bytes, max_bytes))
        yield api.client


def generate_body(prefix, size_megabytes):
    """HTTPX sends an iterator without Content-Length, so the server has to count its bytes."""
    return itertools.chain([prefix], itertools.repeat(b" " * MEGABYTE, size_megabytes))


def create_book_with_declared_size(file_size):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("project.json", "{}")
        archive.getinfo("project.json").file_size = file_size
    return buffer.getvalue()


def create_book_with_understated_size():
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        with archive.open("project.json", "w") as entry:
            entry.writelines(generate_body(b"{}", 300))
        archive.getinfo("project.json").file_size = 2
    return buffer.getvalue()


def create_book_with_entries(entry_count):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("a", "")
        archive.filelist *= entry_count
    return buffer.getvalue()


def create_book_with_empty_pages(page_count):
    return create_archive({"project.json": '{"pages": [' + "{}," * page_count + "{}]}"})


def read_error(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


def test_upload_without_a_token_is_refused_before_its_body(network_client):
    with start_upload(network_client, {}, MEGABYTE) as connection:
        assert read_error(connection) == (401, "unauthorized")


def test_upload_over_200_mb_is_refused_before_its_body(network_client, owner_headers):
    with start_upload(network_client, owner_headers, 200 * MEGABYTE + 1) as connection:
        assert read_error(connection) == (413, "upload_too_large")


def test_upload_over_the_quota_is_refused_before_its_body(network_client, settings, owner_headers):
    settings.quota_bytes = MEGABYTE

    with start_upload(network_client, owner_headers, 2 * MEGABYTE) as connection:
        assert read_error(connection) == (413, "quota_exceeded")


def test_chunked_upload_over_200_mb_is_refused(capped_client, settings, owner_headers):
    part_headers = b'--b\r\nContent-Disposition: form-data; name="book"; filename="a"\r\n\r\n'

    response = capped_client.put(
        f"/shares/{PROJECT_ID}",
        headers={**owner_headers, "Content-Type": "multipart/form-data; boundary=b"},
        content=generate_body(part_headers, 201),
    )

    assert get_error(response) == (413, "upload_too_large")
    assert list_stored_versions(settings) == []


def test_oversized_json_body_is_refused(capped_client):
    response = capped_client.post("/auth/request", content=generate_body(b"{", 300))

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(
    ("create_book", "expected_detail"),
    [
        (lambda: create_book_with_declared_size(1024 * MEGABYTE + 1), "1073741824 bytes"),
        (lambda: create_book_with_declared_size(64 * MEGABYTE + 1), "67108864 bytes"),
        (create_book_with_understated_size, "Bad CRC-32"),
        (lambda: create_book_with_entries(25_001), "more than 25000 entries"),
        (lambda: create_book_with_entries(600_000), "too large for 25000 entries"),
        (lambda: create_book_with_empty_pages(20_000_000), "at most length 200"),
    ],
)
def test_book_over_a_limit_is_refused(capped_client, owner_headers, create_book, expected_detail):
    response = upload_share(capped_client, owner_headers, book=create_book())

    assert get_error(response) == (422, "invalid_book")
    assert expected_detail in response.json()["detail"]


def test_document_of_60_mb_is_accepted(capped_client, owner_headers):
    points_json = "[" + "[1,2]," * 10_000_000 + "[1,2]]"
    document = create_document(page_count=1)
    document["pages"][0]["layers"] = [{"points": "POINTS"}]
    book = create_archive({"project.json": json.dumps(document).replace('"POINTS"', points_json)})

    assert upload_share(capped_client, owner_headers, page_count=1, book=book).status_code == 200


def test_page_201_is_refused(client, owner_headers):
    response = upload_share(client, owner_headers, page_count=201)

    assert response.json()["detail"] == "The number of 'pages' parts exceeds 200"


def test_annotations_over_4_mb_are_refused(client, owner_headers):
    annotations = {"pages": [{"text": "a" * 4 * MEGABYTE}]}

    response = upload_share(client, owner_headers, page_count=1, annotations=annotations)

    assert response.json()["detail"] == "annotations exceeds 4194304 bytes"
