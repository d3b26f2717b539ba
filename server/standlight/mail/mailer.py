"""The mail interface and its SMTP implementation."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from standlight.config import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    pass


class RecipientRefusedError(MailDeliveryError):
    """The refusal is permanent, so a retry would fail too."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            # The text of the reply includes the recipient's address, which stays out of logs.
            reply_code = error.recipients[0].code
            error_type = RecipientRefusedError if reply_code >= 500 else MailDeliveryError
            raise error_type(f"SMTP refused the recipient with code {reply_code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            address = f"{settings.smtp_host}:{settings.smtp_port}"
            raise MailDeliveryError(f"SMTP delivery through {address} failed: {error}") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        _, sender_address = parseaddr(sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(mail.text)
        return message
