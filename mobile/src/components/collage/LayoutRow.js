import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { getCellRects, listCollageLayouts } from '../../document/collageLayouts';
import { fitImageSize } from '../../utils/imageSize';
import { OptionTile, ScrollRow } from '../common';

const DIAGRAM_BOX = { width: 50, height: 50 };
const DIAGRAM_GAP = 2;

function LayoutDiagram({ cells, areaAspectRatio, isSelected }) {
  const size = fitImageSize({ width: areaAspectRatio, height: 1 }, DIAGRAM_BOX);
  const rects = getCellRects(cells, { x: 0, y: 0, ...size }, DIAGRAM_GAP);
  return (
    <View style={size}>
      {rects.map(({ x, y, width, height }, photoIndex) => (
        <View
          key={photoIndex}
          className={`absolute rounded-sm ${isSelected ? 'bg-primary' : 'bg-textMuted opacity-60'}`}
          style={{ left: x, top: y, width, height }}
        />
      ))}
    </View>
  );
}

function LayoutRow({ aspectRatios, areaAspectRatio, selectedIndex, onSelect }) {
  const layouts = useMemo(
    () => listCollageLayouts(aspectRatios, areaAspectRatio),
    [aspectRatios, areaAspectRatio],
  );
  return (
    <ScrollRow className="gap-2">
      {layouts.map((cells, layoutIndex) => (
        <OptionTile
          key={layoutIndex}
          label={`Layout ${layoutIndex + 1}`}
          isLabelHidden
          isSelected={layoutIndex === selectedIndex}
          onPress={() => onSelect(layoutIndex)}
        >
          <LayoutDiagram
            cells={cells}
            areaAspectRatio={areaAspectRatio}
            isSelected={layoutIndex === selectedIndex}
          />
        </OptionTile>
      ))}
    </ScrollRow>
  );
}

export default memo(LayoutRow);
