import numpy as np
import pytest
from hypothesis import given, settings, strategies
from PIL import Image, ImageCms

from app.errors import ApiError
from app.segmentation.decoding import decode_image
from app.segmentation.validation import validate_image
from tests.background_removal.images import SUBJECT_COLOR, create_exif, create_photo, encode_image

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


@pytest.fixture(scope="module")
def decode_content(tmp_path_factory):
    path = tmp_path_factory.mktemp("decoding") / "upload"

    def decode_through_file(content):
        path.write_bytes(content)
        validate_image(path)
        return decode_image(path)

    return decode_through_file


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_exif_orientation_is_applied(decode_content, orientation, transposition):
    photo = create_photo()
    content = encode_image(photo.transpose(transposition), "PNG", exif=create_exif(orientation))

    assert np.array_equal(decode_content(content).colors, photo)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("P", "GIF"), ("RGB", "WEBP")]
)
def test_color_mode_is_converted_to_rgb(decode_content, mode, image_format):
    image = Image.new("RGB", (8, 8), SUBJECT_COLOR).convert(mode, palette=Image.Palette.ADAPTIVE)

    decoded = decode_content(encode_image(image, image_format))

    assert decoded.colors[0, 0].tolist() == pytest.approx(SUBJECT_COLOR, abs=3)


def test_16_bit_gray_is_scaled_to_8_bits(decode_content):
    content = encode_image(Image.new("I;16", (8, 8), 0x4000), "PNG")

    assert decode_content(content).colors[0, 0].tolist() == [0x40] * 3


@pytest.mark.parametrize(
    ("mode", "color", "options", "expected_alpha"),
    [
        ("RGBA", (1, 2, 3, 100), {}, 100),
        ("LA", (1, 100), {}, 100),
        ("P", 0, {"transparency": 0}, 0),
        ("RGB", (1, 2, 3), {"transparency": (1, 2, 3)}, 0),
        ("I;16", 0x4000, {"transparency": 0x4000}, 0),
        ("I;16", 0x4001, {"transparency": 0x4000}, 255),
    ],
)
def test_transparency_becomes_alpha(decode_content, mode, color, options, expected_alpha):
    content = encode_image(Image.new(mode, (8, 8), color), "PNG", **options)

    assert decode_content(content).alpha[0, 0] == expected_alpha


def test_icc_profile_is_converted_to_srgb(decode_content):
    red_and_blue_swapped = (
        SRGB_PROFILE.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=red_and_blue_swapped)

    assert decode_content(content).colors[0, 0].tolist() == pytest.approx([0, 0, 255], abs=1)


def test_corrupt_icc_profile_is_ignored(decode_content):
    content = encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=b"corrupt")

    assert decode_content(content).colors[0, 0].tolist() == [255, 0, 0]


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    image_format=strategies.sampled_from(["JPEG", "PNG", "WEBP", "GIF"]),
    index=strategies.integers(0, 2000),
    value=strategies.integers(0, 255),
)
def test_changed_byte_gives_rgb_or_a_client_error(decode_content, image_format, index, value):
    options = {"exif": create_exif(6), "icc_profile": SRGB_PROFILE}
    content = bytearray(encode_image(create_photo((16, 12)), image_format, **options))
    content[index % len(content)] = value

    try:
        is_expected = decode_content(content).colors.shape[2] == 3
    except ApiError as error:
        is_expected = error.status in (413, 415, 422)

    assert is_expected
