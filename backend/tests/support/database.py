from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update

from app.services.maintenance import run_maintenance


def select_rows(engine, model):
    with engine.connect() as connection:
        return connection.execute(select(model.__table__)).all()


def expire_rows(engine, model):
    with engine.begin() as connection:
        connection.execute(
            update(model).values(expires_at=datetime.now(UTC) - timedelta(seconds=1))
        )


def trigger_maintenance(test_client):
    state = test_client.app.state
    test_client.portal.call(run_maintenance, state.engine, state.settings, state.event_hub)
