import pytest

from folga.worker import create_celery_app, delete_consumed_broker_messages
from tests.support.device import sign_in
from tests.support.processes import start_python, wait_until


@pytest.fixture
def celery_app(settings, services):
    with create_celery_app(settings, services) as app:
        app.control.purge()
        yield app


def test_every_task_is_scheduled(celery_app):
    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} == {
        "create_daily_backups",
        "delete_consumed_broker_messages",
        "delete_expired_auth_sessions",
        "delete_expired_backups",
        "delete_expired_counters",
        "purge_tombstones",
        "recheck_due_purchases",
        "send_pending_mail",
    }


def test_another_broker_needs_no_message_cleanup(settings, services):
    celery_app = create_celery_app(
        settings.model_copy(update={"broker_url": "memory://"}), services
    )

    assert "delete_consumed_broker_messages" not in celery_app.conf.beat_schedule


def test_worker_runs_a_task_sent_through_postgresql(
    celery_app, first_api, database_url, count_rows, capfd
):
    sign_in(first_api.client, "ana@example.com")
    celery_app.send_task("send_pending_mail")

    arguments = ["-m", "celery", "--app=dev.main:celery_app", "worker", "--pool=solo"]
    with start_python(*arguments, environment={"DATABASE_URL": database_url}):
        wait_until(lambda: count_rows("outbox_mail") == 0)

    assert "Mail to ana@example.com: New sign-in to Folga" in capfd.readouterr().err


def test_cleanup_deletes_only_consumed_broker_messages(celery_app, database, run_task):
    celery_app.send_task("purge_tombstones")
    database.execute("UPDATE kombu_message SET visible = false")
    celery_app.send_task("purge_tombstones")

    run_task(delete_consumed_broker_messages)

    assert database.execute("SELECT visible FROM kombu_message").fetchall() == [(True,)]
