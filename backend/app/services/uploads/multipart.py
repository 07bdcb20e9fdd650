"""Streams the files of a multipart body into a directory.

Starlette's form parser keeps up to 1 MB of each file in memory, which is 200 MB for 200 pages.
"""

import asyncio
import os
from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from pathlib import Path

from python_multipart.exceptions import FileError, FormParserError
from python_multipart.multipart import Field, File, FormParser, parse_options_header

from app.errors import StorageFullError
from app.services.uploads.errors import InvalidUploadError, UploadTimeoutError

MAX_TEXT_PART_BYTES = 4 * 1024**2
IDLE_TIMEOUT_SECONDS = 120


@dataclass
class FormCollector:
    """The parser's callbacks. The client's file names are never used."""

    directory: Path
    max_part_counts: dict[str, int]
    paths: dict[str, list[Path]] = field(default_factory=dict)
    is_complete: bool = False

    def add_file(self, file: File) -> None:
        # The parser creates no file for an empty part.
        if file.in_memory:
            file.flush_to_disk()
        file.close()
        assert file.actual_file_name is not None
        Path(os.fsdecode(file.actual_file_name)).rename(self.allocate_path(file.field_name))

    def add_field(self, text_field: Field) -> None:
        self.allocate_path(text_field.field_name).write_bytes(text_field.value or b"")

    def allocate_path(self, field_name: bytes | None) -> Path:
        name = (field_name or b"").decode("latin-1")
        if name not in self.max_part_counts:
            raise InvalidUploadError("invalid_request", f"Unexpected part {name!r}")
        paths = self.paths.setdefault(name, [])
        if len(paths) == self.max_part_counts[name]:
            raise InvalidUploadError(
                "invalid_request", f"The number of {name!r} parts exceeds {len(paths)}"
            )
        paths.append(self.directory / f"{name}-{len(paths)}")
        return paths[-1]

    def mark_complete(self) -> None:
        self.is_complete = True


def create_parser(content_type: str, collector: FormCollector) -> FormParser:
    media_type, options = parse_options_header(content_type)
    if media_type != b"multipart/form-data" or b"boundary" not in options:
        raise InvalidUploadError(
            "invalid_request", "Content-Type must be multipart/form-data with a boundary"
        )
    return FormParser(
        "multipart/form-data",
        on_field=collector.add_field,
        on_file=collector.add_file,
        on_end=collector.mark_complete,
        boundary=options[b"boundary"],
        config={
            "UPLOAD_DIR": str(collector.directory),
            "UPLOAD_DELETE_TMP": False,
            "MAX_MEMORY_FILE_SIZE": 0,
            "MAX_FIELD_SIZE": MAX_TEXT_PART_BYTES,
        },
    )


async def receive_form(
    content_type: str, body: AsyncIterator[bytes], directory: Path, max_part_counts: dict[str, int]
) -> dict[str, list[Path]]:
    """Write each part of `body` to a file in `directory`, and return the paths by part name.

    `max_part_counts` has the accepted names. The caller limits the size of `body`, and deletes
    `directory` after an error.
    """
    collector = FormCollector(directory, max_part_counts)
    try:
        parser = create_parser(content_type, collector)
        while chunk := await asyncio.wait_for(anext(body, b""), IDLE_TIMEOUT_SECONDS):
            await asyncio.to_thread(parser.write, chunk)
    except FileError as error:
        raise StorageFullError from error
    except FormParserError as error:
        raise InvalidUploadError("invalid_request", f"Invalid multipart body: {error}") from error
    except TimeoutError as error:
        raise UploadTimeoutError(f"No data for {IDLE_TIMEOUT_SECONDS} seconds") from error
    if not collector.is_complete:
        raise InvalidUploadError("invalid_request", "The multipart body has no closing boundary")
    return collector.paths
