"""Creating and dropping the database and Redis keys of one development stack."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management.base import CommandError
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


@contextmanager
def connect_to_postgres() -> Iterator[psycopg.Connection[Any]]:
    """Connect to the maintenance database of the server that DATABASE_URL names."""
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        server = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise _build_connection_error("PostgreSQL", "DATABASE_URL", error) from error
    with server:
        yield server


@contextmanager
def connect_to_redis() -> Iterator[redis.Redis]:
    with redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_OPTIONS) as client:
        try:
            yield client
        except redis.RedisError as error:
            raise _build_connection_error("Redis", "REDIS_URL", error) from error


def create_database() -> None:
    """Create the database and the state directory, unless they exist."""
    name = connection.settings_dict["NAME"]
    with connect_to_postgres() as server:
        if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            try:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
            except psycopg.errors.InsufficientPrivilege as error:
                raise CommandError(
                    f'Role "{server.info.user}" may not create the database "{name}". '
                    "Grant it CREATEDB, or set DATABASE_URL to an existing database."
                ) from error
    settings.DEV_STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)


def drop_database() -> None:
    """Delete the database, its Redis keys and its state directory, where they exist."""
    name = sql.Identifier(connection.settings_dict["NAME"])
    with connect_to_postgres() as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    with connect_to_redis() as client:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
            client.delete(key)
    if settings.DEV_STATE_DIRECTORY.exists():
        shutil.rmtree(settings.DEV_STATE_DIRECTORY)


def _build_connection_error(service: str, variable: str, error: Exception) -> CommandError:
    reason = str(error).splitlines()[0].rstrip(".")
    return CommandError(f"Cannot connect to {service}. Start it, or set {variable}. ({reason})")
