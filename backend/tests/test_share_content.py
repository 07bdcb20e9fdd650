import pytest

from tests.support.responses import get_error
from tests.support.shares import (
    TITLE,
    create_area,
    create_book,
    create_page,
    get_manifest,
    get_share_token,
    get_version,
    upload_share,
)


def test_manifest_describes_the_book(client, owner_headers):
    response = upload_share(client, owner_headers, page_count=1, readingDirection="rtl")

    manifest = get_manifest(client, get_share_token(response))

    assert manifest == {
        "version": manifest["version"],
        "title": TITLE,
        "width": 200,
        "height": 250,
        "coverStyle": "hard",
        "spineColor": "#1F5673",
        "readingDirection": "rtl",
        "pages": [{"text": "", "descriptions": [], "areas": []}],
    }


def test_manifest_has_the_annotations(client, owner_headers):
    area = create_area(url="https://example.com/map", pageIndex=None, note="Tram 28")
    page = {"text": "Olá 👩‍👩‍👧 <b>\u0000", "descriptions": ["A yellow tram"], "areas": [area]}
    response = upload_share(client, owner_headers, page_count=1, annotations={"pages": [page]})

    manifest = get_manifest(client, get_share_token(response))

    assert manifest["pages"] == [page]


def test_pages_are_served_unchanged_in_upload_order(client, owner_headers):
    pages = [create_page(color) for color in ("red", "green", "blue")]
    token = get_share_token(upload_share(client, owner_headers, pages=pages))

    served_pages = [client.get(f"/shares/{token}/pages/{index}").content for index in range(3)]

    assert served_pages == pages


def test_book_is_served_unchanged(client, owner_headers):
    book = create_book()
    token = get_share_token(upload_share(client, owner_headers, book=book))

    assert client.get(f"/shares/{token}/book").content == book


@pytest.mark.parametrize(
    ("title", "expected_parameter"),
    [
        ("Summer", 'filename="Summer.lambook"'),
        ("Été", "filename*=utf-8''%C3%89t%C3%A9.lambook"),
        ('../a"\r\nb', 'filename="_a___b.lambook"'),
        ("...", 'filename="Book.lambook"'),
    ],
)
def test_book_download_is_named_after_the_title(client, owner_headers, title, expected_parameter):
    token = get_share_token(upload_share(client, owner_headers, title=title))

    response = client.get(f"/shares/{token}/book")

    assert response.headers["content-disposition"] == f"attachment; {expected_parameter}"


@pytest.mark.parametrize("index", [-1, 3, 10**30])
def test_page_index_out_of_range_is_404(client, share_token, index):
    response = client.get(f"/shares/{share_token}/pages/{index}")

    assert get_error(response) == (404, "page_not_found")


def test_versioned_page_is_cached_privately(client, share_token):
    version = get_version(client, share_token)

    response = client.get(f"/shares/{share_token}/pages/0", params={"version": version})

    assert response.headers["cache-control"] == "private, max-age=86400, immutable"


@pytest.mark.parametrize("resource", ["manifest", "book", "pages/0"])
def test_unversioned_content_is_not_cached(client, share_token, resource):
    assert client.get(f"/shares/{share_token}/{resource}").headers["cache-control"] == "no-store"


def test_page_of_a_replaced_version_is_404(client, owner_headers, share_token):
    version = get_version(client, share_token)
    upload_share(client, owner_headers)

    response = client.get(f"/shares/{share_token}/pages/0", params={"version": version})

    assert get_error(response) == (404, "page_not_found")


@pytest.mark.parametrize("token", ["unknown", "a%00b", "é"])
def test_unknown_token_is_404(client, token):
    assert get_error(client.get(f"/shares/{token}/manifest")) == (404, "share_not_found")
