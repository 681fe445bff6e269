"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, TypeVar

from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from duely.logs import LogLevel

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://")]
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    google_client_ids: Annotated[list[str], NoDecode, Field(min_length=1)]
    """The OAuth client ids of the iOS and Android apps, separated by commas."""
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")] | None = None
    """Required when more than one process serves the app."""
    rate_limits_enabled: bool = True
    database_pool_size: int = Field(default=10, ge=1)
    host: str = "127.0.0.1"
    port: int = 8000
    log_level: LogLevel = "info"

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exit with one line per missing or invalid environment variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit("Invalid environment variables:\n" + "\n".join(lines)) from None
