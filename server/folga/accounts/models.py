from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from folga.clock import get_current_time
from folga.database import Base

AccountForeignKey = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    google_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    locale: Mapped[str]
    # The highest revision and the number of this account's records. Both change under its lock.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    record_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
