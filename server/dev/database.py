"""Creates or drops the database of DATABASE_URL: `python -m dev.database create|drop`."""

import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier

from dev.settings import DevSettings
from standlight.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    url = parse_database_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))


if __name__ == "__main__":
    commands = {"create": create_database, "drop": drop_database}
    commands[sys.argv[1]](DevSettings().database_url)
