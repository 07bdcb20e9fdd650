import { SliderRow, SwitchRow } from '../common';
import ChoiceRow from './ChoiceRow';

const SCALE_OPTIONS = [
  { value: 1, label: '1×' },
  { value: 2, label: '2×' },
];
const QUALITY_RANGE = { min: 50, max: 100 };

export default function ImageOptions({ settings, onChange }) {
  return (
    <>
      <ChoiceRow
        label="Size"
        options={SCALE_OPTIONS}
        value={settings.scale}
        onChange={(scale) => onChange({ scale })}
      />
      {settings.format === 'jpeg' ? (
        <SliderRow
          label="Quality"
          {...QUALITY_RANGE}
          value={settings.quality}
          onChange={(quality) => onChange({ quality })}
        />
      ) : (
        <SwitchRow
          label="Transparent background"
          value={settings.isTransparent}
          onChange={(isTransparent) => onChange({ isTransparent })}
        />
      )}
    </>
  );
}
