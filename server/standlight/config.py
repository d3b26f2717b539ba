"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

SettingsType = TypeVar("SettingsType", bound=BaseSettings)

Origin = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
AppleTeamId = Annotated[str, Field(pattern=r"^[A-Z0-9]{10}$")]
Sha256Fingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class DatabaseSettings(BaseSettings):
    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    # Prefix of every Redis key and channel, so that deployments can share one Redis.
    redis_namespace: str = "standlight"
    secret_key: SecretStr = Field(min_length=32)
    # Origin of the web app; mailed links point to it.
    public_url: Origin
    file_directory: Path
    # The app's web export. If set, the API serves it.
    web_directory: Path | None = None
    cors_origins: list[str] = []
    # These identify the phone apps that may open links to `public_url`.
    application_id: str = "app.standlight"
    apple_team_id: AppleTeamId | None = None
    android_certificate_fingerprints: list[Sha256Fingerprint] = []


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read `settings_type` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(lines)) from None
