import { PALETTES } from '../../../src/constants/palettes';
import { PAPERS } from '../../../src/constants/papers';
import { projectChanged } from '../../../src/store/editorSlice';
import { openPage } from '../../../src/store/openProjectThunks';
import {
  applyBackgroundToPages,
  deletePage,
  duplicatePage,
  insertBlankPage,
  movePage,
} from '../../../src/store/pageThunks';
import { applyPalette } from '../../../src/store/paletteThunks';
import { waitForAutosave } from './projects';

const styleOperations = {
  setBackground({ changePage, random }) {
    const color = random.pickColor();
    const background = random.pickItem([
      { type: 'solid', color },
      { type: 'gradient', color, endColor: random.pickColor(), angle: 45 * random.pickIndex(8) },
      { type: 'paper', color, paperId: random.pickItem(Object.keys(PAPERS)) },
    ]);
    changePage((page) => ({ ...page, background }));
  },
  async setBackgroundPhoto({ changePage, pickPhotos, project }) {
    const [{ path }] = await pickPhotos(1);
    changePage((page) => ({
      ...page,
      background: { type: 'photo', color: project.background, path },
    }));
  },
  applyPalette: ({ dispatch, page, random }) =>
    dispatch(applyPalette(page, random.pickItem(PALETTES).colors)),
};

const bookOperations = {
  addPage: ({ dispatch, pageIds, random }) =>
    dispatch(insertBlankPage(random.pickInteger(1, pageIds.length))),
  openPage: ({ dispatch, pageIds, random }) => dispatch(openPage(random.pickItem(pageIds))),
  duplicatePage: ({ dispatch, pageIds, random }) =>
    dispatch(duplicatePage(random.pickItem(pageIds))),
  movePage: ({ dispatch, pageIds, random }) =>
    dispatch(movePage(random.pickIndex(pageIds.length), random.pickIndex(pageIds.length))),
  deletePage: ({ dispatch, pageIds, random }) => dispatch(deletePage(random.pickItem(pageIds))),
  async deleteAndRestorePage({ dispatch, pageIds, random }) {
    const undoAction = await dispatch(deletePage(random.pickItem(pageIds)));
    await waitForAutosave();
    if (undoAction) dispatch(undoAction);
  },
  setAllBackgrounds: ({ dispatch, random }) =>
    dispatch(applyBackgroundToPages({ type: 'solid', color: random.pickColor() })),
  async styleCover({ changePage, dispatch, pageIds, random }) {
    await dispatch(openPage(pageIds[0]));
    const cover = { coverStyle: random.pickItem(['hard', 'soft']), spineColor: random.pickColor() };
    changePage((page) => ({ ...page, ...cover }));
  },
  changeBookSettings({ dispatch, random }) {
    const readingDirection = random.pickItem(['ltr', 'rtl']);
    dispatch(projectChanged({ readingDirection, showPageNumbers: random.pickBoolean() }));
  },
};

export default [
  { weight: 2, isAvailable: ({ page }) => page, operations: styleOperations },
  { weight: 4, isAvailable: ({ project }) => project?.type === 'book', operations: bookOperations },
];
