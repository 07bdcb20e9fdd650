"""Images as arrays of height x width, or of height x width x channels."""

from typing import Any

import cv2
from numpy.typing import NDArray

Pixels = NDArray[Any]
Size = tuple[int, int]

OPAQUE = 255


def get_size(pixels: Pixels) -> Size:
    """Return (width, height), the order that OpenCV and Pillow take."""
    return pixels.shape[1], pixels.shape[0]


def resize_pixels(pixels: Pixels, size: Size) -> Pixels:
    width, height = get_size(pixels)
    is_reduction = size[0] <= width and size[1] <= height
    interpolation = cv2.INTER_AREA if is_reduction else cv2.INTER_CUBIC
    return cv2.resize(pixels, size, interpolation=interpolation)
