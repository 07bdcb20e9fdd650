import { ScrollView } from 'react-native';

import Chip from './Chip';

/**
 * A horizontally scrolling single choice, with its own side padding.
 *
 * @param {{ options: { value, label, icon? }[], value, onChange }} props
 */
export default function ChipRow({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
