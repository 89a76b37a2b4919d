"""`python -m folga.rotate_epoch` makes every device resend its data after a database restore."""

import asyncio

from folga.database import open_database
from folga.settings import DatabaseSettings, load_settings
from folga.sync.epoch import rotate_epoch


async def main() -> None:
    settings = load_settings(DatabaseSettings)
    async with (
        open_database(settings.database_url) as session_factory,
        session_factory() as session,
    ):
        epoch = await rotate_epoch(session)
    print(f"The sync epoch is now {epoch}")


if __name__ == "__main__":
    asyncio.run(main())
