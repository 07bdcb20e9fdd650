from fastapi.testclient import TestClient

from app.main import create_app


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"service": "snipfold", "status": "ok"}


def test_health_is_503_without_a_database(settings):
    settings.database_url += "_missing"

    with TestClient(create_app(settings)) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_unknown_route_has_the_common_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}
