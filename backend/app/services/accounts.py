from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Account
from app.services.account_sessions import UnauthorizedError
from app.services.share_files import expire_uploads
from app.services.shares import remove_shares


async def find_or_create_account(session: AsyncSession, email: str) -> UUID:
    # Unlike DO NOTHING, the no-op update makes RETURNING yield an existing row.
    result = await session.execute(
        insert(Account)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    )
    return result.scalar_one()


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Serialize the transactions that publish the account's shares or delete the account."""
    account = await session.get(Account, account_id, with_for_update=True)
    if account is None:
        raise UnauthorizedError
    return account


async def remove_account(session: AsyncSession, account_id: UUID) -> list[str]:
    """Delete the account with its sessions and shares, and return the shares' versions."""
    account = await lock_account(session, account_id)
    versions = await remove_shares(session, account_id)
    await expire_uploads(session, account_id)
    await session.delete(account)
    return versions
