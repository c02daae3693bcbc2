"""`python -m dev.database create|drop` prepares the database that DATABASE_URL names, and checks Redis."""

import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

import dev.environment  # noqa: F401

CONNECT_TIMEOUT_SECONDS = 3


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(
            os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is unreachable: start it, or set DATABASE_URL. ({str(error).splitlines()[0]})")


def check_redis() -> None:
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Redis is unreachable: start it, or set REDIS_URL. ({error})")


def get_database_name() -> str:
    return str(conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"])


def create_database() -> None:
    with connect_to_postgresql() as connection:
        check_redis()
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [get_database_name()]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(get_database_name())))


def drop_database() -> None:
    with connect_to_postgresql() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(get_database_name())))


if __name__ == "__main__":
    {"create": create_database, "drop": drop_database}[sys.argv[1]]()
