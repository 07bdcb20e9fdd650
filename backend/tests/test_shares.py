import base64

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.responses import get_error
from tests.support.shares import (
    PROJECT_ID,
    TITLE,
    create_book,
    create_page,
    get_manifest,
    get_share_token,
    list_shares,
    update_share,
    upload_share,
)
from tests.support.uploads import list_stored_versions


@pytest.fixture
def share_size_bytes(client, owner_headers, share_token):
    return list_shares(client, owner_headers)["usedBytes"]


def test_link_is_the_public_url_with_a_128_bit_token(client, owner_headers):
    prefix, _, token = upload_share(client, owner_headers).json()["webLink"].rpartition("/")

    assert prefix == "https://books.example.com/v"
    assert len(base64.urlsafe_b64decode(f"{token}==")) == 16


def test_reshare_keeps_the_link_and_the_file_id(client, owner_headers):
    first_response = upload_share(client, owner_headers)

    second_response = upload_share(client, owner_headers, title="Second")

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_reshare_replaces_all_pages(client, owner_headers, share_token):
    page = create_page("red")

    upload_share(client, owner_headers, page_count=1, pages=[page])

    assert client.get(f"/shares/{share_token}/pages/0").content == page
    assert client.get(f"/shares/{share_token}/pages/1").status_code == 404


def test_failed_reshare_changes_nothing(client, settings, owner_headers, share_token):
    manifest = get_manifest(client, share_token)

    upload_share(client, owner_headers, pages=[create_page(), create_page(), b"invalid"])

    assert get_manifest(client, share_token) == manifest
    assert list_stored_versions(settings) == [manifest["version"]]


def test_concurrent_uploads_give_one_link_to_one_whole_version(client, owner_headers):
    books = {color: create_book(title=color) for color in ("red", "green", "blue", "gold", "gray")}

    def upload_version(color):
        pages = [create_page(color)] * 3
        return get_share_token(upload_share(client, owner_headers, book=books[color], pages=pages))

    [token] = set(map_concurrently(upload_version, books))

    color = get_manifest(client, token)["title"]
    served_pages = [client.get(f"/shares/{token}/pages/{index}").content for index in range(3)]
    assert served_pages == [create_page(color)] * 3
    assert client.get(f"/shares/{token}/book").content == books[color]


def test_list_has_the_newest_share_first(client, owner_headers):
    upload_share(client, owner_headers, project_id="first")
    upload_share(client, owner_headers, project_id="second", title="Zine", page_count=2)

    shares = list_shares(client, owner_headers)["shares"]

    summaries = [(share["projectId"], share["title"], share["pageCount"]) for share in shares]
    assert summaries == [("second", "Zine", 2), ("first", TITLE, 3)]


def test_list_reports_the_quota_usage(client, settings, owner_headers):
    upload_share(client, owner_headers, project_id="first")
    upload_share(client, owner_headers, project_id="second", page_count=2)

    share_list = list_shares(client, owner_headers)

    assert share_list["usedBytes"] == sum(share["sizeBytes"] for share in share_list["shares"])
    assert share_list["quotaBytes"] == settings.quota_bytes


def test_unsharing_removes_the_link_and_the_files(client, settings, owner_headers, share_token):
    client.delete(f"/shares/{PROJECT_ID}", headers=owner_headers)

    assert get_error(client.get(f"/shares/{share_token}/book")) == (404, "share_not_found")
    assert list_stored_versions(settings) == []


def test_unsharing_an_unknown_project_succeeds_without_effect(client, owner_headers, share_token):
    response = client.delete("/shares/unknown", headers=owner_headers)

    assert response.status_code == 204
    assert client.get(f"/shares/{share_token}/book").status_code == 200


def test_another_account_with_the_same_project_id_cannot_change_the_share(
    client, other_headers, share_token
):
    manifest = get_manifest(client, share_token)

    upload_share(client, other_headers, title="Other")
    update_share(client, other_headers, {"passcode": "tulip", "resetLink": True})
    client.delete(f"/shares/{PROJECT_ID}", headers=other_headers)

    assert get_manifest(client, share_token) == manifest


@pytest.mark.usefixtures("share_token")
def test_another_account_does_not_list_the_share(client, other_headers):
    assert list_shares(client, other_headers)["shares"] == []


@pytest.mark.usefixtures("share_token")
def test_update_by_another_account_is_404(client, other_headers):
    assert get_error(update_share(client, other_headers, {})) == (404, "share_not_found")


def test_upload_over_the_quota_is_refused(client, settings, owner_headers, share_size_bytes):
    settings.quota_bytes = 2 * share_size_bytes - 1

    response = upload_share(client, owner_headers, project_id="second")

    assert get_error(response) == (413, "quota_exceeded")
    assert len(list_stored_versions(settings)) == 1


def test_reshare_fits_in_a_full_quota(client, settings, owner_headers, share_size_bytes):
    settings.quota_bytes = share_size_bytes

    assert upload_share(client, owner_headers).status_code == 200


def test_concurrent_uploads_cannot_exceed_the_quota(
    client, settings, owner_headers, share_size_bytes
):
    settings.quota_bytes = 2 * share_size_bytes

    responses = map_concurrently(
        lambda index: upload_share(client, owner_headers, project_id=f"project-{index}"), range(6)
    )

    assert sorted(response.status_code for response in responses) == [200] + [413] * 5
