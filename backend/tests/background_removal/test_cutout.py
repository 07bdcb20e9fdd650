import numpy as np
import pytest
from PIL import Image

from app.errors import ApiError
from app.segmentation.cutout import create_cutout_png
from app.segmentation.model import SegmentationModel
from app.segmentation.settings import ModelSettings
from tests.background_removal.images import (
    BACKGROUND_POINT,
    GREEN,
    SIZE,
    SUBJECT_COLOR,
    SUBJECT_POINT,
    compute_iou,
    create_exif,
    create_photo,
    create_subject_mask,
    encode_image,
    open_png,
)


@pytest.fixture(scope="module")
def remove_background(prepared_model, tmp_path_factory):
    model = SegmentationModel(ModelSettings())
    path = tmp_path_factory.mktemp("cutout") / "upload"

    def run_pipeline(content, output="full"):
        path.write_bytes(content)
        return open_png(create_cutout_png(model, path, output))

    return run_pipeline


@pytest.fixture(scope="module")
def cutout_pixels(remove_background):
    return np.asarray(remove_background(encode_image(create_photo(), "PNG")))


def test_opaque_pixels_keep_their_color(cutout_pixels):
    is_opaque = cutout_pixels[..., 3] == 255

    assert is_opaque.any()
    assert np.array_equal(cutout_pixels[is_opaque, :3], np.asarray(create_photo())[is_opaque])


def test_transparent_pixels_have_no_color(cutout_pixels):
    assert cutout_pixels[cutout_pixels[..., 3] == 0].max() == 0


def test_edges_output_differs_only_in_opaque_colors(remove_background, cutout_pixels):
    edges = np.asarray(remove_background(encode_image(create_photo(), "PNG"), "edges"))

    is_opaque = edges[..., 3:] == 255
    restored = np.where(is_opaque, create_photo().convert("RGBA"), edges)
    assert np.array_equal(restored, cutout_pixels)


def test_orientation_6_jpeg_gives_an_upright_cutout_without_metadata(remove_background):
    stored_photo = create_photo().transpose(Image.Transpose.ROTATE_90)

    cutout = remove_background(encode_image(stored_photo, exif=create_exif(6)))

    assert compute_iou(cutout, create_subject_mask()) > 0.97
    assert cutout.info == {}


@pytest.mark.parametrize("blur_radius", [2, 8])
def test_soft_white_subject_on_green_has_no_green_rim_on_black(remove_background, blur_radius):
    photo = create_photo((1200, 900), "white", GREEN, blur_radius)

    cutout = remove_background(encode_image(photo, quality=90))

    on_black = Image.alpha_composite(Image.new("RGBA", cutout.size, "black"), cutout)
    red, green, blue, _ = np.asarray(on_black, int).T
    assert (green - np.maximum(red, blue)).max() <= 16


def test_existing_alpha_is_kept(remove_background):
    image = Image.new("RGB", SIZE, SUBJECT_COLOR)
    image.putalpha(create_subject_mask().point(lambda alpha: min(alpha, 200)))

    cutout = remove_background(encode_image(image, "PNG"))

    assert cutout.getpixel(SUBJECT_POINT) == (*SUBJECT_COLOR, 200)
    assert cutout.getpixel(BACKGROUND_POINT) == (0, 0, 0, 0)


@pytest.mark.parametrize(
    "image",
    [Image.new("RGB", SIZE, "skyblue"), Image.new("RGBA", SIZE), Image.new("RGB", (1, 1))],
    ids=["uniform", "transparent", "single-pixel"],
)
def test_image_without_a_subject_is_refused(remove_background, image):
    with pytest.raises(ApiError) as error:
        remove_background(encode_image(image, "PNG"))

    assert error.value.code == "no_subject"
