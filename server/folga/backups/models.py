from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from folga.accounts.models import AccountForeignKey
from folga.backups.schemas import BackupKind
from folga.database import Base


class StoredBackup(Base):
    """Describes one backup file."""

    __tablename__ = "backups"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountForeignKey] = mapped_column(index=True)
    kind: Mapped[BackupKind] = mapped_column(Text)
    revision: Mapped[int] = mapped_column(BigInteger)
    profile_count: Mapped[int]
    commitment_count: Mapped[int]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
