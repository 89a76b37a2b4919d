"""Carries "this account changed" from any process to the sockets of every API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from folga.auth.models import AuthSession
from folga.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url

logger = logging.getLogger(__name__)

CHANNEL = "sync_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10


class ChangeNotification(BaseModel):
    account_id: UUID
    origin_auth_session_id: UUID | None


async def notify_change(
    session: AsyncSession, account_id: UUID, origin_auth_session_id: UUID | None = None
) -> None:
    """On commit, signal the account's sockets, except those of `origin_auth_session_id`."""
    notification = ChangeNotification(
        account_id=account_id, origin_auth_session_id=origin_auth_session_id
    )
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


@dataclass(frozen=True)
class Subscriber:
    auth_session_id: UUID
    # An event rather than a queue: any number of changes needs one pull.
    change_signal: asyncio.Event = field(default_factory=asyncio.Event)


class ChangeListener:
    """The process's one LISTEN connection, and the sockets that wait on it."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscribers_by_account: dict[UUID, set[Subscriber]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe_to_changes(self, auth_session: AuthSession) -> Iterator[asyncio.Event]:
        subscriber = Subscriber(auth_session.id)
        subscribers = self._subscribers_by_account.setdefault(auth_session.account_id, set())
        subscribers.add(subscriber)
        # The first signal covers changes between the device's last pull and this subscription.
        # While the listener is disconnected, its reconnection sends that signal.
        if self._is_listening:
            subscriber.change_signal.set()
        try:
            yield subscriber.change_signal
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_account[auth_session.account_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError as error:
                logger.warning("Change listener is disconnected: %s", error)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            build_libpq_url(self._database_url),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # This connection only reads, so only keepalives reveal that its peer is gone.
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            # PostgreSQL does not keep the notifications sent while nobody listened.
            self._signal_all_subscribers()
            async for message in connection.notifies():
                self._signal_account(ChangeNotification.model_validate_json(message.payload))

    def _signal_all_subscribers(self) -> None:
        for subscribers in self._subscribers_by_account.values():
            for subscriber in subscribers:
                subscriber.change_signal.set()

    def _signal_account(self, notification: ChangeNotification) -> None:
        for subscriber in self._subscribers_by_account.get(notification.account_id, ()):
            if subscriber.auth_session_id != notification.origin_auth_session_id:
                subscriber.change_signal.set()


@asynccontextmanager
async def run_change_listener(database_url: str) -> AsyncIterator[ChangeListener]:
    listener = ChangeListener(database_url)
    async with asyncio.TaskGroup() as task_group:
        listen_task = task_group.create_task(listener.listen_forever())
        yield listener
        listen_task.cancel()
