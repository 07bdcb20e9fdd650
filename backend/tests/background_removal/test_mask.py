import cv2
import numpy as np

from app.segmentation.mask import refine_mask

ADJACENT_AREA = np.s_[:, 100:200]
DETACHED_AREA = np.s_[:, 250:350]


def create_mask(area=ADJACENT_AREA, probability=0):
    """Return a mask with a certain subject in its first 100 columns."""
    mask = np.zeros((50, 400), np.uint8)
    mask[:, :100] = 255
    mask[area] = probability
    return mask


def test_likely_area_beside_the_subject_becomes_solid():
    assert refine_mask(create_mask(ADJACENT_AREA, 110))[:, :185].min() == 255


def test_unlikely_area_beside_the_subject_is_removed():
    assert refine_mask(create_mask(ADJACENT_AREA, 45))[ADJACENT_AREA].max() == 0


def test_detached_uncertain_area_is_removed():
    assert refine_mask(create_mask(DETACHED_AREA, 110))[DETACHED_AREA].max() == 0


def test_second_certain_subject_is_kept():
    assert refine_mask(create_mask(DETACHED_AREA, 255))[DETACHED_AREA].min() == 255


def test_hair_stays_translucent():
    hair = np.s_[24:27, 100:200]

    assert refine_mask(create_mask(hair, 110))[25, 150] == 110


def test_soft_edge_is_unchanged():
    mask = cv2.blur(create_mask(), (7, 7))

    assert cv2.absdiff(refine_mask(mask), mask).max() <= 16
