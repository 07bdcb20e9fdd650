import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { StyleSheet, TextInput, View } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import { fontFamilies, MAX_FONT_SIZE_MULTIPLIER } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

// NativeWind does not style `BottomSheetTextInput`, so the field takes a style object.
const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 104,
    paddingVertical: 11,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
});

/** A labelled text field. With `isLabelHidden`, `label` is its placeholder and accessible name. */
export default function Input({
  label,
  isLabelHidden = false,
  icon,
  error,
  trailing,
  className = '',
  ...inputProps
}) {
  const colors = useThemeColors();
  // A sheet moves above the keyboard only for its own input component.
  const Field = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return (
    <View className={`gap-1 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border bg-surface pl-3 ${trailing ? 'pr-0' : 'pr-3'} ${error ? 'border-danger' : 'border-border'}`}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <Field
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          style={[styles.field, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
