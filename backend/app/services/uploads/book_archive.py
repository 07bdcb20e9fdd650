"""Validates a `.lambook` file, and reads the fields of `project.json` that the viewer needs."""

import codecs
import io
import shutil
import zlib
from pathlib import Path, PureWindowsPath
from typing import Annotated, Literal
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

import msgspec
from msgspec import Meta, Raw, Struct, defstruct

from app.schemas.manifest import MAX_PAGE_COUNT, CoverStyle, ReadingDirection
from app.services.uploads.errors import InvalidUploadError

DOCUMENT_NAME = "project.json"
MAX_DOCUMENT_BYTES = 64 * 1024**2
MAX_EXPANDED_BYTES = 1024**3
MAX_ENTRY_COUNT = 25_000
MAX_CENTRAL_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 200

PageDimension = Annotated[int, Meta(ge=100, le=4000)]


# These are msgspec types because msgspec skips undeclared keys, such as the layers, without
# allocating them. Pydantic first builds the whole document in memory.
class BookProject(Struct, rename="camel"):
    title: Annotated[str, Meta(min_length=1, max_length=60, pattern=r"^[^\x00]*$")]
    width: PageDimension
    height: PageDimension
    reading_direction: ReadingDirection = "ltr"


class BookPage(Struct, rename="camel"):
    cover_style: CoverStyle | None = None
    spine_color: Annotated[str, Meta(pattern=r"^#[0-9A-Fa-f]{3,8}\Z")] | None = None


class BookDocument(Struct, rename="camel"):
    format_version: Literal[1]
    project: BookProject
    pages: Annotated[list[BookPage], Meta(min_length=1)]


# msgspec checks the length of a list after building it, and 64 MB of `{},` is 22 million pages.
# An array-like struct fails at the first excess item instead.
BoundedPages = defstruct(
    "BoundedPages",
    [(f"page_{index}", Raw, None) for index in range(MAX_PAGE_COUNT)],
    array_like=True,
    forbid_unknown_fields=True,
)
PageCountCheck = defstruct("PageCountCheck", [("pages", BoundedPages, None)])


class BoundedReader(io.FileIO):
    """Refuses an oversized central directory, which `ZipFile` reads and parses in one step."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > MAX_CENTRAL_DIRECTORY_BYTES:
            raise BadZipFile(f"The central directory is too large for {MAX_ENTRY_COUNT} entries")
        return super().read(size)


def check_entries(entries: list[ZipInfo]) -> None:
    if len(entries) > MAX_ENTRY_COUNT:
        raise BadZipFile(f"The archive has more than {MAX_ENTRY_COUNT} entries")
    if sum(entry.file_size for entry in entries) > MAX_EXPANDED_BYTES:
        raise BadZipFile(f"The archive expands to more than {MAX_EXPANDED_BYTES} bytes")
    for entry in entries:
        # A Windows path splits at both kinds of slash.
        path = PureWindowsPath(entry.filename)
        if path.anchor or ".." in path.parts:
            raise BadZipFile(f"Entry {entry.filename!r} has a path outside the archive")
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise BadZipFile(f"Entry {entry.filename!r} is neither stored nor deflated")
        if entry.header_offset < 0:
            raise BadZipFile(f"Entry {entry.filename!r} has a negative offset")


def read_document(archive: ZipFile) -> BookDocument:
    if DOCUMENT_NAME not in archive.namelist():
        raise BadZipFile(f"The archive has no {DOCUMENT_NAME}")
    if archive.getinfo(DOCUMENT_NAME).file_size > MAX_DOCUMENT_BYTES:
        raise BadZipFile(f"{DOCUMENT_NAME} exceeds {MAX_DOCUMENT_BYTES} bytes")
    buffer = io.BytesIO()
    with archive.open(DOCUMENT_NAME) as entry:
        shutil.copyfileobj(entry, buffer)
    document_json = buffer.getvalue().removeprefix(codecs.BOM_UTF8)
    msgspec.json.decode(document_json, type=PageCountCheck)
    return msgspec.json.decode(document_json, type=BookDocument)


def read_book(book_path: Path) -> BookDocument:
    try:
        with BoundedReader(book_path) as file, ZipFile(file) as archive:
            check_entries(archive.infolist())
            document = read_document(archive)
            if (corrupt_name := archive.testzip()) is not None:
                raise BadZipFile(f"Entry {corrupt_name!r} is corrupt")
    except msgspec.DecodeError as error:
        raise InvalidUploadError("invalid_book", f"{DOCUMENT_NAME}: {error}") from error
    # zipfile raises RuntimeError for an encrypted entry, and ValueError for an undecodable name.
    except (BadZipFile, zlib.error, EOFError, RuntimeError, ValueError) as error:
        raise InvalidUploadError("invalid_book", f"book: {error}") from error
    return document
