from contextlib import closing, contextmanager
from http.client import HTTPConnection

from tests.support.network import REQUEST_TIMEOUT_SECONDS
from tests.support.shares import PROJECT_ID


def list_stored_versions(settings):
    return sorted(path.name for path in (settings.storage_directory / "shares").glob("*"))


@contextmanager
def start_upload(client, headers, content_length):
    """Send the headers of an upload and the start of its body, and yield the open connection."""
    url = client.base_url
    with closing(HTTPConnection(url.host, url.port, timeout=REQUEST_TIMEOUT_SECONDS)) as connection:
        connection.request(
            "PUT",
            f"/shares/{PROJECT_ID}",
            b'--b\r\nContent-Disposition: form-data; name="book"; filename="a"\r\n\r\nPK',
            {
                **headers,
                "Content-Type": "multipart/form-data; boundary=b",
                "Content-Length": content_length,
            },
        )
        yield connection
