"""Checks that the parts of an upload are valid and describe the same book."""

from pathlib import Path

from PIL import Image
from pydantic import ValidationError

from app.errors import format_validation_errors
from app.schemas.manifest import Annotations, Manifest, PageAnnotations
from app.services.uploads.book_archive import read_book
from app.services.uploads.errors import InvalidUploadError
from app.services.uploads.multipart import MAX_TEXT_PART_BYTES

MAX_PAGE_SIDE_PIXELS = 4096


def validate_page(page_path: Path, page_index: int) -> None:
    try:
        with Image.open(page_path, formats=["JPEG"]) as image:
            if max(image.size) > MAX_PAGE_SIDE_PIXELS:
                raise InvalidUploadError(
                    "invalid_page",
                    f"pages[{page_index}] has a side over {MAX_PAGE_SIDE_PIXELS} pixels",
                )
            # Decoding at the smallest scale detects truncation with little memory.
            image.draft("L", (1, 1))
            image.load()
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidUploadError(
            "invalid_page", f"pages[{page_index}] is not a valid JPEG image"
        ) from error


def read_annotations(annotations_path: Path, page_count: int) -> list[PageAnnotations]:
    if annotations_path.stat().st_size > MAX_TEXT_PART_BYTES:
        raise InvalidUploadError(
            "invalid_annotations", f"annotations exceeds {MAX_TEXT_PART_BYTES} bytes"
        )
    try:
        pages = Annotations.model_validate_json(annotations_path.read_bytes()).pages
    except ValidationError as error:
        detail = format_validation_errors(error.errors(include_input=False))
        raise InvalidUploadError("invalid_annotations", detail) from error
    if len(pages) != page_count:
        raise InvalidUploadError(
            "invalid_annotations", f"annotations has {len(pages)} pages; expected {page_count}"
        )
    for page in pages:
        for area in page.areas:
            if area.page_index is not None and area.page_index >= page_count:
                raise InvalidUploadError(
                    "invalid_annotations",
                    f"pageIndex {area.page_index} is out of range for {page_count} pages",
                )
    return pages


def validate_upload(form: dict[str, list[Path]], version: str) -> Manifest:
    """Return the manifest of a valid upload."""
    if "book" not in form:
        raise InvalidUploadError("invalid_book", "The book part is missing")
    book = read_book(form["book"][0])
    page_count = len(book.pages)
    page_paths = form.get("pages", [])
    if len(page_paths) != page_count:
        raise InvalidUploadError(
            "invalid_page", f"Received {len(page_paths)} pages; expected {page_count}"
        )
    if "annotations" in form:
        pages = read_annotations(form["annotations"][0], page_count)
    else:
        pages = [PageAnnotations() for _ in range(page_count)]
    for page_index, page_path in enumerate(page_paths):
        validate_page(page_path, page_index)
    return Manifest(
        version=version,
        title=book.project.title,
        width=book.project.width,
        height=book.project.height,
        cover_style=book.pages[0].cover_style or "soft",
        spine_color=book.pages[0].spine_color,
        reading_direction=book.project.reading_direction,
        pages=pages,
    )
