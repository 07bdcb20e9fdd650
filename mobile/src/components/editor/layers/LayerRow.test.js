import { act, screen } from '@testing-library/react-native';

import { openTestBook } from '../../../../test/support/book';
import { createShapeLayer } from '../../../../test/support/builders';
import { renderWithApp } from '../../../../test/support/renderWithApp';
import LayerRow from './LayerRow';

jest.useFakeTimers();

test.each([
  [{}, 'Rectangle'],
  [{ link: { type: 'url', url: 'https://example.com/' } }, 'Rectangle, has a link'],
  [{ link: { type: 'page', pageId: 'page-1' }, note: 'Hi' }, 'Rectangle, has a link, has a note'],
  [{ link: { type: 'page', pageId: 'deleted' }, note: ' ' }, 'Rectangle'],
])('the row of a layer with %j has the label %j', async (fields, expectedLabel) => {
  const app = await openTestBook();

  renderWithApp(<LayerRow layer={createShapeLayer({}, fields)} />, app);
  await act(jest.runOnlyPendingTimersAsync);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
