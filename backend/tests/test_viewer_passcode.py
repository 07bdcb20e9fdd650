import re

import pytest

from app.services import share_access
from tests.support.shares import TITLE, set_passcode

PASSCODE = "tiles 28"


@pytest.fixture
def viewer_url(client, settings, owner_headers, share_token):
    """Return the link of a share that has a passcode."""
    set_passcode(client, owner_headers, PASSCODE)
    return f"{settings.public_url}/v/{share_token}"


def test_passcode_page_reveals_no_title_or_cover(client, viewer_url):
    response = client.get(viewer_url)

    assert response.status_code == 403
    assert TITLE not in response.text
    assert "/shares/" not in response.text


@pytest.mark.parametrize(
    "attribute", ['type="text"', 'autocapitalize="none"', 'autocorrect="off"', 'spellcheck="false"']
)
def test_passcode_field_shows_the_text_as_typed(client, viewer_url, attribute):
    [input_tag] = re.findall(r'<input id="passcode"[^>]*>', client.get(viewer_url).text)

    assert attribute in input_tag


def test_correct_passcode_opens_the_book_without_a_key_in_the_address(client, viewer_url):
    response = client.post(f"{viewer_url}?page=2", data={"passcode": PASSCODE})

    assert TITLE in response.text
    assert response.url == f"{viewer_url}?page=2"


def test_correct_passcode_opens_the_book_without_cookies(client, viewer_url):
    redirect = client.post(viewer_url, data={"passcode": PASSCODE}, follow_redirects=False)
    client.cookies.clear()

    response = client.get(redirect.next_request.url)

    assert TITLE in response.text


def test_cookie_is_limited_to_the_link_and_hidden_from_scripts(client, viewer_url, share_token):
    redirect = client.post(viewer_url, data={"passcode": PASSCODE}, follow_redirects=False)

    attributes = set(redirect.headers["Set-Cookie"].split("; "))
    assert {"HttpOnly", f"Path=/v/{share_token}"} <= attributes


@pytest.mark.parametrize("passcode", ["trams", "", "\x00"])
def test_incorrect_passcode_shows_the_form_with_an_error(client, viewer_url, passcode):
    response = client.post(viewer_url, data={"passcode": passcode})

    assert response.status_code == 403
    assert "Check it and try again." in response.text


def test_passcode_change_invalidates_the_cookie(client, owner_headers, viewer_url):
    client.post(viewer_url, data={"passcode": PASSCODE})

    set_passcode(client, owner_headers, "new passcode")

    assert client.get(viewer_url).status_code == 403


def test_form_is_rate_limited(client, viewer_url, monkeypatch):
    monkeypatch.setattr(share_access, "MAX_FAILED_ATTEMPTS_PER_ADDRESS", 1)
    client.post(viewer_url, data={"passcode": "trams"})

    response = client.post(viewer_url, data={"passcode": PASSCODE})

    assert response.status_code == 429
    assert "Too many tries." in response.text
