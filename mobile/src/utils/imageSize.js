/** Scales a size down, never up, so that its long side is at most `maxSide` whole pixels. */
export function limitImageSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `box`. */
export function fitImageSize(size, box) {
  const scale = Math.min(box.width / size.width, box.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
