import pytest

from dev.service_checks import require_postgresql, require_redis
from standlight.config import Settings, load_settings


def test_production_settings_have_no_default_secret(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings(Settings)


def test_unreachable_postgresql_names_its_variable(unused_tcp_port):
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        require_postgresql(f"postgresql://127.0.0.1:{unused_tcp_port}/standlight")


def test_unreachable_redis_names_its_variable(unused_tcp_port):
    with pytest.raises(SystemExit, match="REDIS_URL"):
        require_redis(f"redis://127.0.0.1:{unused_tcp_port}")
