import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../common';
import { CODE_LENGTH, extractCode } from './signInCode';

// iOS sends no touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ field: { opacity: 0.02, color: 'transparent' } });

/** One box per digit, under a single invisible field, so that paste and autofill work. */
export default function CodeField({ code, error, onChange }) {
  function getBorderClass(index) {
    if (error) return 'border-danger';
    return index === code.length ? 'border-primary' : 'border-border';
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-control border-2 bg-surface ${getBorderClass(index)}`}
            >
              <AppText variant="heading">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="6-digit code"
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          disableFullscreenUI
          inputMode="numeric"
          value={code}
          style={[StyleSheet.absoluteFill, styles.field]}
          onChangeText={(text) => onChange(extractCode(text))}
        />
      </View>
      {error ? (
        <AppText variant="caption" color="danger" role="alert" className="text-center">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
