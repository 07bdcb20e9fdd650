"""Checks of an image's header, which the API runs without decoding any pixel."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path

from PIL import Image, UnidentifiedImageError

from app.errors import ApiError

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_MEGAPIXELS = 50
MAX_SIDE_PIXELS = 32_000


def create_size_error() -> ApiError:
    return ApiError(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        "image_too_large",
        f"image exceeds {MAX_MEGAPIXELS} megapixels or {MAX_SIDE_PIXELS} pixels on a side",
    )


@contextmanager
def open_image(path: Path) -> Iterator[Image.Image]:
    """Open `path` lazily. Pillow's errors, also those inside the block, become `ApiError`."""
    with path.open("rb") as file:
        try:
            yield Image.open(file, formats=SUPPORTED_FORMATS)
        except Image.DecompressionBombError as error:
            raise create_size_error() from error
        except UnidentifiedImageError as error:
            raise ApiError(
                HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
                "unsupported_image",
                f"image is not in a supported format: {', '.join(SUPPORTED_FORMATS)}",
            ) from error
        except (OSError, SyntaxError, ValueError) as error:
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_image", f"image is corrupt: {error}"
            ) from error


def validate_image(path: Path) -> None:
    with open_image(path) as image:
        width, height = image.size
    if width * height > MAX_MEGAPIXELS * 1_000_000 or max(width, height) > MAX_SIDE_PIXELS:
        raise create_size_error()
