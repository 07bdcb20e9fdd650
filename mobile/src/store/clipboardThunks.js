import { listAssetPaths, rewriteLayerAssetPaths } from '../document/assetPaths';
import { copyLayersOntoPage, fitLayerToPage, removeDanglingLink } from '../document/layerCopies';
import { runStorageWrite } from '../storage/errors';
import { layersCopied, selectClipboard } from './clipboardSlice';
import {
  selectIsProjectOpen,
  selectOpenProject,
  selectPageIds,
  selectSelectedLayers,
} from './editorSlice';
import { insertNewLayers } from './layerThunks';

function deleteAssetCopies(assetUris, temporaryFiles) {
  return Promise.all(Object.values(assetUris).map((uri) => temporaryFiles.deleteUri(uri)));
}

async function createAssetCopies(projectId, layers, { assets, device, temporaryFiles }) {
  const assetUris = {};
  try {
    await runStorageWrite(device.fileSystem, async () => {
      for (const path of listAssetPaths({ layers })) {
        assetUris[path] = await temporaryFiles.createUri(path.split('/').at(-1));
        await device.fileSystem.copyFile(assets.getUri(projectId, path), assetUris[path]);
      }
    });
  } catch (error) {
    await deleteAssetCopies(assetUris, temporaryFiles);
    throw error;
  }
  return assetUris;
}

/** Copies the selection with its photos, whose files the source project may delete before a paste. */
export const copySelection = () => async (dispatch, getState, services) => {
  const layers = selectSelectedLayers(getState());
  const sourceProject = selectOpenProject(getState());
  const assetUris = await createAssetCopies(sourceProject.id, layers, services);
  const previousClipboard = selectClipboard(getState());
  dispatch(layersCopied({ layers, sourceProject, assetUris }));
  await deleteAssetCopies(previousClipboard?.assetUris ?? {}, services.temporaryFiles);
};

/** Returns the path in the project of each of the clipboard's assets, adding those that it lacks. */
async function addClipboardAssets(projectId, { sourceProject, assetUris }, { assets, device }) {
  const paths = {};
  for (const [path, uri] of Object.entries(assetUris)) {
    const isInProject =
      sourceProject.id === projectId &&
      (await device.fileSystem.hasFile(assets.getUri(projectId, path)));
    paths[path] = isInProject ? path : await assets.addFile(projectId, uri, path.split('.').at(-1));
  }
  return paths;
}

/** Adds the copied layers to the current page as one undo step, and selects them. */
export const pasteLayers = () => async (dispatch, getState, services) => {
  const clipboard = selectClipboard(getState());
  const project = selectOpenProject(getState());
  const paths = await addClipboardAssets(project.id, clipboard, services);
  if (!selectIsProjectOpen(getState(), project.id)) return;

  const layers = clipboard.layers
    .map((layer) => rewriteLayerAssetPaths(layer, (path) => paths[path]))
    .map((layer) => fitLayerToPage(layer, clipboard.sourceProject, project))
    .map((layer) => removeDanglingLink(layer, selectPageIds(getState())));
  dispatch(insertNewLayers((page) => copyLayersOntoPage(layers, page, project)));
};
