import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { PAGE_PRESETS } from '../../constants/presets';
import { useDialog } from '../../context/DialogContext';
import { resizePage } from '../../document/resize';
import useRenderResources from '../../hooks/useRenderResources';
import useShowProject from '../../hooks/useShowProject';
import useToast from '../../hooks/useToast';
import { getLayerBounds } from '../../rendering';
import { selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { resizeProject } from '../../store/resizeThunks';
import { fitImageSize } from '../../utils/imageSize';
import { AppText, Button, ChipRow, Sheet } from '../common';
import PageThumbnail from '../thumbnails/PageThumbnail';

const MAX_PREVIEW_WIDTH = 256;
// A fraction of the window's height.
const PREVIEW_HEIGHT_FRACTION = 0.28;

function ResizePreview({ project, preset: { width, height } }) {
  const page = useSelector(selectCurrentPage);
  const resources = useRenderResources(project, page);
  const box = {
    width: MAX_PREVIEW_WIDTH,
    height: PREVIEW_HEIGHT_FRACTION * useWindowDimensions().height,
  };
  const resizedProject = useMemo(() => ({ ...project, width, height }), [project, width, height]);
  const resizedPage = useMemo(() => {
    const getBounds = (layer, pageSize) =>
      getLayerBounds(layer, { ...resources, project: pageSize });
    return resizePage(page, project, resizedProject, getBounds);
  }, [page, project, resizedProject, resources]);

  return (
    <View className="rounded-card bg-canvasBackdrop py-4">
      <View className="items-center justify-center" style={{ height: box.height }}>
        <PageThumbnail
          project={resizedProject}
          page={resizedPage}
          width={fitImageSize(resizedProject, box).width}
        />
      </View>
    </View>
  );
}

/** Copies the open project to another page size, and opens the copy. */
export default function ResizeSheet({ onClose }) {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const { runWithProgress } = useDialog();
  const { runWithErrorToast, showToast } = useToast();
  const showProject = useShowProject();
  const options = PAGE_PRESETS.filter(
    ({ width, height }) => width !== project.width || height !== project.height,
  ).map((value) => ({ value, label: value.label }));
  const [preset, setPreset] = useState(options[0].value);

  async function createCopy() {
    const copy = await runWithProgress('Resizing', (taskOptions) =>
      dispatch(resizeProject(project.id, preset, taskOptions)),
    );
    onClose();
    await showProject(copy);
    showToast({ tone: 'success', title: `Created “${copy.title}”` });
  }

  const createButton = (
    <Button label="Create copy" variant="accent" onPress={() => runWithErrorToast(createCopy)} />
  );

  return (
    <Sheet title="Resize" isModal footer={createButton} onClose={onClose}>
      <ResizePreview key={preset.id} project={project} preset={preset} />
      <View className="-mx-4">
        <ChipRow options={options} value={preset} onChange={setPreset} />
      </View>
      <AppText color="textMuted">
        Copies {project.type === 'book' ? 'every page' : 'this design'} to {preset.width} ×{' '}
        {preset.height} px. The original stays as it is.
      </AppText>
    </Sheet>
  );
}
