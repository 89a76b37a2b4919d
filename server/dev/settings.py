from pathlib import Path

from pydantic import Field, SecretStr

from folga.settings import DatabaseUrl, Settings


class DevSettings(Settings):
    """Defaults that need nothing but a local PostgreSQL server."""

    database_url: DatabaseUrl = "postgresql://postgres:postgres@localhost:5432/folga"
    session_secret: SecretStr = SecretStr("development-only-session-signing-secret")
    backup_directory: Path = Path(__file__).parent / ".backups"
    port: int = Field(default=8000, ge=1, le=65535)
