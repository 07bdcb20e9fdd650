import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { PHOTO_PLACEHOLDER_COLOR } from '../../../constants/swatches';
import { TEXT_STYLES } from '../../../constants/textStyles';
import { createLayer } from '../../../document/factories';
import { getReadableTextProps } from '../../../document/newLayers';
import { getColorAtPoint } from '../../../document/placement';
import { getTextStyleProps } from '../../../document/textFormatting';
import useLayerEditor from '../../../hooks/useLayerEditor';
import { selectCurrentPage, selectOpenProject } from '../../../store/editorSlice';
import { OptionTile } from '../../common';
import LayerThumbnail from '../../thumbnails/LayerThumbnail';

// Small enough not to wrap on the narrowest page.
const SAMPLE_FONT_SIZE = 40;

function createSampleLayer(style, readableProps) {
  return createLayer('text', {
    // Two letters are too few to show a curve.
    text: style.props.curve ? 'Hello' : 'Aa',
    size: SAMPLE_FONT_SIZE,
    ...getTextStyleProps(style, SAMPLE_FONT_SIZE, readableProps),
  });
}

export default function TextStylesTab() {
  const project = useSelector(selectOpenProject);
  const page = useSelector(selectCurrentPage);
  const { layer, editProps } = useLayerEditor();
  const readableProps = getReadableTextProps(page, project, layer);
  const backdropColor = getColorAtPoint(page, project, layer) ?? PHOTO_PLACEHOLDER_COLOR;
  const [sampleLayers] = useState(() =>
    TEXT_STYLES.map((style) => createSampleLayer(style, readableProps)),
  );

  return (
    <View className="flex-row flex-wrap gap-y-1">
      {TEXT_STYLES.map((style, index) => {
        const styleProps = getTextStyleProps(style, layer.props.size, readableProps);
        return (
          <View key={style.label} className="w-1/4">
            <OptionTile
              label={style.label}
              backgroundColor={backdropColor}
              isSelected={Object.keys(styleProps).every(
                (key) => layer.props[key] === styleProps[key],
              )}
              onPress={() => editProps(styleProps)}
            >
              <LayerThumbnail project={project} layer={sampleLayers[index]} size={50} />
            </OptionTile>
          </View>
        );
      })}
    </View>
  );
}
