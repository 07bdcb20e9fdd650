export function formatPhotoCount(photoCount) {
  return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
}

/** Returns the toast for an import that added fewer than `pickedCount` photos. */
export function describeSkippedPhotos({ photos, unreadableCount }, pickedCount) {
  return {
    title: `Added ${photos.length} of ${pickedCount} photos`,
    description:
      unreadableCount > 0
        ? `${unreadableCount} couldn’t be opened.`
        : 'There’s no room for more here.',
  };
}
