import { describeSkippedPhotos } from './photoLabels';

test.each([
  [[2], 'Photo 3'],
  [[0, 4, 9], 'Photos 1, 5 and 10'],
  [[0, 1, 2, 3, 4, 5, 6, 7, 8, 9], 'Photos 1, 2, 3, 4, 5, 6, 7, 8 and 2 more'],
])('unreadable indexes %j are reported as "%s"', (unreadableIndexes, expectedSubject) => {
  const { description } = describeSkippedPhotos({ photos: [], unreadableIndexes }, 20);

  expect(description).toBe(`${expectedSubject} couldn’t be opened.`);
});
