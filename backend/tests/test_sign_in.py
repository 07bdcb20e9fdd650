from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from pydantic import SecretStr

from app.models import Account, RateLimitCounter, SignInCode
from app.services import sign_in as sign_in_service
from tests.support.accounts import OWNER_EMAIL, request_code, sign_in, verify_code
from tests.support.concurrency import map_concurrently
from tests.support.database import expire_rows, select_rows
from tests.support.responses import get_error


@pytest.fixture
def code(client, mailbox):
    request_code(client)
    return mailbox.get_latest_code(OWNER_EMAIL)


@pytest.fixture
def incorrect_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_emailed_code_gives_a_valid_session_token(client, code):
    token = verify_code(client, code).json()["token"]

    assert client.get("/shares", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_code_is_stored_as_a_keyed_hash(client, settings, database_engine, code):
    [row] = select_rows(database_engine, SignInCode)
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    assert row.code_hash == sign_in_service.hash_code(settings, OWNER_EMAIL, code)
    assert row.code_hash != sign_in_service.hash_code(other_settings, OWNER_EMAIL, code)


@pytest.mark.usefixtures("owner_headers")
def test_email_with_spaces_and_capitals_is_the_same_account(client, mailbox, database_engine):
    request_code(client, " Owner@Example.com ")

    response = verify_code(client, mailbox.get_latest_code(OWNER_EMAIL), "OWNER@example.com\n")

    assert response.status_code == 200
    assert [row.email for row in select_rows(database_engine, Account)] == [OWNER_EMAIL]


def test_code_pasted_with_a_space_is_accepted(client, code):
    assert verify_code(client, f"{code[:3]} {code[3:]}").status_code == 200


@hypothesis_settings(derandomize=True, deadline=None)
@given(
    digits=st.text("0123456789", min_size=6, max_size=6),
    separator=st.text(" -\n\N{NO-BREAK SPACE}", max_size=2),
    zero=st.sampled_from("0\N{ARABIC-INDIC DIGIT ZERO}\N{FULLWIDTH DIGIT ZERO}"),
)
def test_normalize_code_ignores_separators_and_script(digits, separator, zero):
    typed_code = separator.join(chr(ord(zero) + int(digit)) for digit in digits)

    assert sign_in_service.normalize_code(typed_code) == digits


@pytest.mark.parametrize(
    "email",
    [
        "",
        "name",
        "name@example",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
    ],
)
def test_invalid_email_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_email")


@pytest.mark.usefixtures("owner_headers")
def test_responses_do_not_reveal_whether_an_account_exists(client):
    def collect_responses(email):
        responses = [request_code(client, email), verify_code(client, "1", email)]
        return [(response.status_code, response.content) for response in responses]

    assert collect_responses(OWNER_EMAIL) == collect_responses("unknown@example.com")


def test_code_is_refused_for_another_email(client, code):
    assert get_error(verify_code(client, code, "other@example.com")) == (400, "invalid_code")


def test_code_works_once_under_concurrent_use(client, code):
    responses = map_concurrently(lambda _: verify_code(client, code), range(10))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 9


@pytest.mark.usefixtures("code")
def test_code_expires_in_ten_minutes(database_engine):
    [row] = select_rows(database_engine, SignInCode)

    assert round((row.expires_at - datetime.now(UTC)) / timedelta(minutes=1)) == 10


def test_expired_code_is_refused(client, database_engine, code):
    expire_rows(database_engine, SignInCode)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_fifth_concurrent_failure_invalidates_the_code(
    client, code, incorrect_code, failure_count, expected_status
):
    map_concurrently(lambda _: verify_code(client, incorrect_code), range(failure_count))

    assert verify_code(client, code).status_code == expected_status


def test_new_code_works_after_an_invalidated_one(client, mailbox, incorrect_code):
    map_concurrently(lambda _: verify_code(client, incorrect_code), range(5))

    request_code(client)

    assert verify_code(client, mailbox.get_latest_code(OWNER_EMAIL)).status_code == 200


def test_requests_for_one_email_are_rate_limited(client):
    responses = map_concurrently(lambda _: request_code(client), range(7))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 2


def test_rate_limit_ends_with_its_window(client, database_engine):
    map_concurrently(lambda _: request_code(client), range(6))

    expire_rows(database_engine, RateLimitCounter)

    assert request_code(client).status_code == 204


def test_requests_from_one_address_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr(sign_in_service, "MAX_REQUESTS_PER_ADDRESS", 1)
    request_code(client, "first@example.com")

    assert get_error(request_code(client, "second@example.com")) == (429, "rate_limited")


def test_class_of_40_signs_in_from_one_address(client, mailbox, database_engine):
    emails = [f"student{index}@example.com" for index in range(40)]

    map_concurrently(lambda email: sign_in(client, mailbox, email), emails)

    assert len(select_rows(database_engine, Account)) == 40
