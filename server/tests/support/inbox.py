"""A local SMTP server's handler, which keeps what it receives."""

import re
from dataclasses import dataclass
from email import message_from_bytes, policy


@dataclass
class ReceivedMail:
    recipient: str
    text: str

    @property
    def code(self):
        return re.search(r"app: (\d{6})", self.text)[1]

    @property
    def link(self):
        return re.search(r"https?://\S+", self.text)[0]

    @property
    def token(self):
        return self.link.partition("#")[2]


class Inbox:
    def __init__(self):
        self.mails = []
        self.remaining_refusal_count = 0
        self.unknown_recipients = set()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.unknown_recipients:
            return f"550 {address} is unknown"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # Named by aiosmtpd.
        if self.remaining_refusal_count > 0:
            self.remaining_refusal_count -= 1
            return "451 Try again later"
        message = message_from_bytes(envelope.content, policy=policy.default)
        self.mails.append(ReceivedMail(envelope.rcpt_tos[0], message.get_content()))
        return "250 OK"
