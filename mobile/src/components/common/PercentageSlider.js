import SliderRow from './SliderRow';

/** A `SliderRow` for a fraction. It steps in whole percentages, so its ends are exact. */
export default function PercentageSlider({ value, min = 0, max = 1, onChange, ...sliderProps }) {
  return (
    <SliderRow
      value={Math.round(value * 100)}
      min={min * 100}
      max={max * 100}
      formatValue={(percentage) => `${percentage}%`}
      onChange={(percentage) => onChange(percentage / 100)}
      {...sliderProps}
    />
  );
}
