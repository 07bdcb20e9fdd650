"""The messages of `WS /shares/{token}/events`."""

from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from app.schemas.base import ApiModel


class Presentation(ApiModel):
    page_index: int


class StateEvent(ApiModel):
    type: Literal["state"] = "state"
    version: str
    presentation: Presentation | None


class UpdatedEvent(ApiModel):
    type: Literal["updated"] = "updated"
    version: str


class RemovedEvent(ApiModel):
    type: Literal["removed"] = "removed"


class LockedEvent(ApiModel):
    type: Literal["locked"] = "locked"


class PageEvent(ApiModel):
    type: Literal["page"] = "page"
    page_index: int


class PresentationEndedEvent(ApiModel):
    type: Literal["presentation-ended"] = "presentation-ended"


class AudienceEvent(ApiModel):
    type: Literal["audience"] = "audience"
    viewer_count: int


class ErrorEvent(ApiModel):
    type: Literal["error"] = "error"
    code: str
    detail: str


class AudienceChangedEvent(ApiModel):
    """Internal: makes the presenter's process count the viewers and send an `AudienceEvent`."""

    type: Literal["audience-changed"] = "audience-changed"


BroadcastEvent = Annotated[
    UpdatedEvent
    | RemovedEvent
    | LockedEvent
    | PageEvent
    | PresentationEndedEvent
    | AudienceChangedEvent,
    Field(discriminator="type"),
]


class PresentCommand(ApiModel):
    type: Literal["present"]
    session_token: str
    page_index: int = Field(ge=0)


class TurnCommand(ApiModel):
    type: Literal["turn"]
    page_index: int = Field(ge=0)


class StopCommand(ApiModel):
    type: Literal["stop"]


Command = Annotated[PresentCommand | TurnCommand | StopCommand, Field(discriminator="type")]
command_adapter: TypeAdapter[Command] = TypeAdapter(Command)
