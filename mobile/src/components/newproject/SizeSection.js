import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { PAGE_PRESETS } from '../../constants/presets';
import { FormInput, FormSection } from '../common';
import PresetPicker from './PresetPicker';

const CUSTOM_PRESET = { id: 'custom', label: 'Custom' };
const PRESETS = [...PAGE_PRESETS, CUSTOM_PRESET];

/** Sets the form's `presetId`, `width` and `height`. Custom starts from the last preset's size. */
export default function SizeSection() {
  const { setValue } = useFormContext();
  const { field } = useController({ name: 'presetId' });
  const fixedSize = PAGE_PRESETS.find((preset) => preset.id === field.value);

  function selectPreset(preset) {
    field.onChange(preset.id);
    if (preset === CUSTOM_PRESET) return;
    setValue('width', String(preset.width), { shouldValidate: true });
    setValue('height', String(preset.height), { shouldValidate: true });
  }

  return (
    <FormSection title="Size" detail={fixedSize && `${fixedSize.width} × ${fixedSize.height} px`}>
      <PresetPicker presets={PRESETS} selectedId={field.value} onSelect={selectPreset} />
      {!fixedSize && (
        <View className="flex-row gap-2">
          <FormInput
            name="width"
            label="Width (px)"
            autoFocus
            inputMode="numeric"
            className="flex-1"
          />
          <FormInput name="height" label="Height (px)" inputMode="numeric" className="flex-1" />
        </View>
      )}
    </FormSection>
  );
}
