from typing import Literal
from uuid import UUID

from folga.schemas import ApiModel, TimestampMs

BackupKind = Literal["daily", "manual", "before_restore"]


class Backup(ApiModel):
    id: UUID
    kind: BackupKind
    profile_count: int
    """The profiles that a restore brings back."""
    commitment_count: int
    """The commitments that a restore brings back."""
    created_at: TimestampMs
    expires_at: TimestampMs


class BackupListResponse(ApiModel):
    backups: list[Backup]
    """Newest first."""
