import secrets

from app.config import Settings


def create_settings(database_url, smtp_server, temporary_directory):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        storage_directory=temporary_directory / "storage",
        fonts_directory=temporary_directory / "fonts",
        public_url="https://books.example.com",
        smtp_host=smtp_server.hostname,
        smtp_port=smtp_server.port,
        smtp_security="none",
        mail_from="Snipfold <no-reply@example.com>",
    )
