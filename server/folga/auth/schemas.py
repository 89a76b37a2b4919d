from uuid import UUID

from pydantic import Field

from folga.schemas import ApiModel, StorableText


class SignInRequest(ApiModel):
    id_token: StorableText = Field(min_length=1, max_length=4096)
    locale: str = Field(max_length=35, pattern=r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]+)*$")
    """A language tag such as `pt-BR`. Mail is in Portuguese for `pt`, otherwise in English."""


class SignInResponse(ApiModel):
    session_token: str
    user_id: UUID
    email: str


class RefreshResponse(ApiModel):
    session_token: str
