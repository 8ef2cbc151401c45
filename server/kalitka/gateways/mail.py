import asyncio
import os
from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from email_validator import validate_email
from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from kalitka.commands import load_settings
from kalitka.errors import AppError

# Below the app's request timeout of 10 s.
SEND_TIMEOUT_SECONDS = 8


class MailUnavailableError(AppError):
    status_code = 502
    code = "mail_unavailable"


class MailRecipientRefusedError(AppError):
    """The relay refused the address permanently, so a retry cannot succeed."""

    status_code = 422
    code = "mail_recipient_refused"


@dataclass(frozen=True)
class PdfAttachment:
    file_name: str
    content: bytes


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    attachments: Sequence[PdfAttachment] = ()


class MailGateway(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Hand `mail` to the relay, or raise `MailUnavailableError` or `MailRecipientRefusedError`."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KALITKA_SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender_address: EmailStr
    sender_name: str = "Kalitka"


def encode_domain(address: str) -> str:
    """Return a valid `address` with its domain in Punycode, which a relay without SMTPUTF8 requires."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class SmtpMailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value(),
                    use_tls=settings.security == "tls",
                    start_tls=settings.security == "starttls",
                )
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            error_type = MailRecipientRefusedError if reply_code >= 500 else MailUnavailableError
            raise error_type(f"SMTP relay refused the recipient with reply_code={reply_code}") from error
        except aiosmtplib.SMTPNotSupported as error:
            raise MailRecipientRefusedError("SMTP relay lacks SMTPUTF8, which a non-ASCII recipient needs") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender_address = encode_domain(self._settings.sender_address)
        message = EmailMessage(SMTP.clone(cte_type="7bit"))
        message["From"] = formataddr((self._settings.sender_name, sender_address))
        message["To"] = encode_domain(mail.recipient)
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(mail.text)
        for attachment in mail.attachments:
            message.add_attachment(attachment.content, "application", "pdf", filename=attachment.file_name)
        return message


def create_mail_gateway() -> MailGateway | None:
    return SmtpMailGateway(load_settings(SmtpSettings)) if os.environ.get("KALITKA_SMTP_HOST") else None
