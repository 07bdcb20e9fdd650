import { useCallback } from 'react';
import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import {
  arrangeCollage,
  getCollageStyle,
  getPhotoAspectRatio,
  isCollageComplete,
  listArrangeableLayers,
  MAX_CORNER_RADIUS,
  MAX_GAP,
  restyleCollage,
} from '../../document/collage';
import { getShortSide } from '../../document/geometry';
import { previewCommitted, selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { editPage, previewPage } from '../../store/editThunks';
import { SliderRow } from '../common';
import LayoutRow from './LayoutRow';

const SLIDERS = [
  { fieldName: 'gap', label: 'Gap', maxFraction: MAX_GAP },
  { fieldName: 'cornerRadius', label: 'Corners', maxFraction: MAX_CORNER_RADIUS },
];

function selectAspectRatios(state) {
  return listArrangeableLayers(selectCurrentPage(state)).map(getPhotoAspectRatio);
}

/** The layouts and sliders for a page that has at least one photo. */
export default function CollageControls() {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const currentPage = useSelector(selectCurrentPage);
  const aspectRatios = useSelector(selectAspectRatios, shallowEqual);
  const style = getCollageStyle(currentPage, project);
  const areaSize = style.area ?? project;
  const selectLayout = useCallback(
    (layoutIndex) => dispatch(editPage((page) => arrangeCollage(page, project, { layoutIndex }))),
    [dispatch, project],
  );

  return (
    <>
      <LayoutRow
        aspectRatios={aspectRatios}
        areaAspectRatio={areaSize.width / areaSize.height}
        selectedIndex={isCollageComplete(currentPage) ? currentPage.collage.layoutIndex : null}
        onSelect={selectLayout}
      />
      <View>
        {SLIDERS.map(({ fieldName, label, maxFraction }) => (
          <SliderRow
            key={fieldName}
            label={label}
            value={style[fieldName]}
            min={0}
            max={Math.floor(maxFraction * getShortSide(project))}
            onChange={(value) =>
              dispatch(previewPage((page) => restyleCollage(page, project, { [fieldName]: value })))
            }
            onCommit={() => dispatch(previewCommitted())}
          />
        ))}
      </View>
    </>
  );
}
