import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { createLayer } from '../../../document/factories';
import { SHAPE_LABELS } from '../../../document/layerNames';
import { SHAPES } from '../../../document/layerSchema';
import { getDefaultShapeSize } from '../../../document/newLayers';
import useThemeColors from '../../../hooks/useThemeColors';
import { selectOpenProject } from '../../../store/editorSlice';
import { OptionTile } from '../../common';
import LayerThumbnail from '../../thumbnails/LayerThumbnail';

// Keeps the line visible at thumbnail size.
const MIN_SAMPLE_ASPECT = 0.08;

function createSampleLayer(shape, project, fill) {
  const { w, h } = getDefaultShapeSize(shape, project);
  return createLayer('shape', { shape, fill, w, h: Math.max(h, w * MIN_SAMPLE_ASPECT) });
}

export default function ShapeGrid({ selectedShape, onSelect }) {
  const project = useSelector(selectOpenProject);
  const { primary } = useThemeColors();
  const sampleLayers = useMemo(
    () => SHAPES.map((shape) => createSampleLayer(shape, project, primary)),
    [project, primary],
  );

  return (
    <View className="mt-1 flex-row flex-wrap gap-y-3">
      {SHAPES.map((shape, index) => (
        <View key={shape} className="w-1/4">
          <OptionTile
            label={SHAPE_LABELS[shape]}
            isLabelHidden
            isSelected={shape === selectedShape}
            onPress={() => onSelect(shape)}
          >
            <LayerThumbnail project={project} layer={sampleLayers[index]} size={40} />
          </OptionTile>
        </View>
      ))}
    </View>
  );
}
