from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from app.schemas.base import ApiModel

NewPasscode = Annotated[str, StringConstraints(strip_whitespace=True, min_length=4, max_length=64)]


class ShareLink(ApiModel):
    file_id: str
    web_link: str


class ShareSummary(ShareLink):
    project_id: str
    title: str
    page_count: int
    size_bytes: int
    updated_at: datetime
    has_passcode: bool
    access_key: str | None
    presenter_key: str = Field(description="Admits a WebSocket when viewers have reached a limit")


class ShareList(ApiModel):
    shares: list[ShareSummary]
    used_bytes: int
    quota_bytes: int


class ShareUpdate(ApiModel):
    passcode: NewPasscode | None = Field(
        default=None, description="null removes the passcode; an absent key leaves it unchanged"
    )
    reset_link: bool = False


class UnlockRequest(ApiModel):
    passcode: str = Field(max_length=256)


class UnlockResponse(ApiModel):
    access_key: str
