from io import BytesIO

import numpy as np
from PIL import ExifTags, Image, ImageDraw, ImageFilter

SUBJECT_COLOR = (200, 40, 30)
BACKGROUND_COLOR = (225, 230, 235)
GREEN = (0, 177, 64)
SIZE = (400, 300)
SUBJECT_POINT = (150, 135)
BACKGROUND_POINT = (350, 250)


def create_subject_mask(size=SIZE, blur_radius=1):
    """Return a disc that is off center on both axes, so that each orientation differs."""
    width, height = size
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).circle((width * 0.375, height * 0.45), height * 0.3, fill=255)
    return mask.filter(ImageFilter.GaussianBlur(blur_radius))


def create_photo(size=SIZE, subject=SUBJECT_COLOR, background=BACKGROUND_COLOR, blur_radius=1):
    photo = Image.new("RGB", size, background)
    photo.paste(subject, mask=create_subject_mask(size, blur_radius))
    return photo


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def open_png(content):
    return Image.open(BytesIO(content), formats=["PNG"])


def compute_iou(cutout, expected_mask):
    actual = np.asarray(cutout.getchannel("A")) > 127
    expected = np.asarray(expected_mask.convert("L")) > 127
    return (actual & expected).sum() / (actual | expected).sum()
