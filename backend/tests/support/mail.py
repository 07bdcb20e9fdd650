import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.network import LOOPBACK_HOST, find_free_port


class Mailbox:
    """An aiosmtpd handler that keeps the messages in memory."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self, email):
        message = next(message for message in reversed(self.messages) if message["To"] == email)
        return re.search(r"\b\d{6}\b", message.get_content()).group()


@contextmanager
def run_smtp_server(mailbox, **options):
    controller = Controller(
        mailbox, LOOPBACK_HOST, find_free_port(), server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
