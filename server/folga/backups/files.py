"""Backup files: `<account id>/<backup id>.jsonl`, each line a JSON array of up to 500 records."""

import asyncio
import os
import shutil
from collections.abc import AsyncIterable, AsyncIterator
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from folga.sync.records import SyncRecord, record_list_adapter

OWNER_ONLY_MODE = 0o700


def get_backup_path(backup_directory: Path, account_id: UUID, backup_id: UUID) -> Path:
    return backup_directory / str(account_id) / f"{backup_id}.jsonl"


async def write_backup_file(path: Path, pages: AsyncIterable[list[SyncRecord]]) -> None:
    await aiofiles.os.makedirs(path.parent, mode=OWNER_ONLY_MODE, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        async for page in pages:
            await file.write(record_list_adapter.dump_json(page) + b"\n")
        # The file must be on disk before the row that lists it is committed.
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())


async def read_backup_file(path: Path) -> AsyncIterator[list[SyncRecord]]:
    async with aiofiles.open(path, "rb") as file:
        async for line in file:
            yield record_list_adapter.validate_json(line)


async def delete_backup_file(path: Path) -> None:
    await asyncio.to_thread(path.unlink, missing_ok=True)


async def delete_account_files(backup_directory: Path, account_id: UUID) -> None:
    account_directory = backup_directory / str(account_id)
    if await aiofiles.os.path.exists(account_directory):
        await asyncio.to_thread(shutil.rmtree, account_directory)


def find_files_modified_before(backup_directory: Path, cutoff: datetime) -> list[Path]:
    uuid_pattern = "????????-????-????-????-????????????"
    paths = backup_directory.glob(f"{uuid_pattern}/{uuid_pattern}.jsonl")
    return [path for path in paths if path.stat().st_mtime < cutoff.timestamp()]
