"""Kombu's SQLAlchemy transport, with a short polling interval and no table growth."""

from kombu.transport import sqlalchemy as sqlalchemy_transport
from sqlalchemy import delete


class Channel(sqlalchemy_transport.Channel):
    def _put(self, queue: str, message: object, **options: object) -> None:  # type: ignore[override]
        # Kombu marks a delivered message as invisible and never deletes it.
        self.session.execute(delete(self.message_cls).filter_by(visible=False))
        super()._put(queue, message, **options)


class Transport(sqlalchemy_transport.Transport):
    Channel = Channel
    # In seconds. As a transport option, it would be passed to `create_engine`, which rejects it.
    polling_interval = 0.05
