import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getCover } from '../../document/bookPages';
import { applyChanges } from '../../document/layerOperations';
import { previewCommitted, selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { editPage, previewPage } from '../../store/editThunks';
import { fitImageSize } from '../../utils/imageSize';
import ColorPicker from '../color/ColorPicker';
import { RadioCard } from '../common';
import ToolSheet from '../editor/ToolSheet';
import BookCover from '../projects/BookCover';
import PageThumbnail from '../thumbnails/PageThumbnail';
import { COVER_STYLE_LABELS } from './coverLabels';

const SAMPLE_BOX = { width: 96, height: 64 };

/** The Editor's sheet for a book's cover style and spine color. */
export default function CoverSheet() {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const coverPage = useSelector(selectCurrentPage);
  const cover = getCover(coverPage);
  const size = fitImageSize(project, SAMPLE_BOX);

  return (
    <ToolSheet title="Cover">
      <View role="radiogroup" aria-label="Cover style" className="flex-row gap-3">
        {Object.entries(COVER_STYLE_LABELS).map(([coverStyle, label]) => (
          <View key={coverStyle} className="flex-1">
            <RadioCard
              label={label}
              isSelected={coverStyle === cover.coverStyle}
              onPress={() => dispatch(editPage((page) => applyChanges(page, { coverStyle })))}
            >
              <View className="pb-1.5 pt-2.5">
                <BookCover
                  coverStyle={coverStyle}
                  spineColor={cover.spineColor}
                  readingDirection={project.readingDirection}
                  {...size}
                >
                  <PageThumbnail project={project} page={coverPage} width={size.width} />
                </BookCover>
              </View>
            </RadioCard>
          </View>
        ))}
      </View>
      <ColorPicker
        label="Spine color"
        value={cover.spineColor}
        onChange={(spineColor) =>
          dispatch(previewPage((page) => applyChanges(page, { spineColor })))
        }
        onCommit={() => dispatch(previewCommitted())}
      />
    </ToolSheet>
  );
}
