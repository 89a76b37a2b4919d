"""The Celery application.

The PostgreSQL broker loses a task when its worker is killed. So every task is periodic and
idempotent, and finds its work in the database: a lost run is made up by the next one.
"""

import asyncio
from collections.abc import Awaitable, Callable

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import text

from folga.auth.tasks import delete_expired_auth_sessions
from folga.backups.tasks import create_daily_backups, delete_expired_backups
from folga.context import Context, Services
from folga.database import build_sqlalchemy_url, open_database
from folga.entitlements.tasks import recheck_due_purchases
from folga.mail.tasks import send_pending_mail
from folga.rate_limits.tasks import delete_expired_counters
from folga.settings import Settings
from folga.sync.tasks import purge_tombstones

TaskFunction = Callable[[Context], Awaitable[None]]

TASK_SCHEDULES: dict[TaskFunction, crontab] = {
    send_pending_mail: crontab(minute="*"),
    recheck_due_purchases: crontab(minute="*/15"),
    create_daily_backups: crontab(minute="5"),
    delete_expired_backups: crontab(minute="20"),
    delete_expired_auth_sessions: crontab(minute="25"),
    delete_expired_counters: crontab(minute="25"),
    purge_tombstones: crontab(minute="40", hour="*/6"),
}


async def delete_consumed_broker_messages(context: Context) -> None:
    """The PostgreSQL broker hides a consumed message but never deletes its row."""
    async with context.session_factory.begin() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def build_broker_url(settings: Settings) -> str:
    if settings.broker_url:
        return settings.broker_url
    database_url = build_sqlalchemy_url(settings.database_url)
    return f"sqla+{database_url.render_as_string(hide_password=False)}"


def create_celery_app(settings: Settings, services: Services) -> Celery:
    celery_app = Celery("folga", broker=build_broker_url(settings))
    # The schedules are wall-clock times, so beat needs no state file to survive a restart.
    celery_app.conf.beat_scheduler = "celery.beat:Scheduler"

    async def run_with_context(task_function: TaskFunction) -> None:
        # Connections belong to one event loop, and each run has its own.
        async with open_database(settings.database_url) as session_factory:
            await task_function(Context(settings, services, session_factory))

    def register_task(task_function: TaskFunction, schedule: crontab) -> None:
        @celery_app.task(name=task_function.__name__, shared=False)
        def run_task() -> None:
            asyncio.run(run_with_context(task_function))

        celery_app.add_periodic_task(schedule, run_task.s(), name=task_function.__name__)

    for task_function, schedule in TASK_SCHEDULES.items():
        register_task(task_function, schedule)
    if not settings.broker_url:
        register_task(delete_consumed_broker_messages, crontab(minute="25"))
    return celery_app
