import errno

from app.models import UnreferencedVersion
from app.services import share_files
from app.services.uploads import multipart
from tests.support.api_process import ApiProcess
from tests.support.database import expire_rows, trigger_maintenance
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.shares import create_page, get_version, upload_share
from tests.support.uploads import list_stored_versions, start_upload

CONTENT_LENGTH = 1024**2


def wait_for_version_count(settings, expected_count):
    wait_until(lambda: len(list_stored_versions(settings)) == expected_count)


def test_cancelled_upload_leaves_only_the_previous_version(
    network_client, settings, owner_headers, share_token
):
    version = get_version(network_client, share_token)

    with start_upload(network_client, owner_headers, CONTENT_LENGTH):
        wait_for_version_count(settings, 2)

    wait_for_version_count(settings, 1)
    assert list_stored_versions(settings) == [version]


def test_upload_to_a_killed_process_is_cleaned_up_and_the_link_still_works(
    client, settings, database_engine, owner_headers, share_token
):
    version = get_version(client, share_token)
    with ApiProcess(settings) as api, start_upload(api.client, owner_headers, CONTENT_LENGTH):
        wait_for_version_count(settings, 2)
        api.kill_process()

    expire_rows(database_engine, UnreferencedVersion)
    trigger_maintenance(client)

    assert list_stored_versions(settings) == [version]
    assert client.get(f"/shares/{share_token}/pages/2").content == create_page()


def test_account_deletion_removes_an_upload_to_a_killed_process(client, settings, owner_headers):
    with ApiProcess(settings) as api, start_upload(api.client, owner_headers, CONTENT_LENGTH):
        wait_for_version_count(settings, 1)
        api.kill_process()

    client.delete("/account", headers=owner_headers)
    trigger_maintenance(client)

    assert list_stored_versions(settings) == []


def test_maintenance_keeps_an_upload_in_progress(client, network_client, settings, owner_headers):
    with start_upload(network_client, owner_headers, CONTENT_LENGTH):
        wait_for_version_count(settings, 1)

        trigger_maintenance(client)

        assert len(list_stored_versions(settings)) == 1


def test_version_that_maintenance_deleted_is_not_published(
    client, database_engine, owner_headers, monkeypatch
):
    def expire_upload(_directory):
        expire_rows(database_engine, UnreferencedVersion)
        trigger_maintenance(client)

    monkeypatch.setattr(share_files, "sync_directory", expire_upload)

    assert get_error(upload_share(client, owner_headers)) == (408, "upload_timeout")


def test_stalled_upload_times_out(network_client, owner_headers, monkeypatch):
    monkeypatch.setattr(multipart, "IDLE_TIMEOUT_SECONDS", 0.1)

    with start_upload(network_client, owner_headers, CONTENT_LENGTH) as connection:
        assert connection.getresponse().status == 408


def test_full_disk_is_507_and_leaves_no_files(network_client, settings, owner_headers, monkeypatch):
    def raise_disk_full(_directory):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(share_files, "sync_directory", raise_disk_full)

    assert get_error(upload_share(network_client, owner_headers)) == (507, "storage_full")
    assert list_stored_versions(settings) == []
