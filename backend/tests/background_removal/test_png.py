import numpy as np
from hypothesis import given, settings, strategies
from hypothesis.extra.numpy import arrays

from app.segmentation.png import encode_png
from tests.background_removal.images import open_png

SIDES = strategies.integers(1, 20)


@settings(derandomize=True, deadline=None)
@given(arrays(np.uint8, strategies.tuples(SIDES, SIDES, strategies.just(4))))
def test_pillow_decodes_the_encoded_pixels(pixels):
    assert np.array_equal(open_png(encode_png(pixels)), pixels)


def test_every_chunk_has_a_valid_checksum():
    assert open_png(encode_png(np.zeros((2, 3, 4), np.uint8))).verify() is None
