from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from folga.accounts.models import AccountForeignKey
from folga.database import Base


class Purchase(Base):
    """A subscription as the store last reported it. Its primary key ties it to one account."""

    __tablename__ = "purchases"

    billing_provider: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[AccountForeignKey] = mapped_column(index=True)
    purchase_token: Mapped[str]
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    checked_at: Mapped[datetime]
