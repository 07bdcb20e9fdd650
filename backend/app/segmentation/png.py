"""A PNG writer on ISA-L's deflate, which is several times faster than OpenCV's or Pillow's zlib."""

import struct

import numpy as np
from isal import isal_zlib

from app.segmentation.pixels import Pixels, get_size

SIGNATURE = b"\x89PNG\r\n\x1a\n"
BIT_DEPTH = 8
RGBA_COLOR_TYPE = 6
UP_FILTER_TYPE = 2
COMPRESSION_LEVEL = 1


def encode_chunk(chunk_type: bytes, data: bytes) -> bytes:
    checksum = isal_zlib.crc32(data, isal_zlib.crc32(chunk_type))
    return b"".join([struct.pack(">I", len(data)), chunk_type, data, struct.pack(">I", checksum)])


def filter_scanlines(pixels: Pixels) -> Pixels:
    """Return each row as a filter type byte and the row's difference from the one above."""
    rows = pixels.reshape(len(pixels), -1)
    scanlines = np.empty((rows.shape[0], 1 + rows.shape[1]), np.uint8)
    scanlines[:, 0] = UP_FILTER_TYPE
    scanlines[0, 1:] = rows[0]
    np.subtract(rows[1:], rows[:-1], out=scanlines[1:, 1:])
    return scanlines


def encode_png(pixels: Pixels) -> bytes:
    """Encode 8-bit RGBA."""
    header = struct.pack(">IIBB3x", *get_size(pixels), BIT_DEPTH, RGBA_COLOR_TYPE)
    data = isal_zlib.compress(filter_scanlines(pixels).data, COMPRESSION_LEVEL)
    chunks = [(b"IHDR", header), (b"IDAT", data), (b"IEND", b"")]
    return b"".join([SIGNATURE, *(encode_chunk(*chunk) for chunk in chunks)])
