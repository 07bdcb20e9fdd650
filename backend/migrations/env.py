from alembic import context
from sqlalchemy import NullPool, create_engine

from app.config import DatabaseSettings
from app.models import Base
from app.models.base import is_managed_name

engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_managed_name
    )
    with context.begin_transaction():
        context.run_migrations()
