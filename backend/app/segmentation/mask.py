"""Refinement of the model's mask, whose values are probabilities from 0 to 255.

Across an edge, an intermediate probability means partial coverage. Over a wide area it means that
the model is uncertain, and using it as alpha would make a solid subject translucent.
"""

import cv2
import numpy as np

from app.segmentation.pixels import Pixels

# Probabilities outside this range count as certain.
BACKGROUND_PROBABILITY = 26
SUBJECT_PROBABILITY = 229

# In ground-truth masks, a wide area with a probability in this range is the subject about half of
# the time. An area below the range becomes background, and one above it becomes subject.
UNDECIDED_PROBABILITY_RANGE = (51, 77)
DECISION_BY_PROBABILITY = np.interp(np.arange(256), UNDECIDED_PROBABILITY_RANGE, (0, 255)).astype(
    np.uint8
)

# In the model's pixels. A transition up to this width stays soft.
EDGE_KERNEL_SIZE = (15, 15)
# Anything narrower than this, such as a hair, may really be translucent.
WIDE_AREA_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (11, 11))


def resolve_uncertain_areas(mask: Pixels) -> Pixels:
    """Decide the areas on both sides of each pixel, and interpolate between the two decisions."""
    kernel = np.ones(EDGE_KERNEL_SIZE)
    lowest = cv2.blur(cv2.erode(mask, kernel), EDGE_KERNEL_SIZE)
    highest = cv2.blur(cv2.dilate(mask, kernel), EDGE_KERNEL_SIZE)
    fraction = cv2.subtract(mask, lowest).astype(np.float32) / np.maximum(highest - lowest, 1)
    outer_decision = cv2.LUT(lowest, DECISION_BY_PROBABILITY)
    inner_decision = cv2.LUT(highest, DECISION_BY_PROBABILITY)
    resolved = cv2.blendLinear(outer_decision, inner_decision, 1 - fraction, fraction)
    wide_areas = cv2.morphologyEx(resolved, cv2.MORPH_OPEN, WIDE_AREA_KERNEL)
    return cv2.max(wide_areas, cv2.min(resolved, mask))


def refine_mask(mask: Pixels) -> Pixels:
    """Resolve uncertain areas, and drop each connected component that has no certain pixel."""
    resolved = resolve_uncertain_areas(mask)
    is_visible = resolved > BACKGROUND_PROBABILITY
    label_count, labels = cv2.connectedComponents(is_visible.view(np.uint8))
    certain_counts = np.bincount(labels[mask >= SUBJECT_PROBABILITY], minlength=label_count)
    resolved[is_visible & (certain_counts == 0).take(labels)] = 0
    return resolved
