import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getPaperSize } from '../../formats/pdf/paperSize';
import { selectOpenProject, selectPage, selectPageIds } from '../../store/editorSlice';
import { fitImageSize } from '../../utils/imageSize';
import { AppText } from '../common';
import PageThumbnail from '../thumbnails/PageThumbnail';

const THUMBNAIL_BOX = { width: 62, height: 62 };
const MILLIMETERS_PER_POINT = 25.4 / 72;

function describePaper(project) {
  const { label, width, height } = getPaperSize(project);
  const sides = [width, height].map((points) => Math.round(points * MILLIMETERS_PER_POINT));
  return label ?? `${sides.join(' × ')} mm`;
}

function describeOutput(project, { format, scale }, pageCount) {
  if (format === 'lambook') {
    return {
      headline: 'Editable .lambook file',
      detail: 'Keeps every layer and original photo. Opens in Snipfold on any phone.',
    };
  }
  if (format === 'pdf') {
    const pages = pageCount === 1 ? 'One page' : `${pageCount} pages`;
    return { headline: describePaper(project), detail: `${pages}, ready to print or send.` };
  }
  const headline = `${project.width * scale} × ${project.height * scale} px`;
  if (pageCount > 1) return { headline, detail: `${pageCount} images, shared as one zip file.` };
  const detail = format === 'png' ? 'Sharpest for text and shapes.' : 'Smaller, good for photos.';
  return { headline, detail };
}

/** Shows what the export settings will produce from the open project. */
export default function ExportSummary({ settings }) {
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const pageIndex = settings.pageIndex ?? 0;
  const page = useSelector((state) => selectPage(state, pageIds[pageIndex]));
  const pageCount = settings.pageIndex === undefined ? pageIds.length : 1;
  const { headline, detail } = describeOutput(project, settings, pageCount);
  const { width } = fitImageSize(project, THUMBNAIL_BOX);

  return (
    <View className="flex-row items-center gap-2 py-1">
      <View className="h-16 w-20 items-center justify-center">
        <View className="overflow-hidden rounded border border-border">
          <PageThumbnail project={project} page={page} pageIndex={pageIndex} width={width} />
        </View>
      </View>
      <View className="flex-1" aria-live="polite">
        <AppText variant="label">{headline}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
