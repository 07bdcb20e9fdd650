from app.models.base import Base
from app.models.rate_limit import RateLimitCounter

__all__ = ["Base", "RateLimitCounter"]
