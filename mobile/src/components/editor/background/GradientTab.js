import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENTS } from '../../../constants/swatches';
import ColorPicker from '../../color/ColorPicker';
import Swatch from '../../color/Swatch';
import { Chip, Icon, ScrollRow, Touchable } from '../../common';

const ANGLE_STEP = 45;
const DEFAULT_GRADIENT = {
  type: 'gradient',
  color: GRADIENTS[0].color,
  endColor: GRADIENTS[0].endColor,
  angle: 90,
};
const STOPS = [
  { propName: 'color', label: 'Start color' },
  { propName: 'endColor', label: 'End color' },
];

export default function GradientTab({ background, onEdit, onPreview, onCommit }) {
  const [stop, setStop] = useState(STOPS[0]);
  const isApplied = background.type === 'gradient';
  const gradient = isApplied ? background : DEFAULT_GRADIENT;

  return (
    <View className="gap-1">
      <ScrollRow>
        {GRADIENTS.map(({ name, color, endColor }) => (
          <Swatch
            key={name}
            label={name}
            isSelected={background.color === color && background.endColor === endColor}
            onPress={() => onEdit({ ...gradient, color, endColor })}
          >
            <LinearGradient colors={[color, endColor]} style={StyleSheet.absoluteFill} />
          </Swatch>
        ))}
      </ScrollRow>
      <View className="flex-row items-center gap-2">
        {STOPS.map((option) => (
          <Chip
            key={option.propName}
            label={option.label}
            isSelected={option === stop}
            onPress={() => setStop(option)}
          />
        ))}
        <Touchable
          label="Change direction"
          className="ml-auto h-11 w-11 items-center justify-center rounded-full border border-border"
          onPress={() => onEdit({ ...gradient, angle: (gradient.angle + ANGLE_STEP) % 360 })}
        >
          <Icon name="arrow-forward" style={{ transform: [{ rotate: `${gradient.angle}deg` }] }} />
        </Touchable>
      </View>
      <ColorPicker
        label={stop.label}
        isLabelHidden
        value={gradient[stop.propName]}
        onChange={(color) => onPreview({ ...gradient, [stop.propName]: color })}
        onCommit={onCommit}
      />
    </View>
  );
}
