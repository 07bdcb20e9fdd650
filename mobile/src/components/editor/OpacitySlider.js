import { SliderRow } from '../common';

/** `value` and `min` are fractions. The slider steps in whole percentages, so its end is exactly 1. */
export default function OpacitySlider({ value, min = 0, onChange, onCommit }) {
  return (
    <SliderRow
      label="Opacity"
      value={Math.round(value * 100)}
      min={min * 100}
      max={100}
      formatValue={(percentage) => `${percentage}%`}
      onChange={(percentage) => onChange(percentage / 100)}
      onCommit={onCommit}
    />
  );
}
