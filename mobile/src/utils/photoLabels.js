const MAX_LISTED_PHOTOS = 8;

export function formatPhotoCount(photoCount) {
  return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
}

/** Names photos by their position in the selection, as in `Photos 2, 5 and 9`. */
function formatPhotoPositions(indexes) {
  const labels = indexes.slice(0, MAX_LISTED_PHOTOS).map((index) => index + 1);
  if (labels.length === 1) return `Photo ${labels[0]}`;
  if (indexes.length > labels.length) labels.push(`${indexes.length - labels.length} more`);
  return `Photos ${labels.slice(0, -1).join(', ')} and ${labels.at(-1)}`;
}

/** Returns the toast for an import that added fewer than `pickedCount` photos. */
export function describeSkippedPhotos({ photos, unreadableIndexes }, pickedCount) {
  return {
    title: `Added ${photos.length} of ${pickedCount} photos`,
    description:
      unreadableIndexes.length > 0
        ? `${formatPhotoPositions(unreadableIndexes)} couldn’t be opened.`
        : 'There’s no room for more here.',
  };
}
