import { View } from 'react-native';

import { FILTERS } from '../../document/layerSchema';
import useLayerEditor from '../../hooks/useLayerEditor';
import { ScrollRow } from '../common';
import OptionTile from '../editor/OptionTile';
import PhotoSample from '../photo/PhotoSample';
import PercentageSlider from './PercentageSlider';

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
  const { layer, editProps } = useLayerEditor();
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
          propName="filterStrength"
          min={0}
          formatValue={(percentage) => `${percentage}%`}
        />
      )}
    </View>
  );
}
