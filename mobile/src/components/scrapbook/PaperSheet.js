import { useDispatch, useSelector } from 'react-redux';

import { PAPERS } from '../../constants/papers';
import { createPage } from '../../document/factories';
import { previewCommitted, selectCurrentPage } from '../../store/editorSlice';
import { editPage, previewPage } from '../../store/editThunks';
import ColorPicker from '../color/ColorPicker';
import { OptionTile, ScrollRow } from '../common';
import ToolSheet from '../editor/ToolSheet';
import PageThumbnail from '../thumbnails/PageThumbnail';

const SAMPLE_PROJECT = { id: 'paper-samples', width: 1080, height: 1080 };
// In points. A tile shows the middle of the sample, so that the texture is large enough to see.
const SAMPLE_WIDTH = 200;
const SAMPLE_PAGES = Object.entries(PAPERS).map(([paperId, { color }]) =>
  createPage({ background: { type: 'paper', paperId, color } }),
);

export default function PaperSheet() {
  const dispatch = useDispatch();
  const background = useSelector((state) => selectCurrentPage(state).background);

  function previewColor(color) {
    dispatch(previewPage((page) => ({ ...page, background: { ...background, color } })));
  }

  return (
    <ToolSheet title="Paper">
      <ScrollRow className="gap-3 py-1">
        {SAMPLE_PAGES.map((sample) => (
          <OptionTile
            key={sample.id}
            label={PAPERS[sample.background.paperId].label}
            isSelected={sample.background.paperId === background?.paperId}
            onPress={() =>
              dispatch(editPage((page) => ({ ...page, background: sample.background })))
            }
          >
            <PageThumbnail project={SAMPLE_PROJECT} page={sample} width={SAMPLE_WIDTH} />
          </OptionTile>
        ))}
      </ScrollRow>
      {background?.type === 'paper' && (
        <ColorPicker
          label="Paper color"
          value={background.color}
          onChange={previewColor}
          onCommit={() => dispatch(previewCommitted())}
        />
      )}
    </ToolSheet>
  );
}
