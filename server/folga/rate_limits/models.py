from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from folga.database import Base


class RateLimitCounter(Base):
    """Requests in one fixed window. It is in the database so that all API processes share it."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
