import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from app.mail import smtp
from tests.support.accounts import OWNER_EMAIL, request_code, verify_code
from tests.support.mail import run_smtp_server
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.responses import get_error


async def abort_connection(server, _session, _envelope):
    server.transport.abort()
    return "421 Shutting down"


async def wait_indefinitely(_server, _session, _envelope):
    await asyncio.Event().wait()


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture(
    params=[("starttls", "tls_context"), ("tls", "ssl_context")], ids=["starttls", "tls"]
)
def encrypted_smtp_server(request, settings, mailbox, certificate_authority):
    settings.smtp_security, context_option = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    with run_smtp_server(mailbox, **{context_option: context}) as controller:
        settings.smtp_port = controller.port
        yield controller


def test_message_has_the_sender_and_the_code_in_its_headers(client, mailbox):
    request_code(client)

    [message] = mailbox.messages
    code = mailbox.get_latest_code(OWNER_EMAIL)
    assert message["From"] == "Snipfold <no-reply@example.com>"
    assert message["Subject"] == f"{code} is your Snipfold sign-in code"


def test_credentials_are_sent_to_the_mail_server(client, settings, smtp_server):
    credentials = []

    def record_credentials(_server, _session, _envelope, _mechanism, auth_data):
        credentials.append(auth_data)
        return AuthResult(success=True)

    smtp_server.SMTP_kwargs.update(authenticator=record_credentials, auth_require_tls=False)
    settings.smtp_username, settings.smtp_password = "mailer", SecretStr("password")

    request_code(client)

    assert credentials == [(b"mailer", b"password")]


@pytest.mark.usefixtures("encrypted_smtp_server")
def test_server_with_a_trusted_certificate_gets_the_message(
    client, mailbox, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        request_code(client)

    assert len(mailbox.messages) == 1


@pytest.mark.usefixtures("encrypted_smtp_server")
def test_server_with_an_untrusted_certificate_is_refused(client):
    assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.parametrize("smtp_security", ["starttls", "tls"])
def test_required_encryption_does_not_fall_back_to_plain_text(client, settings, smtp_security):
    settings.smtp_security = smtp_security

    assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 User unknown", (422, "invalid_email")),
        ("554 5.7.1 Relay access denied", (503, "mail_unavailable")),
    ],
)
def test_refused_recipient_error_names_the_cause(client, mailbox, reply, expected_error):
    async def refuse_recipient(*_arguments):
        return reply

    mailbox.handle_RCPT = refuse_recipient

    assert get_error(request_code(client)) == expected_error


def test_stopped_mail_server_is_503(client, settings):
    settings.smtp_port = find_free_port()

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_connection_lost_during_delivery_is_503(client, mailbox):
    mailbox.handle_DATA = abort_connection

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_unresponsive_mail_server_is_503(client, mailbox, monkeypatch):
    monkeypatch.setattr(smtp, "SEND_TIMEOUT_SECONDS", 0.2)
    mailbox.handle_DATA = wait_indefinitely

    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_request_succeeds_after_many_retries_during_an_outage(client, mailbox):
    mailbox.handle_DATA = abort_connection
    for _ in range(6):
        request_code(client)

    del mailbox.handle_DATA

    assert request_code(client).status_code == 204


def test_failed_resend_keeps_the_previous_code(client, mailbox):
    request_code(client)
    mailbox.handle_DATA = abort_connection

    request_code(client)

    assert verify_code(client, mailbox.get_latest_code(OWNER_EMAIL)).status_code == 200
