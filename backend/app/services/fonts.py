"""Font files, stored as `<fonts_directory>/<family-in-kebab-case>/<variant>.ttf`."""

import hashlib
import re
from functools import lru_cache
from http import HTTPStatus
from pathlib import Path
from typing import Literal

from app.errors import ApiError

FontVariant = Literal["regular", "bold", "italic", "bold-italic"]
FAMILY_SLUG_PATTERN = re.compile(r"[a-z0-9-]{1,64}")


def find_font_path(fonts_directory: Path, family: str, variant: FontVariant) -> Path:
    family_slug = "-".join(family.lower().split())
    font_path = fonts_directory / family_slug / f"{variant}.ttf"
    if not FAMILY_SLUG_PATTERN.fullmatch(family_slug) or not font_path.is_file():
        raise ApiError(
            HTTPStatus.NOT_FOUND, "font_not_found", f"No font for {family=} and {variant=}"
        )
    return font_path


@lru_cache(maxsize=1024)
def compute_etag(font_path: Path, _modified_at_ns: int) -> str:
    """Hash the content, so that the ETag is the same on every host and after a rebuild."""
    return f'"{hashlib.sha256(font_path.read_bytes()).hexdigest()[:32]}"'
