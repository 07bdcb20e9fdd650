from datetime import timedelta

import jwt
import pytest

from app.models import Account
from app.services import account_sessions
from tests.support.accounts import (
    OWNER_EMAIL,
    get_session_token,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.database import select_rows
from tests.support.responses import get_error
from tests.support.shares import PROJECT_ID, upload_share
from tests.support.uploads import list_stored_versions

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture
def headers_by_token_name(client, mailbox):
    request_code(client)
    tokens = verify_code(client, mailbox.get_latest_code(OWNER_EMAIL)).json()
    return {name: {"Authorization": f"Bearer {token}"} for name, token in tokens.items()}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/shares"),
        ("PUT", f"/shares/{PROJECT_ID}"),
        ("PATCH", f"/shares/{PROJECT_ID}"),
        ("DELETE", f"/shares/{PROJECT_ID}"),
        ("DELETE", "/auth/session"),
        ("DELETE", "/account"),
    ],
)
def test_account_route_requires_a_token(client, method, path):
    assert get_error(client.request(method, path)) == UNAUTHORIZED


def test_token_signed_with_another_key_is_401(client, owner_headers):
    claims = jwt.decode(get_session_token(owner_headers), options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    response = client.get("/shares", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == UNAUTHORIZED


def test_expired_token_is_401(client, mailbox, monkeypatch):
    monkeypatch.setattr(account_sessions, "SESSION_LIFETIME", timedelta(seconds=-1))

    assert get_error(client.get("/shares", headers=sign_in(client, mailbox))) == UNAUTHORIZED


def test_revoked_token_is_401(client, owner_headers):
    client.delete("/auth/session", headers=owner_headers)

    assert get_error(client.get("/shares", headers=owner_headers)) == UNAUTHORIZED


def test_revocation_token_ends_its_session(client, headers_by_token_name):
    client.delete("/auth/session", headers=headers_by_token_name["revocationToken"])

    assert get_error(client.get("/shares", headers=headers_by_token_name["token"])) == UNAUTHORIZED


def test_revocation_token_does_not_authenticate(client, headers_by_token_name):
    response = client.get("/shares", headers=headers_by_token_name["revocationToken"])

    assert get_error(response) == UNAUTHORIZED


def test_revocation_keeps_the_sessions_of_other_devices(client, mailbox, owner_headers):
    client.delete("/auth/session", headers=sign_in(client, mailbox))

    assert client.get("/shares", headers=owner_headers).status_code == 200


def test_account_deletion_revokes_every_session(client, mailbox, owner_headers):
    client.delete("/account", headers=sign_in(client, mailbox))

    assert get_error(client.get("/shares", headers=owner_headers)) == UNAUTHORIZED


def test_account_deletion_removes_its_email_links_and_files(
    client, settings, database_engine, owner_headers, share_token
):
    upload_share(client, owner_headers, project_id="second")

    client.delete("/account", headers=owner_headers)

    assert select_rows(database_engine, Account) == []
    assert get_error(client.get(f"/shares/{share_token}/book")) == (404, "share_not_found")
    assert list_stored_versions(settings) == []


def test_account_deletion_keeps_the_shares_of_others(client, other_headers, share_token):
    client.delete("/account", headers=other_headers)

    assert client.get(f"/shares/{share_token}/book").status_code == 200
