"""Settings, read from environment variables of the same name in upper case."""

import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import EmailStr, Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# After any other exit code, `uvicorn --workers` would restart the process forever.
STARTUP_FAILURE_EXIT_CODE = 3

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    """What the API and the worker need, whichever services they are handed."""

    session_secret: SecretStr = Field(min_length=32)
    backup_directory: Path
    broker_url: str | None = Field(default=None, repr=False)
    sign_ins_per_minute: PositiveInt = 20
    backups_per_hour: PositiveInt = 10


class ProductionSettings(Settings):
    """Adds what the Google verifier and the SMTP mailer need."""

    google_client_ids: Annotated[list[str], NoDecode, Field(min_length=1)]
    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: str) -> list[str]:
        return value.replace(",", " ").split()


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line naming each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        print(f"Cannot start the server. {'; '.join(problems)}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_EXIT_CODE)
