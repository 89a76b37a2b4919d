"""Mail through the outbox and fastapi-mail, to an SMTP server on loopback."""

import email
import email.policy
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller

from folga.mail.smtp import SmtpMailer
from folga.mail.tasks import send_pending_mail
from folga.settings import ProductionSettings
from tests.support.device import post_sign_in, sign_in
from tests.support.processes import TIMEOUT_SECONDS, find_free_port


class Inbox:
    """aiosmtpd finds its hooks by their upper-case names."""

    def __init__(self):
        self.messages = []
        self.rejected_recipients = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        [recipient] = envelope.rcpt_tos
        if recipient in self.rejected_recipients:
            return f"550 No mailbox for {recipient}"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def list_recipients(self):
        return [message["To"].addresses[0].addr_spec for message in self.messages]


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def smtp_security():
    return "none"


@pytest.fixture
def mailer(settings, smtp_port, smtp_security):
    production_settings = ProductionSettings(
        **settings.model_dump(),
        google_client_ids="client",
        mail_from="folga@example.com",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security=smtp_security,
        smtp_username="",
    )
    return SmtpMailer(production_settings)


@pytest.fixture
def inbox(smtp_port):
    """Starts the SMTP server. A test without this fixture runs during an outage."""
    handler = Inbox()
    controller = Controller(
        handler, "127.0.0.1", smtp_port, server_hostname="localhost", ready_timeout=TIMEOUT_SECONDS
    )
    controller.start()
    yield handler
    controller.stop()


def test_sign_in_notice_goes_to_the_account(client, inbox, run_task):
    sign_in(client, "ana@example.com")

    run_task(send_pending_mail)

    assert inbox.list_recipients() == ["ana@example.com"]


def test_sign_in_notice_states_the_time_in_plain_text(client, inbox, run_task):
    sign_in(client, locale="pt-BR")

    run_task(send_pending_mail)

    first_line = inbox.messages[0].get_body(["plain"]).get_content().splitlines()[0]
    assert first_line == (
        "Sua conta Google ana@example.com entrou no Folga em 09/01/2027 às 12:00 UTC."
    )


@pytest.mark.parametrize(
    ("locale", "expected_subjects"),
    [
        ("en", ["New sign-in to Folga", "Your Folga account was deleted"]),
        ("de-DE", ["New sign-in to Folga", "Your Folga account was deleted"]),
        ("pt-BR", ["Novo acesso ao Folga", "Sua conta do Folga foi excluída"]),
        ("PT_pt", ["Novo acesso ao Folga", "Sua conta do Folga foi excluída"]),
    ],
)
def test_mail_is_in_the_language_of_the_account(
    client, inbox, run_task, clock, locale, expected_subjects
):
    device = sign_in(client, locale=locale)
    clock.shift(timedelta(seconds=1))
    device.delete_account()

    run_task(send_pending_mail)

    assert [message["Subject"] for message in inbox.messages] == expected_subjects


@pytest.mark.usefixtures("inbox")
def test_mail_of_a_deleted_account_is_removed_once_sent(free_device, run_task, count_rows):
    free_device.delete_account()

    run_task(send_pending_mail)

    assert count_rows("outbox_mail") == 0


def test_outage_does_not_fail_sign_in(client):
    assert post_sign_in(client).status_code == 200


def test_outage_does_not_fail_account_deletion(free_device):
    assert free_device.delete_account().status_code == 204


def test_mail_is_sent_after_an_outage(client, run_task, request):
    sign_in(client, "ana@example.com")
    run_task(send_pending_mail)
    inbox = request.getfixturevalue("inbox")

    run_task(send_pending_mail)

    assert inbox.list_recipients() == ["ana@example.com"]


def test_unsent_mail_is_removed_after_3_days(client, run_task, clock, count_rows):
    sign_in(client)
    clock.shift(timedelta(days=3))

    run_task(send_pending_mail)

    assert count_rows("outbox_mail") == 0


@pytest.mark.parametrize("recipient", ["ana@example.com", "joão@example.com"])
def test_rejected_mail_does_not_block_later_mail(client, inbox, run_task, clock, recipient):
    inbox.rejected_recipients.add(recipient)
    sign_in(client, recipient)
    clock.shift(timedelta(seconds=1))
    sign_in(client, "bruno@example.com")

    run_task(send_pending_mail)

    assert inbox.list_recipients() == ["bruno@example.com"]


def test_rejected_mail_is_retried_after_an_hour(client, inbox, run_task, clock):
    inbox.rejected_recipients.add("ana@example.com")
    sign_in(client, "ana@example.com")
    run_task(send_pending_mail)
    inbox.rejected_recipients.clear()
    clock.shift(timedelta(hours=1))

    run_task(send_pending_mail)

    assert inbox.list_recipients() == ["ana@example.com"]


def test_rejection_is_logged_without_the_recipient(client, inbox, run_task, caplog):
    inbox.rejected_recipients.add("ana@example.com")
    sign_in(client, "ana@example.com")

    run_task(send_pending_mail)

    assert "was rejected: SMTPDataError" in caplog.text
    assert "ana@example.com" not in caplog.text


@pytest.mark.parametrize("smtp_security", ["starttls"])
def test_starttls_never_falls_back_to_plain_text(client, inbox, run_task):
    sign_in(client)

    run_task(send_pending_mail)

    assert inbox.messages == []
