"""Removal of spill: the background color that a soft edge contains, and that shows as a halo."""

import cv2
import numpy as np

from app.segmentation.pixels import OPAQUE, Pixels, get_size, resize_pixels

# Colors are estimated at this size, and the kernel sizes are in its pixels.
ESTIMATION_SIZE = (512, 512)
EDGE_KERNEL_SIZE = (5, 5)
SATURATED_EDGE_KERNEL_SIZE = (17, 17)
NEAR_KERNEL_SIZE = (13, 13)
FAR_KERNEL_SIZE = (41, 41)
FALLBACK_WEIGHT = 0.03

# Distances in 8-bit RGB.
SATURATED_CHROMA_RANGE = (70, 110)
MIN_CONTRAST = 16
MAX_MIXTURE_DISTANCE = 30
MIN_VISIBLE_CORRECTION = 4

# `cv2.remap` takes fewer than 32,767 points.
BATCH_PIXEL_COUNT = 30_000


def compute_edge_weights(colors: Pixels, coverage: Pixels) -> Pixels:
    """Return 1 where the background may have mixed into a pixel, and 0 in the subject's interior.

    The edge is narrow beside a neutral background, whose spill looks the same as shading.
    """
    red, green, blue = cv2.split(colors)
    chroma = cv2.max(cv2.max(red, green), blue) - cv2.min(cv2.min(red, green), blue)
    saturation = np.interp(chroma, SATURATED_CHROMA_RANGE, (0, 1)).astype(np.float32)
    return cv2.max(
        cv2.dilate(1 - coverage, np.ones(EDGE_KERNEL_SIZE)),
        cv2.dilate((1 - coverage) * saturation, np.ones(SATURATED_EDGE_KERNEL_SIZE)),
    )


def estimate_region_colors(colors: Pixels, region: Pixels, interior: Pixels) -> Pixels:
    """Return each pixel's mean nearby color in `interior`, or in `region` where that is thin."""
    weights = interior**2 + (FALLBACK_WEIGHT * region) ** 2 + FALLBACK_WEIGHT**4
    weighted = cv2.merge([*(channel * weights for channel in cv2.split(colors)), weights])
    near_sums, far_sums = cv2.blur(weighted, NEAR_KERNEL_SIZE), cv2.blur(weighted, FAR_KERNEL_SIZE)
    sums = near_sums + FALLBACK_WEIGHT * far_sums
    return np.asarray(sums[..., :3] / sums[..., 3:])


def sample_colors(colors: Pixels, x: Pixels, y: Pixels) -> Pixels:
    """Return the interpolated colors at N points, as 3 x N."""
    samples = cv2.remap(
        colors, x[np.newaxis], y[np.newaxis], cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )
    return np.ascontiguousarray(samples[0].T)


def compute_spill(pixels: Pixels, foreground: Pixels, background: Pixels) -> Pixels:
    """Return the part of each color that lies along the line from foreground to background.

    `pixels` is 4 x N, with alpha last; the other arrays and the result are 3 x N.
    """
    direction = background - foreground
    offset = pixels[:3] - foreground
    squared_contrast = (direction**2).sum(axis=0) + MIN_CONTRAST**2
    spill = np.clip((offset * direction).sum(axis=0) / squared_contrast, 0, 1) * direction
    # An opaque color far from that line is no mixture; it is a detail, such as a dark outline.
    squared_distance = ((offset - spill) ** 2).sum(axis=0)
    mixture_likelihood = np.clip(2 - 2 * squared_distance / MAX_MIXTURE_DISTANCE**2, 0, 1)
    return np.asarray(spill * np.maximum(mixture_likelihood, 1 - pixels[3] / OPAQUE))


def remove_spill(cutout: Pixels, model_colors: Pixels, model_alpha: Pixels) -> None:
    """Correct the edge colors of the 4-channel `cutout` in place.

    `model_colors` and `model_alpha` are the same image at the model's size. A corrected pixel gets
    an alpha below 255, so that a client can take every opaque pixel from its own original.
    """
    colors = resize_pixels(model_colors, ESTIMATION_SIZE)
    coverage = resize_pixels(model_alpha, ESTIMATION_SIZE).astype(np.float32) / OPAQUE
    edge = compute_edge_weights(colors, coverage)
    foreground = estimate_region_colors(colors, coverage, 1 - edge)
    background_interior = cv2.erode(1 - coverage, np.ones(EDGE_KERNEL_SIZE))
    background = estimate_region_colors(colors, 1 - coverage, background_interior)

    width, height = get_size(cutout)
    # Doubling the blurred weights keeps the whole edge at 255, and fades the correction beyond it.
    feathered_edge = cv2.convertScaleAbs(cv2.blur(edge, EDGE_KERNEL_SIZE), alpha=2 * 255)
    weights = cv2.resize(feathered_edge, (width, height))
    edge_indices = np.flatnonzero(cv2.min(weights, cv2.extractChannel(cutout, 3)) > 0)
    flat_cutout = cutout.reshape(-1, 4)
    # NumPy assigns single 32-bit values much faster than rows of four bytes.
    packed_cutout = flat_cutout.view(np.uint32).ravel()

    for start in range(0, len(edge_indices), BATCH_PIXEL_COUNT):
        indices = edge_indices[start : start + BATCH_PIXEL_COUNT]
        rows, columns = np.divmod(indices, width)
        x = (columns.astype(np.float32) + 0.5) * (ESTIMATION_SIZE[0] / width) - 0.5
        y = (rows.astype(np.float32) + 0.5) * (ESTIMATION_SIZE[1] / height) - 0.5
        pixels = flat_cutout.take(indices, axis=0).T.astype(np.float32, order="C")
        spill = compute_spill(
            pixels, sample_colors(foreground, x, y), sample_colors(background, x, y)
        )
        spill *= weights.take(indices) / np.float32(255)
        is_visible = (spill**2).sum(axis=0) >= MIN_VISIBLE_CORRECTION**2
        pixels[:3] -= spill * is_visible
        pixels[3] = np.minimum(pixels[3], np.where(is_visible, OPAQUE - 1, OPAQUE))
        corrected = np.rint(pixels.clip(0, 255)).T.astype(np.uint8, order="C")
        packed_cutout[indices] = corrected.view(np.uint32).ravel()
