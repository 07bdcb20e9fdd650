/** Reads a number as people type it, such as ` 1,5 `, `−45°` or `200 %`. Returns null for other text. */
export function parseNumberText(text) {
  const numberText = text
    .replace(/[\s%°]/g, '')
    .replace(',', '.')
    .replace(/^[−–]/, '-');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(numberText) ? Number(numberText) : null;
}

export function formatPercentage(fraction) {
  return `${Math.round(fraction * 100)}%`;
}
