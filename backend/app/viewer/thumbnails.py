import io
from pathlib import Path

from PIL import Image

THUMBNAIL_SIZE = (360, 480)
THUMBNAIL_QUALITY = 75


def create_thumbnail(page_path: Path) -> bytes:
    """Return a JPEG that fits in `THUMBNAIL_SIZE`."""
    buffer = io.BytesIO()
    with Image.open(page_path, formats=["JPEG"]) as page:
        # A reducing_gap of 1 lets the decoder skip most of the pixels.
        page.thumbnail(THUMBNAIL_SIZE, reducing_gap=1)
        page.save(buffer, "JPEG", quality=THUMBNAIL_QUALITY)
    return buffer.getvalue()
