import { View } from 'react-native';

import { FILTERS } from '../../document/layerSchema';
import useLayerEditor from '../../hooks/useLayerEditor';
import { OptionTile, PercentageSlider, ScrollRow } from '../common';
import PhotoSample from '../photo/PhotoSample';

// Larger than the tile, which clips the thumbnail's margin.
const SAMPLE_SIZE = 70;

const FILTER_LABELS = {
  none: 'None',
  mono: 'Mono',
  sepia: 'Sepia',
  vivid: 'Vivid',
  fade: 'Fade',
  cool: 'Cool',
  warm: 'Warm',
};

export default function FilterControls() {
  const { layer, editProps, previewProps, commitPreview } = useLayerEditor();
  const { props } = layer;
  return (
    <View className="gap-2 pt-2">
      <ScrollRow className="grow justify-center gap-2">
        {FILTERS.map((filter) => (
          <OptionTile
            key={filter}
            label={FILTER_LABELS[filter]}
            isSelected={filter === props.filter}
            onPress={() => editProps({ filter, filterStrength: 1 })}
          >
            <PhotoSample photo={props} filter={filter} size={SAMPLE_SIZE} />
          </OptionTile>
        ))}
      </ScrollRow>
      {props.filter !== 'none' && (
        <PercentageSlider
          label="Strength"
          value={props.filterStrength}
          onChange={(filterStrength) => previewProps({ filterStrength })}
          onCommit={commitPreview}
        />
      )}
    </View>
  );
}
