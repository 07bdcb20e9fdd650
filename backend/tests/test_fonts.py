import pytest

from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def font_path(settings):
    path = settings.fonts_directory / "open-sans" / "bold.ttf"
    path.parent.mkdir(parents=True)
    path.write_bytes(b"font bytes")
    return path


@pytest.mark.parametrize("family", ["Open Sans", "open-sans", "OPEN  SANS"])
def test_font_is_served_by_family_name(client, family):
    response = client.get(f"/fonts/{family}/bold")

    assert (response.headers["content-type"], response.content) == ("font/ttf", b"font bytes")


def test_matching_etag_is_304(client):
    etag = client.get("/fonts/Open Sans/bold").headers["etag"]

    response = client.get("/fonts/Open Sans/bold", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_etag_changes_with_the_file(client, font_path):
    etag = client.get("/fonts/Open Sans/bold").headers["etag"]
    font_path.write_bytes(b"new font bytes")

    response = client.get("/fonts/Open Sans/bold", headers={"If-None-Match": etag})

    assert response.content == b"new font bytes"


@pytest.mark.parametrize(
    "path", ["Open Sans/italic", "Unknown/bold", "%2E%2E/bold", "a%00/bold", f"{'a' * 300}/bold"]
)
def test_missing_font_is_404(client, path):
    response = client.get(f"/fonts/{path}")

    assert get_error(response) == (404, "font_not_found")


def test_invalid_variant_error_names_the_parameter(client):
    response = client.get("/fonts/Open Sans/heavy")

    assert response.json()["detail"].startswith("path.variant:")
