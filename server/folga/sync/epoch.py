from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from folga.errors import SyncResetRequiredError
from folga.sync.models import SyncEpoch


async def get_epoch(session: AsyncSession) -> UUID:
    epochs = await session.scalars(select(SyncEpoch.epoch))
    return epochs.one()


async def require_current_epoch(session: AsyncSession, client_epoch: UUID | None) -> UUID:
    """Return the server's epoch. `client_epoch` is None on a device's first pull."""
    epoch = await get_epoch(session)
    if client_epoch is not None and client_epoch != epoch:
        raise SyncResetRequiredError(f"epoch must be {epoch}, received {client_epoch}", epoch)
    return epoch


async def rotate_epoch(session: AsyncSession) -> UUID:
    epoch = uuid4()
    await session.execute(update(SyncEpoch).values(epoch=epoch))
    await session.commit()
    return epoch
