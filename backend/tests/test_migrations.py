from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from app.models import Base
from app.models.base import is_managed_name


def test_migrations_produce_the_schema_of_the_models(database_engine):
    with database_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"include_name": is_managed_name})
        differences = compare_metadata(context, Base.metadata)

    assert differences == []
