import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SpectrumPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { normalizeColor } from '../../document/colors';

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', gap: 12 },
  panel: { height: 104, borderRadius: 12 },
  hueSlider: { borderRadius: 12 },
});

/** A saturation and brightness panel beside a hue slider. The children go under the slider. */
export default function ColorSpectrum({ value, onChange, onCommit, children }) {
  // `value` lags behind the finger, so passing it on during a drag would pull the thumb back.
  const [dragStartValue, setDragStartValue] = useState(null);

  function changeColor({ hex }) {
    setDragStartValue((startValue) => startValue ?? value);
    onChange(normalizeColor(hex));
  }

  function commitColor({ hex }) {
    onCommit(normalizeColor(hex));
    setDragStartValue(null);
  }

  return (
    <SpectrumPicker
      value={dragStartValue ?? value}
      boundedThumb
      thumbSize={26}
      sliderThickness={44}
      style={styles.picker}
      onChangeJS={changeColor}
      onCompleteJS={commitColor}
    >
      <View className="flex-1">
        <Panel1 accessibilityLabel="Shade" style={styles.panel} />
      </View>
      <View className="flex-1 justify-between gap-3">
        <HueSlider accessibilityLabel="Hue" style={styles.hueSlider} />
        {children}
      </View>
    </SpectrumPicker>
  );
}
