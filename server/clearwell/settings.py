"""Settings. Each field is read from the environment variable of the same name in upper case."""

from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    # Signs access tokens, keys the hashes of emailed codes and encrypts queued mail.
    secret_key: SecretStr = Field(min_length=32)
    # Number of reverse proxies whose X-Forwarded-* headers are trusted.
    proxy_count: int = Field(default=0, ge=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    terms_url: str
    privacy_url: str
    # Public WebSocket address of the live gateway. Without it, the app only polls.
    live_url: str | None = None

    @property
    def is_single_sign_on_enabled(self) -> bool:
        return False


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads the environment. Exits with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {'_'.join(map(str, issue['loc'])).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
