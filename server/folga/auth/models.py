from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from folga.accounts.models import AccountForeignKey
from folga.database import Base


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]
