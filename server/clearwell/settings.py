"""Settings. Each field is read from the environment variable of the same name in upper case."""

from typing import Literal, TypeVar

from pydantic import Field, FilePath, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_REDIRECT_URI = "app.clearwell://sso"
# Each key is required if its value, an earlier field, is set, and the other way round.
PAIRED_FIELDS = {
    "apple_app_id": "apple_root_certificate_file",
    "sso_client_id": "sso_issuer_url",
    "sso_client_secret": "sso_issuer_url",
}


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
    live_host: str = "127.0.0.1"
    live_port: int = Field(default=8001, ge=1, le=65535)

    # The iOS bundle id, which is also the Android package name.
    bundle_id: str = "app.clearwell"
    apple_root_certificate_file: FilePath | None = None
    apple_app_id: int | None = None
    google_service_account_file: FilePath | None = None

    # Plain HTTP is accepted on loopback only.
    sso_issuer_url: str | None = Field(
        default=None, pattern=r"^(https://.|http://(localhost|127\.0\.0\.1)(:|/|$))"
    )
    sso_client_id: str | None = None
    sso_client_secret: SecretStr | None = None
    sso_redirect_uris: list[str] = Field(default=[APP_REDIRECT_URI], min_length=1)

    @field_validator(*PAIRED_FIELDS)
    @classmethod
    def _require_paired_field(cls, value: object, info: ValidationInfo) -> object:
        other_name = PAIRED_FIELDS[info.field_name or ""]
        # A field that failed its own validation is absent, and is already reported.
        if other_name in info.data and (value is None) != (info.data[other_name] is None):
            raise ValueError(f"set this and {other_name.upper()} together, or neither")
        return value

    @property
    def is_single_sign_on_enabled(self) -> bool:
        return self.sso_issuer_url is not None


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads the environment. Exits with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {'_'.join(map(str, issue['loc'])).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
