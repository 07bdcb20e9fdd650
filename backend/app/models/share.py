from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class Share(Base):
    """A shared book. `version` names the directory of its files, which never change."""

    __tablename__ = "shares"
    __table_args__ = (UniqueConstraint("account_id", "project_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    project_id: Mapped[str]
    token: Mapped[str] = mapped_column(unique=True)
    passcode_hash: Mapped[str | None]
    version: Mapped[str]
    title: Mapped[str]
    page_count: Mapped[int]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    manifest_json: Mapped[str] = mapped_column(Text, deferred=True)
    updated_at: Mapped[datetime]


class UnreferencedVersion(Base):
    """A version directory that is being uploaded, or whose share was replaced or removed.

    The directory is deleted after `expires_at`.
    """

    __tablename__ = "unreferenced_versions"

    version: Mapped[str] = mapped_column(primary_key=True)
    # The account that is uploading the version; NULL for a replaced or removed one.
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Participant(Base):
    """An open events WebSocket. Its API process extends `expires_at` until it closes."""

    __tablename__ = "participants"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    share_id: Mapped[UUID] = mapped_column(ForeignKey("shares.id", ondelete="CASCADE"), index=True)
    # NULL for a viewer. At most one participant of a share has a value.
    presented_page_index: Mapped[int | None]
    expires_at: Mapped[datetime]
