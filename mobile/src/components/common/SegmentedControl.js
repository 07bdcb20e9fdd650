import { View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';

/** @param {{ label: string, options: { value, label }[], value, onChange }} props */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-background">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            className="min-h-11 flex-1 p-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-background'}`}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'onPrimary' : 'text'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
