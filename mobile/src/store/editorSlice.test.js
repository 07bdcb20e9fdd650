import { combineSlices, configureStore } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { createShapeLayer, createTestProject } from '../../test/support/builders';
import { createPage } from '../document/factories';
import {
  addLayers,
  copyLayer,
  moveLayer,
  removeLayers,
  updateLayer,
} from '../document/layerOperations';
import editorSlice, {
  editRedone,
  editUndone,
  pageSelected,
  previewCommitted,
  projectOpened,
  selectCanRedo,
  selectCanUndo,
  selectCurrentPage,
  selectSelectedLayerIds,
} from './editorSlice';
import { editPage, insertLayers, previewPage } from './editThunks';

function openEditor() {
  const { dispatch, getState } = configureStore({
    reducer: combineSlices(editorSlice),
    middleware: (getDefault) => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
  const pages = [
    createPage({ id: 'first', layers: [createShapeLayer({}, { id: 'shape' })] }),
    createPage({ id: 'second' }),
  ];
  dispatch(projectOpened({ project: createTestProject(), pageIds: ['first', 'second'], pages }));
  return { dispatch, getState, getPage: () => selectCurrentPage(getState()) };
}

const changeShape = (changes) => (page) => updateLayer(page, 'shape', changes);

test('redo restores an undone edit', () => {
  const { dispatch, getPage } = openEditor();
  dispatch(editPage(changeShape({ x: 50 })));
  dispatch(editUndone());

  dispatch(editRedone());

  expect(getPage().layers[0].x).toBe(50);
});

test('a new edit clears the redo stack', () => {
  const { dispatch, getState } = openEditor();
  dispatch(editPage(changeShape({ x: 50 })));
  dispatch(editUndone());

  dispatch(editPage(changeShape({ y: 50 })));

  expect(selectCanRedo(getState())).toBe(false);
});

test('60 opacity values in one slider drag are one history entry', () => {
  const { dispatch, getState } = openEditor();

  for (let step = 0; step < 60; step++) dispatch(previewPage(changeShape({ opacity: step / 60 })));
  dispatch(previewCommitted());

  expect(getState().editor.histories.first.undoStack).toHaveLength(1);
});

test('an edit that changes nothing adds no history entry', () => {
  const { dispatch, getState } = openEditor();

  dispatch(editPage(changeShape({ x: 0 })));

  expect(selectCanUndo(getState())).toBe(false);
});

test('the history keeps the last 50 entries', () => {
  const { dispatch, getPage } = openEditor();
  for (let x = 1; x <= 60; x++) dispatch(editPage(changeShape({ x })));

  for (let count = 0; count < 60; count++) dispatch(editUndone());

  expect(getPage().layers[0].x).toBe(10);
});

test('a page keeps its history while another page is edited', () => {
  const { dispatch, getPage } = openEditor();
  dispatch(editPage(changeShape({ x: 50 })));
  dispatch(pageSelected('second'));
  dispatch(insertLayers([createShapeLayer()]));
  dispatch(pageSelected('first'));

  dispatch(editUndone());

  expect(getPage().layers[0].x).toBe(0);
});

test('undoing an insertion deselects the removed layer', () => {
  const { dispatch, getState } = openEditor();
  dispatch(insertLayers([createShapeLayer()]));

  dispatch(editUndone());

  expect(selectSelectedLayerIds(getState())).toEqual([]);
});

describe('any sequence of up to 50 operations', () => {
  const OPERATIONS = {
    add: (page) => addLayers(page, [createShapeLayer()]),
    duplicate: (page, layer) => addLayers(page, [copyLayer(layer, 10)]),
    remove: (page, layer) => removeLayers(page, [layer.id]),
    reorder: (page, layer, value) => moveLayer(page, layer.id, value % 10),
    translate: (page, layer, value) => updateLayer(page, layer.id, { x: value }),
    hide: (page, layer) => updateLayer(page, layer.id, { visible: !layer.visible }),
    setBackground: (page) => ({ ...page, background: { type: 'solid', color: '#FF0000' } }),
  };
  const sequenceArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(100), fc.nat(100)),
    { maxLength: 50, size: 'max' },
  );

  function applySequence(dispatch, sequence) {
    for (const [name, layerIndex, value] of sequence) {
      dispatch(
        editPage((page) => {
          const layer = page.layers[layerIndex % page.layers.length];
          return OPERATIONS[layer ? name : 'add'](page, layer, value);
        }),
      );
    }
  }

  test('keeps z contiguous', () => {
    fc.assert(
      fc.property(sequenceArbitrary, (sequence) => {
        const { dispatch, getPage } = openEditor();

        applySequence(dispatch, sequence);

        expect(getPage().layers.map((layer) => layer.z)).toEqual([...getPage().layers.keys()]);
      }),
    );
  });

  test('undoes to the initial page', () => {
    fc.assert(
      fc.property(sequenceArbitrary, (sequence) => {
        const { dispatch, getState, getPage } = openEditor();
        const initialPage = getPage();
        applySequence(dispatch, sequence);

        while (selectCanUndo(getState())) dispatch(editUndone());

        expect(getPage()).toBe(initialPage);
      }),
    );
  });
});
