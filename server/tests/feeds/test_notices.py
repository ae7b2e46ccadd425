from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.processes import find_free_port
from porchlight.feeds.build import build_alerts
from porchlight.feeds.settings import BuildSettings
from tests.factories import NOW


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def mail_inbox():
    return Inbox()


@pytest.fixture
def mail_settings(settings, mail_inbox):
    controller = Controller(mail_inbox, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield BuildSettings(
        **settings.model_dump(exclude_unset=True),
        smtp_host=controller.hostname,
        smtp_port=controller.port,
        smtp_security="none",
        mail_from="porchlight@example.com",
        operator_emails="first@example.com, second@example.com",
    )
    controller.stop()


@pytest.fixture(autouse=True)
def fail_source(feed_server):
    feed_server.set_response(b"", status=403)


def build_at_hours(settings, *elapsed_hours):
    for hours in elapsed_hours:
        build_alerts(settings, NOW + timedelta(hours=hours))


def test_no_notice_is_sent_within_a_day(mail_settings, mail_inbox):
    build_at_hours(mail_settings, 0, 23)

    assert mail_inbox.messages == []


def test_one_notice_is_sent_for_a_long_outage(mail_settings, mail_inbox):
    build_at_hours(mail_settings, 0, 24, 25, 72)

    assert len(mail_inbox.messages) == 1


def test_notice_tells_every_operator_the_source_and_error(mail_settings, mail_inbox):
    build_at_hours(mail_settings, 0, 24)

    [message] = mail_inbox.messages
    assert [address.username for address in message["To"].addresses] == ["first", "second"]
    assert "office" in message["Subject"]
    assert "HTTP status 403" in message.get_body().get_content()


def test_new_outage_gets_a_new_notice(mail_settings, mail_inbox, feed_server):
    build_at_hours(mail_settings, 0, 24)
    feed_server.set_entries()
    build_at_hours(mail_settings, 25)
    feed_server.set_response(b"", status=403)

    build_at_hours(mail_settings, 26, 50)

    assert len(mail_inbox.messages) == 2


def test_notice_is_retried_after_a_mail_error(mail_settings, mail_inbox, closed_port):
    build_at_hours(mail_settings.model_copy(update={"smtp_port": closed_port}), 0, 24)

    build_at_hours(mail_settings, 25)

    assert len(mail_inbox.messages) == 1


def test_notice_is_logged_once_without_smtp_settings(settings, caplog):
    build_at_hours(settings, 0, 24, 25)

    assert caplog.text.count("office has been failing for a day") == 1
