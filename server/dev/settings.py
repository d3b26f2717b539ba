from pathlib import Path

from pydantic import SecretStr

from standlight.config import Origin, Settings


class DevSettings(Settings):
    """Settings with localhost defaults. Environment variables override them."""

    database_url: str = "postgresql://localhost/standlight"
    redis_url: str = "redis://localhost:6379"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: Origin = "http://localhost:8081"
    file_directory: Path = Path(__file__).parent.parent / ".data" / "files"
    cors_origins: list[str] = ["*"]  # noqa: RUF012  # Pydantic copies defaults.
