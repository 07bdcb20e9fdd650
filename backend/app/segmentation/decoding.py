"""Decoding of an image file to upright 8-bit sRGB."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

import numpy as np
from PIL import Image, ImageCms, ImageOps

from app.segmentation.pixels import Pixels
from app.segmentation.validation import open_image

SRGB_PROFILE = ImageCms.createProfile("sRGB")


class DecodedImage(NamedTuple):
    colors: Pixels
    alpha: Pixels | None


def reduce_gray_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit gray to 8 bits; `Image.convert` would clip the samples at 255."""
    samples = np.asarray(image)
    reduced = Image.fromarray((samples >> 8).astype(np.uint8))
    if "transparency" in image.info:
        reduced.putalpha(Image.fromarray(samples != image.info["transparency"]))
    return reduced


def convert_mode(image: Image.Image, mode: str) -> Image.Image:
    """Like `Image.convert`, without its copy of an image that already has `mode`."""
    return image if image.mode == mode else image.convert(mode)


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # Viewers ignore a profile that is corrupt or describes another color space.
        with suppress(ImageCms.PyCMSError):
            profile = ImageCms.getOpenProfile(BytesIO(icc_profile))
            return ImageCms.buildTransform(profile, SRGB_PROFILE, image.mode, "RGB").apply(image)
    return convert_mode(image, "RGB")


def decode_image(path: Path) -> DecodedImage:
    with open_image(path) as image:
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    icc_profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        image = reduce_gray_depth(image)
    color_mode = {"L": "L", "LA": "L", "CMYK": "CMYK"}.get(image.mode, "RGB")
    alpha = None
    if image.has_transparency_data:
        image = convert_mode(image, "RGBA")
        alpha = np.asarray(image.getchannel("A"))
    colors = convert_to_srgb(convert_mode(image, color_mode), icc_profile)
    return DecodedImage(np.asarray(colors), alpha)
