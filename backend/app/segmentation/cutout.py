"""The pipeline from an image file to a transparent PNG."""

from http import HTTPStatus
from pathlib import Path

import cv2
import numpy as np

from app.errors import ApiError
from app.schemas.media import CutoutOutput
from app.segmentation.decoding import DecodedImage, decode_image
from app.segmentation.mask import BACKGROUND_PROBABILITY, SUBJECT_PROBABILITY, refine_mask
from app.segmentation.model import SegmentationModel
from app.segmentation.pixels import OPAQUE, Pixels, Size, get_size, resize_pixels
from app.segmentation.png import encode_png
from app.segmentation.spill import remove_spill

# Removes haze beside an edge.
ALPHA_BY_PROBABILITY = np.interp(
    np.arange(256), [BACKGROUND_PROBABILITY, SUBJECT_PROBABILITY], [0, OPAQUE]
).astype(np.uint8)
MIN_SUBJECT_FRACTION = 0.001
BACKDROP_GRAY = 128
# Keeps 2 pixels of color inside the opaque region, for the client's interpolation.
EDGE_PADDING_KERNEL = np.ones((5, 5))


def create_model_colors(image: DecodedImage, size: Size) -> Pixels:
    """Resize `image`, and flatten it on gray so that the model sees no invisible color."""
    colors = resize_pixels(image.colors, size)
    if image.alpha is None:
        return colors
    coverage = resize_pixels(image.alpha, size).astype(np.float32) / OPAQUE
    return cv2.blendLinear(colors, np.full_like(colors, BACKDROP_GRAY), coverage, 1 - coverage)


def create_cutout(model: SegmentationModel, image: DecodedImage) -> Pixels:
    """Return the subject as RGBA."""
    model_colors = create_model_colors(image, model.input_size)
    predicted_mask = model.predict_mask(model_colors)
    subject_fraction = np.mean(predicted_mask >= SUBJECT_PROBABILITY)
    mask = refine_mask(predicted_mask)
    alpha = cv2.LUT(resize_pixels(mask, get_size(image.colors)), ALPHA_BY_PROBABILITY)
    if image.alpha is not None:
        alpha = cv2.min(alpha, image.alpha)
    if subject_fraction < MIN_SUBJECT_FRACTION or not cv2.hasNonZero(alpha):
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "no_subject", "image has no clear subject")
    cutout = cv2.insertChannel(alpha, cv2.cvtColor(image.colors, cv2.COLOR_RGB2RGBA), 3)
    # The removed background must not stay readable under zero alpha.
    clear_colors(cutout, alpha)
    remove_spill(cutout, model_colors, cv2.LUT(mask, ALPHA_BY_PROBABILITY))
    return cutout


def clear_colors(cutout: Pixels, kept_mask: Pixels) -> None:
    """Set the color channels to zero in place wherever `kept_mask` is zero."""
    cv2.subtract(cutout, np.array([255.0, 255, 255, 0]), cutout, (kept_mask == 0).view(np.uint8))


def create_cutout_png(model: SegmentationModel, image_path: Path, output: CutoutOutput) -> bytes:
    cutout = create_cutout(model, decode_image(image_path))
    if output == "edges":
        transparency = OPAQUE - cv2.extractChannel(cutout, 3)
        clear_colors(cutout, cv2.dilate(transparency, EDGE_PADDING_KERNEL))
    return encode_png(cutout)
