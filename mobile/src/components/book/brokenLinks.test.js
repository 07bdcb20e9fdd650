import { openTestBook } from '../../../test/support/book';
import { createTextLayer } from '../../../test/support/builders';
import { insertLayers } from '../../store/editThunks';
import { deletePage } from '../../store/pageThunks';
import { describeBrokenLinks } from './brokenLinks';

test.each([
  [2, ['page-1'], '1 link lost its page.'],
  [2, ['page-1', 'page-1'], '2 links lost their page.'],
  [3, ['page-1', 'page-2'], 'At least 1 link lost its page.'],
  [3, ['page-2'], undefined],
])(
  'deleting page-1 of %i pages with links to %j gives %j',
  async (pageCount, pageIds, expected) => {
    const { store } = await openTestBook({ pageCount });
    const layers = pageIds.map((pageId) => createTextLayer({}, { link: { type: 'page', pageId } }));
    store.dispatch(insertLayers(layers));

    await store.dispatch(deletePage('page-1'));

    expect(describeBrokenLinks(store.getState(), 'page-1')).toBe(expected);
  },
);
