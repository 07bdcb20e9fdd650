import codecs
import json
from zipfile import ZIP_BZIP2, ZIP_STORED

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from app.services.uploads.book_archive import read_book
from app.services.uploads.errors import InvalidUploadError
from tests.support.responses import get_error
from tests.support.shares import (
    PROJECT_ID,
    TITLE,
    create_archive,
    create_area,
    create_book,
    create_document,
    create_page,
    create_parts,
    get_manifest,
    get_share_token,
    upload_parts,
    upload_share,
)

DOCUMENT_JSON = json.dumps(create_document())
VALID_BOOK = create_book()
STORED_BOOK = create_archive({"project.json": DOCUMENT_JSON, "assets/a": "pixels"}, ZIP_STORED)

# Each key is a part of the expected `detail`.
INVALID_BOOKS = {
    "not a zip file": b"",
    "has no project.json": create_archive({"notes.txt": ""}),
    "truncated": create_archive({"project.json": "{"}),
    "formatVersion": create_archive({"project.json": '{"formatVersion": 2}'}),
    "project.title": create_book(title="a\0b"),
    "project.width": create_book(width=50),
    "outside the archive": create_archive({"project.json": DOCUMENT_JSON, "../a": ""}),
    "neither stored nor deflated": create_archive({"project.json": DOCUMENT_JSON}, ZIP_BZIP2),
    "'assets/a' is corrupt": STORED_BOOK.replace(b"pixels", b"pixelz"),
    "recursion": create_archive({"project.json": '{"a":' + "[" * 100_000}),
}
INVALID_PAGES = {
    "empty": b"",
    "html": b"<html></html>",
    "png": create_page(image_format="PNG"),
    "truncated": create_page()[:-200],
    "oversized": create_page(size=(4097, 8)),
}
INVALID_AREAS = {
    "javascript": create_area(url="javascript:alert(1)"),
    "obfuscated javascript": create_area(url=" Java\tScript:alert(1)"),
    "data": create_area(url="data:text/html,a"),
    "relative": create_area(url="/v/other"),
    "page out of range": create_area(pageIndex=1),
    "url and page": create_area(url="https://example.com", pageIndex=0),
    "no action": create_area(),
    "not finite": create_area(note="a", x=float("nan")),
}


def upload_area(client, headers, area):
    return upload_share(client, headers, page_count=1, annotations={"pages": [{"areas": [area]}]})


@pytest.mark.parametrize("cause", INVALID_BOOKS)
def test_invalid_book_is_refused_with_its_cause(client, owner_headers, cause):
    response = upload_share(client, owner_headers, book=INVALID_BOOKS[cause])

    assert get_error(response) == (422, "invalid_book")
    assert cause in response.json()["detail"]


def test_document_with_a_byte_order_mark_is_accepted(client, owner_headers):
    book = create_archive({"project.json": codecs.BOM_UTF8 + DOCUMENT_JSON.encode()})

    assert upload_share(client, owner_headers, book=book).status_code == 200


@hypothesis_settings(derandomize=True, deadline=None, max_examples=500)
@given(offset=st.integers(0, len(VALID_BOOK) - 1), value=st.integers(0, 255))
def test_book_with_a_changed_byte_is_read_correctly_or_refused(tmp_path_factory, offset, value):
    book_path = tmp_path_factory.getbasetemp() / "changed.lambook"
    book_path.write_bytes(VALID_BOOK[:offset] + bytes([value]) + VALID_BOOK[offset + 1 :])

    try:
        outcome = read_book(book_path).project.title
    except InvalidUploadError as error:
        outcome = error.code

    assert outcome in (TITLE, "invalid_book")


@pytest.mark.parametrize("page_name", INVALID_PAGES)
def test_invalid_page_is_refused_with_its_index(client, owner_headers, page_name):
    pages = [create_page(), INVALID_PAGES[page_name], create_page()]

    response = upload_share(client, owner_headers, pages=pages)

    assert get_error(response) == (422, "invalid_page")
    assert "pages[1]" in response.json()["detail"]


@pytest.mark.parametrize("image_count", [0, 2, 4])
def test_image_count_must_equal_the_page_count(client, owner_headers, image_count):
    response = upload_share(client, owner_headers, pages=[create_page()] * image_count)

    assert get_error(response) == (422, "invalid_page")


def test_book_of_200_pages_is_accepted(client, owner_headers):
    assert upload_share(client, owner_headers, page_count=200).status_code == 200


@pytest.mark.parametrize("area_name", INVALID_AREAS)
def test_invalid_area_is_refused(client, owner_headers, area_name):
    response = upload_area(client, owner_headers, INVALID_AREAS[area_name])

    assert get_error(response) == (422, "invalid_annotations")


@pytest.mark.parametrize(
    "url", ["http://example.com/", "https://example.com/a?b=c#d", "mailto:a@example.com?subject=Hi"]
)
def test_web_and_email_links_are_kept(client, owner_headers, url):
    token = get_share_token(upload_area(client, owner_headers, create_area(url=url)))

    assert get_manifest(client, token)["pages"][0]["areas"][0]["url"] == url


def test_annotation_count_must_equal_the_page_count(client, owner_headers):
    response = upload_share(client, owner_headers, annotations={"pages": [{}]})

    assert get_error(response) == (422, "invalid_annotations")


def test_annotations_can_be_a_text_part(client, owner_headers):
    text_part = ("annotations", (None, '{"pages": [{"text": "Été"}]}'))

    response = upload_parts(client, owner_headers, [*create_parts(page_count=1), text_part])

    assert get_manifest(client, get_share_token(response))["pages"][0]["text"] == "Été"


def test_missing_book_part_is_refused(client, owner_headers):
    response = upload_parts(client, owner_headers, [("pages", ("page.jpg", create_page()))])

    assert get_error(response) == (422, "invalid_book")


@pytest.mark.parametrize("part_name", ["book", "unknown"])
def test_additional_part_is_refused(client, owner_headers, part_name):
    response = upload_parts(client, owner_headers, [*create_parts(), (part_name, ("a", b"a"))])

    assert get_error(response) == (422, "invalid_request")


def test_client_file_names_are_not_used(client, settings, owner_headers):
    parts = [("book", ("../a", create_book(page_count=1))), ("pages", ("b.html", create_page()))]

    upload_parts(client, owner_headers, parts)

    stored_paths = (settings.storage_directory / "shares").rglob("*")
    assert {path.name for path in stored_paths if path.is_file()} == {"book.lambook", "page-0.jpg"}


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("application/json", b"{}"),
        ("multipart/form-data", b""),
        ("multipart/form-data; boundary=b", b"invalid"),
        ("multipart/form-data; boundary=b", b"--b\r\nContent-Disposition: form-data"),
    ],
)
def test_malformed_body_is_refused(client, owner_headers, content_type, body):
    headers = {**owner_headers, "Content-Type": content_type}

    response = client.put(f"/shares/{PROJECT_ID}", headers=headers, content=body)

    assert get_error(response) == (422, "invalid_request")
