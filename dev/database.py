"""Create or drop the database that DATABASE_URL names: `python database.py create|drop`."""

import os
import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database(connection: psycopg.Connection, name: str) -> None:
    if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(connection: psycopg.Connection, name: str) -> None:
    connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def main() -> None:
    action = sys.argv[1]
    run_action = {"create": create_database, "drop": drop_database}[action]
    url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql")
    if not url.database:
        sys.exit(f"DATABASE_URL={url} has no database name.")
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        with psycopg.connect(server_url, autocommit=True, connect_timeout=5) as connection:
            run_action(connection, url.database)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Cannot {action} the database {url}. Start PostgreSQL, or set DATABASE_URL to a "
            f"server and role that can create databases ({cause})."
        )


if __name__ == "__main__":
    main()
