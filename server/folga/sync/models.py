from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from folga.accounts.models import AccountForeignKey
from folga.database import Base


class StoredRecord(Base):
    """The winning version of a record. Records arrive in any order, so none references another."""

    __tablename__ = "sync_records"
    __table_args__ = (
        Index(None, "account_id", "revision"),
        Index(
            None,
            "tombstone_received_at",
            postgresql_where=text("tombstone_received_at IS NOT NULL"),
        ),
    )

    account_id: Mapped[AccountForeignKey] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[int | None] = mapped_column(BigInteger)
    is_purged: Mapped[bool]
    payload: Mapped[dict[str, object] | None] = mapped_column(JSONB)
    # The purge counts from the server's clock, because deleted_at comes from a device's.
    tombstone_received_at: Mapped[datetime | None]


class SyncEpoch(Base):
    """One row, which identifies the database's history."""

    __tablename__ = "sync_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
