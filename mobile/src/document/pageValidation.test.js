import { addStroke } from './drawing';
import { createPage } from './factories';
import { findPageError } from './pageValidation';

const STROKE = { tool: 'brush', size: 4, points: [0, 0] };
const INVALID_STROKE = { ...STROKE, size: 0 };

test('an invalid stroke is found in a drawing that was valid before', () => {
  const { page, selectedLayerIds } = addStroke(createPage(), [], STROKE);
  findPageError(page);

  const error = findPageError(addStroke(page, selectedLayerIds, INVALID_STROKE).page);

  expect(error.issues[0].path.at(-1)).toBe('size');
});

test('an invalid page is still invalid at the second check', () => {
  const { page } = addStroke(createPage(), [], INVALID_STROKE);
  findPageError(page);

  expect(findPageError(page)).toBeDefined();
});
