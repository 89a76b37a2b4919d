from dataclasses import dataclass
from pathlib import Path

from folga.backups.files import read_backup_file
from folga.sync.payloads import RecordId
from folga.sync.records import SyncRecord


@dataclass(frozen=True)
class LiveContents:
    """The profiles and commitments of a backup that are live and have only live ancestors."""

    profile_ids: set[RecordId]
    commitment_ids: set[RecordId]

    def __contains__(self, record: SyncRecord) -> bool:
        if record.type == "profile":
            return record.id in self.profile_ids
        if record.type == "commitment":
            return record.id in self.commitment_ids
        if record.payload is None or not record.is_live:
            return False
        return record.payload.commitment_id in self.commitment_ids


async def read_live_contents(backup_path: Path) -> LiveContents:
    profile_ids: set[RecordId] = set()
    profile_id_by_commitment_id: dict[RecordId, RecordId] = {}
    async for page in read_backup_file(backup_path):
        live_records = [record for record in page if record.is_live]
        for record in live_records:
            if record.type == "profile":
                profile_ids.add(record.id)
            elif record.type == "commitment" and record.payload is not None:
                profile_id_by_commitment_id[record.id] = record.payload.profile_id

    commitment_ids = {
        commitment_id
        for commitment_id, profile_id in profile_id_by_commitment_id.items()
        if profile_id in profile_ids
    }
    return LiveContents(profile_ids, commitment_ids)
