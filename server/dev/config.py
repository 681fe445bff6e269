from typing import Annotated

from pydantic import Field
from pydantic_settings import NoDecode

from duely.config import DatabaseUrl, Settings
from duely.logs import LogLevel


class DevSettings(Settings):
    database_url: DatabaseUrl = "postgresql://localhost/duely_dev"
    google_client_ids: Annotated[list[str], NoDecode] = Field(default_factory=list)
    host: str = "0.0.0.0"
    """All interfaces, so that a phone on the same network can connect."""
    log_level: LogLevel = "warning"
    """A line per request would scroll Expo's QR code out of the shared terminal."""
