from fastapi.testclient import TestClient

from app.main import create_app
from tests.support.responses import get_error


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"service": "snipfold", "status": "ok"}


def test_health_is_503_without_a_database(settings):
    settings.database_url += "_missing"

    with TestClient(create_app(settings)) as client:
        response = client.get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_unknown_route_has_the_common_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}
