import io
import re
from urllib.parse import quote, urljoin

import pytest
from fastapi.testclient import TestClient
from hypothesis import given, seed, strategies
from PIL import Image

from app.main import create_app
from app.viewer.rendering import parse_page_index
from tests.support.shares import TITLE, create_page, get_share_token, upload_share


def find_meta_content(html, name):
    return re.search(f'<meta property="{name}" content="([^"]*)">', html)[1]


def find_asset_urls(response):
    paths = re.findall(r'(?:href|src)="([^"]+\.(?:js|svg))"', response.text)
    return {urljoin(str(response.url), path) for path in paths}


def test_link_preview_has_the_title(client, share_token):
    html = client.get(f"/v/{share_token}").text

    assert find_meta_content(html, "og:title") == TITLE


def test_link_preview_has_the_public_url_of_the_cover(client, settings, share_token):
    html = client.get(f"/v/{share_token}?page=2").text

    expected_url = f"{settings.public_url}/shares/{share_token}/pages/0"
    assert find_meta_content(html, "og:image") == expected_url


def test_app_link_holds_the_encoded_web_link(client, settings, share_token):
    html = client.get(f"/v/{share_token}?page=2").text

    encoded_link = quote(f"{settings.public_url}/v/{share_token}", safe="")
    assert f'href="snipfold://import?url={encoded_link}"' in html


@pytest.mark.parametrize(
    ("name", "expected_value"),
    [
        ("X-Robots-Tag", "noindex"),
        ("Referrer-Policy", "no-referrer"),
        ("Cache-Control", "no-store"),
    ],
)
def test_viewer_keeps_its_link_private(client, share_token, name, expected_value):
    assert client.get(f"/v/{share_token}").headers[name] == expected_value


def test_viewer_is_compressed(client, share_token):
    assert client.get(f"/v/{share_token}").headers["Content-Encoding"] == "gzip"


def test_content_security_policy_allows_only_the_own_origin(client, share_token):
    policy = client.get(f"/v/{share_token}").headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}
    assert policy.startswith("default-src 'none';")
    assert {source for source in sources if "nonce" not in source} == {"'none'", "'self'"}


@pytest.mark.parametrize("markup", ["</title><script>alert(1)</script>", '"><b id="injected">'])
def test_user_text_is_escaped(client, owner_headers, markup):
    area = {"x": 1, "y": 1, "width": 1, "height": 1, "label": markup, "note": markup}
    annotations = {"pages": [{"text": markup, "descriptions": [markup], "areas": [area]}]}
    upload = upload_share(
        client, owner_headers, page_count=1, title=markup, annotations=annotations
    )

    response = client.get(f"/v/{get_share_token(upload)}")

    assert response.status_code == 200
    assert markup not in response.text


@pytest.mark.parametrize(
    ("page", "expected_index"), [("1", 1), ("99", 2), ("-4", 0), ("two", 0), ("", 0)]
)
def test_page_parameter_opens_the_nearest_page(client, share_token, page, expected_index):
    html = client.get(f"/v/{share_token}", params={"page": page}).text

    assert f'data-page-index="{expected_index}"' in html


@seed(1)
@given(strategies.text() | strategies.integers().map(str), strategies.integers(1, 200))
def test_any_page_parameter_gives_an_existing_page(page, page_count):
    assert parse_page_index(page, page_count) in range(page_count)


def test_unknown_link_gets_an_html_page(client):
    response = client.get("/v/unknown")

    assert response.status_code == 404
    assert "<h1>This book is no longer shared</h1>" in response.text


def test_unavailable_database_is_not_reported_as_a_missing_link(settings):
    settings.database_url += "_missing"

    with TestClient(create_app(settings)) as client:
        response = client.get("/v/unknown")

    assert response.status_code == 503
    assert "Your link still works" in response.text


def test_every_referenced_asset_is_served_as_immutable(client, share_token):
    asset_urls = find_asset_urls(client.get(f"/v/{share_token}"))

    cache_policies = {client.get(url).headers.get("Cache-Control") for url in asset_urls}

    assert cache_policies == {"public, max-age=31536000, immutable"}


def test_asset_with_the_digest_of_another_release_is_not_cached(client):
    assert client.get("/viewer/0123456789ab/main.js").headers["Cache-Control"] == "no-store"


def test_unknown_asset_is_not_found(client):
    assert client.get("/viewer/0123456789ab/rendering.py").status_code == 404


def test_thumbnail_is_a_small_copy_of_its_page(client, owner_headers):
    pages = [create_page(color, (1080, 1350)) for color in ("white", "blue")]
    upload = upload_share(client, owner_headers, page_count=2, pages=pages, width=1080, height=1350)

    response = client.get(f"/shares/{get_share_token(upload)}/thumbnails/1")

    thumbnail = Image.open(io.BytesIO(response.content))
    assert thumbnail.size == (360, 450)
    assert thumbnail.getpixel((9, 9)) == pytest.approx((0, 0, 255), abs=4)


def test_thumbnail_past_the_last_page_is_not_found(client, share_token):
    assert client.get(f"/shares/{share_token}/thumbnails/3").json()["code"] == "page_not_found"
