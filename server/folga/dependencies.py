from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from folga.context import Context


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.state.context
    return context


ContextDep = Annotated[Context, Depends(get_context)]


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    """Services commit before they return, so a response never acknowledges an unsaved write."""
    async with context.session_factory() as session:
        yield session


# The function scope releases the connection before the response is sent to a slow client.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
