import { createSelector } from '@reduxjs/toolkit';

import { selectCanPaste } from '../../store/clipboardSlice';
import {
  selectCurrentPage,
  selectCurrentPageIndex,
  selectOpenProject,
  selectSelectedLayers,
} from '../../store/editorSlice';
import { LAYER_ACTIONS } from './layerActions';
import { TOOL_ORDER, TOOLS } from './tools';

/**
 * A button of the toolbar (`TOOLS`) or of the context bar (`LAYER_ACTIONS`). It has either a
 * `Panel` or a `run` function. `target` is the result of `selectCommandTarget`.
 *
 * @typedef {object} Command
 * @property {string} label
 * @property {string} icon
 * @property {Function} [Panel] A component that renders a `ToolSheet`. It receives `onClose`.
 * @property {(editor: object) => void | Promise} [run] `useEditorController` builds its argument.
 * @property {(target: object) => boolean} [isAvailable] Whether the button is shown.
 * @property {(target: object) => boolean} [isDisabled]
 * @property {boolean} [isDefault] It comes first in the bar, and a double tap on the layer runs it.
 */

export const selectCommandTarget = createSelector(
  [
    selectOpenProject,
    selectCurrentPage,
    selectCurrentPageIndex,
    selectSelectedLayers,
    selectCanPaste,
  ],
  (project, page, pageIndex, layers, canPaste) => ({ project, page, pageIndex, layers, canPaste }),
);

function filterAvailable(commands, target) {
  return commands.filter((command) => command.isAvailable?.(target) ?? true);
}

export function listTools(target) {
  const tools = TOOL_ORDER[target.project.type].map((toolId) => TOOLS[toolId]);
  return filterAvailable(tools, target);
}

export function listLayerActions(target) {
  if (target.layers.length === 0) return [];
  const actions = filterAvailable(LAYER_ACTIONS, target);
  return [
    ...actions.filter((action) => action.isDefault),
    ...actions.filter((action) => !action.isDefault),
  ];
}

/** The panel of a layer action can show only while the selection has that action. */
export function canShowPanel(Panel, target) {
  const hasPanel = (action) => action.Panel === Panel;
  return !LAYER_ACTIONS.some(hasPanel) || listLayerActions(target).some(hasPanel);
}
