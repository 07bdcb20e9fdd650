/** Areas that were aligned by eye share a row: each one's center is within the other's height. */
function isSameRow(first, second) {
  return Math.abs(first.y - second.y) <= Math.min(first.height, second.height) / 2;
}

/** Returns `areas` in rows from top to bottom, with each row in `readingDirection`. */
export function sortByReadingOrder(areas, readingDirection) {
  const direction = readingDirection === 'rtl' ? -1 : 1;
  const rows = [];
  for (const area of [...areas].sort((first, second) => first.y - second.y)) {
    const lastRow = rows.at(-1);
    if (lastRow && isSameRow(lastRow[0], area)) lastRow.push(area);
    else rows.push([area]);
  }
  return rows.flatMap((row) => row.sort((first, second) => direction * (first.x - second.x)));
}

/** Returns `areas` from the largest to the smallest. Equal sizes keep their layer order. */
export function sortByStackingOrder(areas) {
  return [...areas].sort(
    (first, second) => second.width * second.height - first.width * first.height,
  );
}
