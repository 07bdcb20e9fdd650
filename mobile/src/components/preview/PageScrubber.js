import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { View } from 'react-native';

import { formatViewLabel, getViewIndex } from '../../document/bookViews';
import useThemeColors from '../../hooks/useThemeColors';
import { IconButton } from '../common';

/**
 * Previous and Next around a slider over the views, laid out in the book's reading direction.
 *
 * @param {(viewIndex: number) => void} props.onScrub Runs at every step of a drag.
 * @param {(viewIndex: number) => void} props.onSelect Runs when the drag ends.
 */
export default function PageScrubber({ layout, viewIndex, onStep, onScrub, onSelect }) {
  const colors = useThemeColors();
  const lastIndex = getViewIndex(layout.pageCount - 1, layout);
  const isSlidingRef = useRef(false);

  function startSliding() {
    isSlidingRef.current = true;
  }

  function finishSliding(index) {
    isSlidingRef.current = false;
    onSelect(index);
  }

  function handleValueChange(index) {
    if (isSlidingRef.current) onScrub(index);
    // A screen reader changes the value without a drag.
    else if (index !== viewIndex) onSelect(index);
  }

  const renderStepButton = (step, icon) => (
    <IconButton
      icon={icon}
      label={step > 0 ? 'Next page' : 'Previous page'}
      color="onStage"
      disabled={viewIndex === (step > 0 ? lastIndex : 0)}
      onPress={() => onStep(step)}
    />
  );

  return (
    <View className="flex-row items-center gap-1">
      {renderStepButton(-layout.direction, 'arrow-back')}
      <Slider
        accessibilityLabel="Page"
        accessibilityValue={{ text: formatViewLabel(viewIndex, layout) }}
        style={{ flex: 1, height: 44 }}
        value={viewIndex}
        minimumValue={0}
        maximumValue={Math.max(1, lastIndex)}
        step={1}
        disabled={lastIndex === 0}
        inverted={layout.direction < 0}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.textMuted}
        thumbTintColor={colors.accent}
        onSlidingStart={startSliding}
        onValueChange={handleValueChange}
        onSlidingComplete={finishSliding}
      />
      {renderStepButton(layout.direction, 'arrow-forward')}
    </View>
  );
}
