import { TextInput, View } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import { MAX_FONT_SIZE_MULTIPLIER } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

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
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
          className="max-h-[104px] min-h-11 min-w-0 flex-1 py-[11px] font-regular text-[15px] text-text"
          // In landscape, Android would otherwise cover the app with a full-screen editor.
          disableFullscreenUI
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
