import { parseHexColor } from '../../document/colors';
import useDraftText from '../../hooks/useDraftText';
import { Input } from '../common';

/** Calls `onChange` while a code is typed, and `onCommit` when the field loses focus. */
export default function HexField({ value, onChange, onCommit }) {
  const { hasError, inputProps } = useDraftText({
    value,
    formatValue: (color) => color ?? '',
    parseText: parseHexColor,
    onChange,
    onCommit,
  });

  return (
    <Input
      label="Hex code"
      isLabelHidden
      error={hasError ? 'Use 3 or 6 characters, 0–9 and A–F.' : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
