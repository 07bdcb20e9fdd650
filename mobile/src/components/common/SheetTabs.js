import { ScrollView, View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';

/** @param {{ tabs: { id: string, label: string }[], selectedId: string, onSelect: Function }} props */
export default function SheetTabs({ tabs, selectedId, onSelect, className = '' }) {
  return (
    <View role="tablist" className={`border-b border-border ${className}`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-2"
      >
        {tabs.map(({ id, label }) => (
          <Touchable
            key={id}
            role="tab"
            label={label}
            aria-selected={id === selectedId}
            className={`min-h-11 min-w-11 grow items-center justify-center border-b-2 px-1 ${id === selectedId ? 'border-primary' : 'border-transparent'}`}
            onPress={() => onSelect(id)}
          >
            <AppText variant="caption" color={id === selectedId ? 'primary' : 'textMuted'}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
