from app.models.account import Account, AccountSession, SignInCode
from app.models.base import Base
from app.models.rate_limit import RateLimitCounter
from app.models.share import Participant, Share, UnreferencedVersion

__all__ = [
    "Account",
    "AccountSession",
    "Base",
    "Participant",
    "RateLimitCounter",
    "Share",
    "SignInCode",
    "UnreferencedVersion",
]
