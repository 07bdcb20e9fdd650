"""What the viewer knows about a book, and the part of it that the app uploads as annotations."""

from typing import Annotated, Literal, Self

from pydantic import AnyUrl, Field, FiniteFloat, UrlConstraints, model_validator

from app.schemas.base import ApiModel

MAX_PAGE_COUNT = 200
MAX_LAYER_COUNT = 100

CoverStyle = Literal["hard", "soft"]
ReadingDirection = Literal["ltr", "rtl"]
LinkUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["http", "https", "mailto"])]


class Area(ApiModel):
    """A link or note. `x` and `y` are its center in page pixels; `rotation` is clockwise."""

    x: FiniteFloat
    y: FiniteFloat
    width: FiniteFloat = Field(ge=0)
    height: FiniteFloat = Field(ge=0)
    rotation: FiniteFloat = 0
    label: str = ""
    url: LinkUrl | None = None
    page_index: int | None = Field(default=None, ge=0)
    note: str | None = None

    @model_validator(mode="after")
    def check_action(self) -> Self:
        if self.url is not None and self.page_index is not None:
            raise ValueError("url and pageIndex are mutually exclusive")
        if self.url is None and self.page_index is None and not self.note:
            raise ValueError("one of url, pageIndex and note is required")
        return self


class PageAnnotations(ApiModel):
    text: str = ""
    descriptions: list[str] = Field(default=[], max_length=MAX_LAYER_COUNT)
    areas: list[Area] = Field(default=[], max_length=MAX_LAYER_COUNT)


class Annotations(ApiModel):
    pages: list[PageAnnotations] = Field(max_length=MAX_PAGE_COUNT)


class Manifest(ApiModel):
    version: str
    title: str
    width: int
    height: int
    cover_style: CoverStyle
    spine_color: str | None
    reading_direction: ReadingDirection
    pages: list[PageAnnotations]
