"""Tells operators, once for each outage, that a source keeps failing."""

import asyncio
import logging
from datetime import datetime, timedelta

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors

from porchlight.feeds.models import SourceState
from porchlight.feeds.settings import BuildSettings
from porchlight.feeds.sources import Source

logger = logging.getLogger(__name__)

NOTICE_DELAY = timedelta(days=1)
SMTP_TIMEOUT_SECONDS = 15


def send_notice_if_due(
    settings: BuildSettings, source: Source, state: SourceState, now: datetime
) -> None:
    """Send the notice and record it in `state`. After a mail error, the next build tries again."""
    if state.notified_at or not state.failing_since or now - state.failing_since < NOTICE_DELAY:
        return
    subject = f"Porchlight: source {source.id} has been failing for a day"
    body = (
        f"Source: {source.credit} ({source.url})\n"
        f"Failing since: {state.failing_since:%Y-%m-%d %H:%M} UTC\n"
        f"Last error: {state.last_error}\n\n"
        "Its existing alerts are still served, and it is retried every hour.\n"
        "This is the only notice for this outage.\n"
    )
    if settings.smtp_host is None:
        logger.error("%s\n%s", subject, body)
    else:
        try:
            _send_mail(settings, subject, body)
        except (ConnectionErrors, SMTPException) as error:
            logger.error("Could not send the notice for source %s: %s", source.id, error)
            return
    state.notified_at = now


def _send_mail(settings: BuildSettings, subject: str, body: str) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=settings.operator_emails, subject=subject, body=body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(config).send_message(message))
