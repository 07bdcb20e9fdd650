import { Text } from 'react-native';

import { MAX_FONT_SIZE_MULTIPLIER } from '../../styles';

const VARIANT_CLASSES = {
  title: 'font-bold text-title',
  heading: 'font-semibold text-heading',
  subheading: 'font-semibold text-subheading',
  label: 'font-semibold text-body',
  body: 'font-regular text-body',
  caption: 'font-medium text-caption',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  onAccent: 'text-onAccent',
  onStage: 'text-onStage',
  danger: 'text-danger',
  success: 'text-success',
};

export default function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      {...textProps}
    />
  );
}
